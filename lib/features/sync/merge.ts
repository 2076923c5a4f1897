import { COLUMNS, keyOf, parentKeyOf, parentsFirst, type Row } from './rows';
import { rescueEdited } from './rescue';
import { hasSeen, isLater, type Dot, type StampedRow, type State } from './state';

export interface Merged {
  state: State;
  /** Rows to add as new changes, so that what lost a conflict is still there. */
  kept: Row[];
}

/** The actor of a row that a merge has added. Nobody has seen it, so further merges treat the row as a fresh edit. */
const UNSIGNED = 'unsigned';

function latestOfEach(a: StampedRow, b: StampedRow): StampedRow {
  const merged = { ...a, values: { ...a.values }, dots: { ...a.dots } };
  for (const column of COLUMNS[a.table].filter((name) => isLater(b.dots[name], a.dots[name]))) {
    merged.values[column] = b.values[column];
    merged.dots[column] = b.dots[column];
  }
  return merged;
}

/** A redaction that two devices moved at once stays in both places. */
function displacedRedaction([a, rowA]: [State, StampedRow], [b, rowB]: [State, StampedRow]): StampedRow[] {
  if (rowA.values.kind !== 'redaction' || rowA.values.geometry === rowB.values.geometry) return [];
  if (hasSeen(b, rowA.dots.geometry) || hasSeen(a, rowB.dots.geometry)) return [];
  const { table, id, values, dots } = isLater(rowA.dots.geometry, rowB.dots.geometry) ? rowB : rowA;
  const dot: Dot = [dots.geometry[0], UNSIGNED];
  return [
    { table, id: `${id}~${dot[0]}`, values, dots: Object.fromEntries(COLUMNS[table].map((column) => [column, dot])) },
  ];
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
function merge(a: State, b: State, now: number): Merged {
  const [inA, inB] = [a, b].map(({ rows }) => new Map(rows.map((row) => [keyOf(row), row])));
  const merged = new Map<string, StampedRow>();
  const displaced: StampedRow[] = [];

  for (const row of [...new Map([...inA, ...inB]).values()].sort(parentsFirst)) {
    const [key, parentKey] = [keyOf(row), parentKeyOf(row)];
    const [rowA, rowB] = [inA.get(key), inB.get(key)];
    if (parentKey && !merged.has(parentKey)) continue;
    if (rowA && rowB) {
      merged.set(key, latestOfEach(rowA, rowB));
      displaced.push(...displacedRedaction([a, rowA], [b, rowB]));
    } else if (isNewsTo(rowA ? b : a, row)) merged.set(key, row);
  }

  for (const row of displaced) if (!merged.has(keyOf(row))) merged.set(keyOf(row), row);

  const isGone = (key: string) => !merged.has(key);
  const kept = [...rescueEdited(a, b, isGone, now), ...rescueEdited(b, a, isGone, now)];
  const actors = Object.keys({ ...a.seen, ...b.seen });
  const seen = Object.fromEntries(actors.map((actor) => [actor, Math.max(a.seen[actor] ?? 0, b.seen[actor] ?? 0)]));
  return { state: { seen, rows: [...merged.values()].sort(parentsFirst) }, kept };
}

export function mergeAll(own: State, others: State[], now: number): Merged {
  let state = own;
  const rescued: Row[] = [];
  for (const other of others) {
    const next = merge(state, other, now);
    state = next.state;
    rescued.push(...next.kept);
  }
  const isAdded = ({ dots }: StampedRow) => dots.geometry?.[1] === UNSIGNED;
  return {
    state: { seen: state.seen, rows: state.rows.filter((row) => !isAdded(row)) },
    kept: [...state.rows.filter(isAdded), ...rescued],
  };
}
