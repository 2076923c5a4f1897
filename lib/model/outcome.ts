import { Problem, type ProblemCode, type ProblemDetails } from './problem';

/** A result or a failure as plain data, since an Error loses its class and fields between threads. */
export type Outcome<T> = { value: T } | { problem: ProblemCode; details: ProblemDetails } | { fault: string };

export async function settle<T>(work: () => T | Promise<T>): Promise<Outcome<T>> {
  try {
    return { value: await work() };
  } catch (error) {
    if (error instanceof Problem) return { problem: error.code, details: error.details };
    return { fault: error instanceof Error ? `${error.message}\n${error.stack}` : String(error) };
  }
}

export function unwrap<T>(outcome: Outcome<T>): T {
  if ('problem' in outcome) throw new Problem(outcome.problem, outcome.details);
  if ('fault' in outcome) throw new Error(outcome.fault);
  return outcome.value;
}
