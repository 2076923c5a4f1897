import type { Markup } from '@/lib/model/markup/types';

/** One markup's fate in a step. Null means that it is not there. */
export interface Change {
  id: string;
  before: Markup | null;
  after: Markup | null;
}

export interface Step {
  changes: Change[];
  /** Steps in a row with the same group undo as one, as the keystrokes of a note do. */
  group?: string;
}

export const reversed = (changes: Change[]) =>
  changes.map(({ id, before, after }): Change => ({ id, before: after, after: before }));

function merged(earlier: Change[], later: Change[]) {
  const byId = new Map(earlier.map((change) => [change.id, change]));
  for (const change of later) byId.set(change.id, { ...(byId.get(change.id) ?? change), after: change.after });
  return [...byId.values()].filter(({ before, after }) => before !== after);
}

export function record(steps: Step[], { changes, group }: Step) {
  const joins = group !== undefined && steps.at(-1)?.group === group;
  const all = joins ? merged(steps.pop()!.changes, changes) : changes;
  if (all.length > 0) steps.push({ changes: all, group });
}
