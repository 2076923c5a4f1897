import { eq, inArray } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Frame } from '@/lib/model/frame';
import { byStacking, followed } from '@/lib/model/markup';
import { reframing } from '@/lib/model/markup/motion';
import type { Markup } from '@/lib/model/markup/types';
import { frameOf, type Page } from '@/lib/model/page';
import type { Database } from '../storage/database';
import { json, pages } from '../storage/tables';

export const markups = sqliteTable('markups', {
  id: text().primaryKey(),
  pageId: text().notNull(),
  kind: text().$type<Markup['kind']>().notNull(),
  color: text().notNull(),
  /** The fields of its kind, with the frame that they lie in. */
  geometry: json<{ frame: Frame | null }>(),
  createdAt: integer().notNull(),
});

export type MarkupRow = typeof markups.$inferSelect;

const ROWS_PER_STATEMENT = 500;

const inBatches = <T>(items: T[]) =>
  Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, i) =>
    items.slice(i * ROWS_PER_STATEMENT, (i + 1) * ROWS_PER_STATEMENT),
  );

export function toRow({ id, pageId, kind, color, createdAt, ...fields }: Markup, page: Page): MarkupRow {
  return { id, pageId, kind, color, createdAt, geometry: { ...fields, frame: frameOf(page) } };
}

/** The markup in the page's current frame. The row keeps its own, so cropping back and forth wears nothing down. */
export function fromRow({ geometry: { frame, ...fields }, ...common }: MarkupRow, page: Page) {
  const markup = { ...common, ...fields } as Markup;
  const motion = reframing(frame, frameOf(page));
  return motion ? followed(markup, motion) : markup;
}

/** Bottom to top, in the page's current frame. */
export async function selectMarkups(db: Database, page: Page): Promise<Markup[]> {
  const rows = await db.select().from(markups).where(eq(markups.pageId, page.id));
  return rows.map((row) => fromRow(row, page)).sort(byStacking);
}

export const selectDocumentRows = (db: Database, documentId: string): Promise<MarkupRow[]> =>
  db
    .select()
    .from(markups)
    .where(inArray(markups.pageId, db.select({ id: pages.id }).from(pages).where(eq(pages.documentId, documentId))));

export async function insertRows(db: Database, rows: MarkupRow[]) {
  for (const batch of inBatches(rows)) await db.insert(markups).values(batch).onConflictDoNothing();
}

export async function deleteRows(db: Database, ids: string[]) {
  for (const batch of inBatches(ids)) await db.delete(markups).where(inArray(markups.id, batch));
}
