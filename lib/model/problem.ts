/** `area.name`, whose message is the string `area.problems.name`. */
export type ProblemCode = `${string}.${string}`;
export type ProblemDetails = Record<string, string | number>;

/** A failure whose cause the user can be told in their own language. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
    this.name = 'Problem';
  }
}
