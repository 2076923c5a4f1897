import { sql, type SQL } from 'drizzle-orm';
import type { SqlValue } from '@/lib/platform/database/types';
import type { Database } from '../storage/transactions';
import { COLUMNS, parentsFirst, SHARED_SCOPE, type Row, type TableName } from './rows';

const listOf = (items: SQL[]) => sql.join(items, sql`, `);
const namesOf = (columns: string[]) => sql.raw(columns.join(', '));

function membersOf(scope: string): Partial<Record<TableName, SQL>> {
  if (scope === SHARED_SCOPE) return { signatures: sql`true`, workflows: sql`true` };
  const pageIds = sql`(SELECT id FROM pages WHERE document_id = ${scope})`;
  return {
    documents: sql`id = ${scope}`,
    pages: sql`document_id = ${scope}`,
    // A PDF's own text stays behind: any device can read it from the file again.
    page_texts: sql`id IN ${pageIds} AND text ->> 'recognised'`,
    markups: sql`page_id IN ${pageIds}`,
    receipts: sql`id = ${scope}`,
  };
}

/** A scope's rows, parents first, with their values as SQLite holds them. */
export async function selectRows(db: Database, scope: string) {
  const rows: Row[] = [];
  for (const [table, condition] of Object.entries(membersOf(scope)) as [TableName, SQL][]) {
    const columns = COLUMNS[table];
    const found = await db.values<SqlValue[]>(
      sql`SELECT id, ${namesOf(columns)} FROM ${sql.raw(table)} WHERE ${condition}`,
    );
    for (const [id, ...cells] of found) {
      rows.push({ table, id: String(id), values: Object.fromEntries(columns.map((column, i) => [column, cells[i]])) });
    }
  }
  return rows.sort(parentsFirst);
}

export const deleteRow = (db: Database, { table, id }: Row) =>
  db.run(sql`DELETE FROM ${sql.raw(table)} WHERE id = ${id}`);

const TEXT_STATE = sql`CASE
  WHEN EXISTS (SELECT 1 FROM page_texts WHERE page_texts.id = pages.id AND text ->> 'frame' IS source ->> 'frame') THEN 'done'
  WHEN source ->> 'kind' = 'pdf' THEN 'unread' ELSE 'pending' END`;

/** Writes rows, parents first. A page's revision and state of recognition are this device's own. */
export async function putRows(db: Database, rows: Row[], existing: 'keep' | 'replace', newId: () => string) {
  for (const { table, id, values } of rows) {
    const columns = COLUMNS[table];
    const own = table === 'pages' ? { revision: newId(), text_state: 'pending' } : {};
    const cells = [id, ...columns.map((column) => values[column]), ...Object.values(own)].map((cell) => sql`${cell}`);
    const updates = columns.map((column) => `${column} = excluded.${column}`);
    if (table === 'pages') updates.push('revision = iif(source = excluded.source, revision, excluded.revision)');
    await db.run(sql`INSERT INTO ${sql.raw(table)} (id, ${namesOf([...columns, ...Object.keys(own)])})
      VALUES (${listOf(cells)}) ON CONFLICT (id) DO UPDATE SET ${namesOf(updates)} WHERE ${Number(existing === 'replace')}`);
  }
  const pageIds = rows.filter(({ table }) => table === 'pages' || table === 'page_texts').map(({ id }) => id);
  if (pageIds.length === 0) return;
  await db.run(
    sql`UPDATE pages SET text_state = ${TEXT_STATE} WHERE id IN (SELECT value FROM json_each(${JSON.stringify(pageIds)}))`,
  );
}
