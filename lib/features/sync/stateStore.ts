import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { json } from '../storage/tables';
import type { Database } from '../storage/transactions';
import { COLUMNS, keyOf } from './rows';
import { deleteRow, putRows, selectRows } from './rowStore';
import { isSameRow, type Dot, type State } from './state';

export const scopes = sqliteTable('scopes', {
  id: text().primaryKey(),
  /** Of its latest change on this device. */
  stamp: integer().notNull(),
  /** The stamp up to which `seen` accounts for those changes. */
  sealed: integer().notNull(),
  seen: json<State['seen']>(),
  /** The entry in the folder that holds this very state. */
  head: text(),
  /** The sizes of its sources that have been in the folder; 0 for one that it no longer uses. */
  sources: json<Record<string, number>>(),
});

export type Scope = typeof scopes.$inferSelect;

const changes = sqliteTable('changes', {
  entity: text().notNull(),
  id: text().notNull(),
  /** A column, or * for every column that has no row of its own. */
  field: text().notNull(),
  scope: text().notNull(),
  stamp: integer().notNull(),
  /** Null until sealed. */
  actor: text(),
});

/** Moves the clock on, and past any stamp heard from another device. */
export async function tick(db: Database, past = 0) {
  const [[stamp]] = await db.values<[number]>(sql`UPDATE clock SET stamp = max(stamp, ${past}) + 1 RETURNING stamp`);
  return stamp;
}

/**
 * Signs the scope's new changes with `actor` and returns its state. Each run of the app is an actor of its own, so two
 * phones restored from one device backup can never be taken for each other.
 */
export async function sealState(db: Database, id: string, actor: string): Promise<State & { head: string | null }> {
  await db
    .update(changes)
    .set({ actor })
    .where(and(eq(changes.scope, id), isNull(changes.actor)));
  await db
    .update(scopes)
    .set({ sealed: scopes.stamp, seen: sql`json_set(seen, ${`$."${actor}"`}, stamp)`, head: null })
    .where(and(eq(scopes.id, id), gt(scopes.stamp, scopes.sealed)));

  const scope = await db.select().from(scopes).where(eq(scopes.id, id)).get();
  const stamps = await db.select().from(changes).where(eq(changes.scope, id));
  const dots = new Map(
    stamps.map((change): [string, Dot] => [
      `${change.entity}/${change.id}/${change.field}`,
      [change.stamp, change.actor!],
    ]),
  );
  const rows = (await selectRows(db, id)).map((row) => {
    const dotOf = (column: string) => dots.get(`${keyOf(row)}/${column}`) ?? dots.get(`${keyOf(row)}/*`)!;
    return { ...row, dots: Object.fromEntries(COLUMNS[row.table].map((column) => [column, dotOf(column)])) };
  });
  return { seen: scope?.seen ?? {}, rows, head: scope?.head ?? null };
}

/** Takes the scope from its sealed state to a merged one, with the merged dots in place of those that the triggers write. */
export async function replaceState(db: Database, id: string, before: State, after: State, newId: () => string) {
  const former = new Map(before.rows.map((row) => [keyOf(row), row]));
  const remaining = new Set(after.rows.map(keyOf));
  const changed = after.rows.filter((row) => !former.has(keyOf(row)) || !isSameRow(row, former.get(keyOf(row))!));

  await tick(db, Math.max(...Object.values(after.seen)));
  for (const row of before.rows) if (!remaining.has(keyOf(row))) await deleteRow(db, row);
  await putRows(db, changed, 'replace', newId);
  for (const { table, id: rowId, dots } of changed) {
    await db
      .insert(changes)
      .values(
        Object.entries(dots).map(([field, [stamp, actor]]) => ({
          entity: table,
          id: rowId,
          field,
          scope: id,
          stamp,
          actor,
        })),
      )
      .onConflictDoUpdate({
        target: [changes.entity, changes.id, changes.field],
        set: { stamp: sql`excluded.stamp`, actor: sql`excluded.actor` },
      });
  }
  await db
    .insert(scopes)
    .values({ id, stamp: 0, sealed: 0, seen: after.seen, sources: {} })
    .onConflictDoUpdate({ target: scopes.id, set: { sealed: scopes.stamp, seen: after.seen, head: null } });
}
