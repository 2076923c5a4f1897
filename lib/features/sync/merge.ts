import { COLUMNS, keyOf, parentKeyOf, parentsFirst, type Row } from './rows';
import { rescueEdited } from './rescue';
import { hasSeen, isLater, type StampedRow, type State } from './state';

export interface Merged {
  state: State;
  /** Rows to add as new changes, so that what lost a conflict is still there. */
  kept: Row[];
}

function latestOfEach(a: StampedRow, b: StampedRow): StampedRow {
  const merged = { ...a, values: { ...a.values }, dots: { ...a.dots } };
  for (const column of COLUMNS[a.table].filter((name) => isLater(b.dots[name], a.dots[name]))) {
    merged.values[column] = b.values[column];
    merged.dots[column] = b.dots[column];
  }
  return merged;
}

/** A redaction that two devices moved at once stays in both places. */
function displacedRedaction([a, rowA]: [State, StampedRow], [b, rowB]: [State, StampedRow]): Row[] {
  if (rowA.values.kind !== 'redaction' || rowA.values.geometry === rowB.values.geometry) return [];
  if (hasSeen(b, rowA.dots.geometry) || hasSeen(a, rowB.dots.geometry)) return [];
  const { table, id, values, dots } = isLater(rowA.dots.geometry, rowB.dots.geometry) ? rowB : rowA;
  return [{ table, id: `${id}~${dots.geometry[0]}`, values }];
}

/**
 * The other side lacks this row. Has it not heard of it, or did it delete it? An edit outlives the deletion of a markup.
 * A page or document stays deleted, since it might come back without a redaction; its edits are rescued instead.
 */
function isNewsTo(other: State, { table, dots }: StampedRow) {
  const columns = table === 'documents' || table === 'pages' ? [COLUMNS[table][0]] : COLUMNS[table];
  return columns.some((column) => !hasSeen(other, dots[column]));
}

/** Commutative and idempotent, so entries may arrive in any order and any number of times. */
export function merge(a: State, b: State, now: number): Merged {
  const [inA, inB] = [a, b].map(({ rows }) => new Map(rows.map((row) => [keyOf(row), row])));
  const merged = new Map<string, StampedRow>();
  const kept: Row[] = [];

  for (const row of [...new Map([...inA, ...inB]).values()].sort(parentsFirst)) {
    const [key, parentKey] = [keyOf(row), parentKeyOf(row)];
    const [rowA, rowB] = [inA.get(key), inB.get(key)];
    if (parentKey && !merged.has(parentKey)) continue;
    if (rowA && rowB) {
      merged.set(key, latestOfEach(rowA, rowB));
      kept.push(...displacedRedaction([a, rowA], [b, rowB]));
    } else if (isNewsTo(rowA ? b : a, row)) merged.set(key, row);
  }

  const isGone = (key: string) => !merged.has(key);
  kept.push(...rescueEdited(a, b, isGone, now), ...rescueEdited(b, a, isGone, now));
  const actors = Object.keys({ ...a.seen, ...b.seen });
  const seen = Object.fromEntries(actors.map((actor) => [actor, Math.max(a.seen[actor] ?? 0, b.seen[actor] ?? 0)]));
  return { state: { seen, rows: [...merged.values()] }, kept };
}

export const mergeAll = (own: State, others: State[], now: number) =>
  others.reduce<Merged>(
    ({ state, kept }, other) => {
      const next = merge(state, other, now);
      return { state: next.state, kept: [...kept, ...next.kept] };
    },
    { state: own, kept: [] },
  );
