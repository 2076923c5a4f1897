import { z } from 'zod';
import { COLUMNS, idSchema, rowSchema, sourceNameSchema } from './rows';

export const FORMAT = 1;

/** When a value was set, and by which run of the app. */
const dotSchema = z.tuple([z.number(), z.string()]);
export type Dot = z.infer<typeof dotSchema>;

const stampedRowSchema = rowSchema
  .extend({ dots: z.record(z.string(), dotSchema) })
  .refine(({ table, values, dots }) => COLUMNS[table].every((column) => column in values && column in dots));
export type StampedRow = z.infer<typeof stampedRowSchema>;

/** One scope as one device knows it. */
export interface State {
  /** For each run of the app, the stamp up to which its changes are included. */
  seen: Record<string, number>;
  /** Parents first. */
  rows: StampedRow[];
}

/** An entry of a device's log. It holds a whole scope, so a document never arrives without its redactions. */
export const entrySchema = z.object({
  format: z.literal(FORMAT),
  scope: idSchema,
  seen: z.record(z.string(), z.number()),
  /** Sizes in bytes, which tell a half-written source from a whole one. */
  sources: z.record(sourceNameSchema, z.number()),
  rows: z.array(stampedRowSchema),
});
export type Entry = z.infer<typeof entrySchema>;

export const hasSeen = ({ seen }: State, [stamp, actor]: Dot) => (seen[actor] ?? 0) >= stamp;

export const isLater = (a: Dot, b: Dot) => a[0] > b[0] || (a[0] === b[0] && a[1] > b[1]);

/** Equal dots mean equal values. */
export const isSameRow = (a: StampedRow, b: StampedRow) =>
  a.table === b.table &&
  a.id === b.id &&
  COLUMNS[a.table].every((column) => `${a.dots[column]}` === `${b.dots[column]}`);

export const isSameState = (a: State, b: State) =>
  Object.keys({ ...a.seen, ...b.seen }).every((actor) => a.seen[actor] === b.seen[actor]) &&
  a.rows.length === b.rows.length &&
  a.rows.every((row, i) => isSameRow(row, b.rows[i]));
