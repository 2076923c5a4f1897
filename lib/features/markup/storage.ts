import { eq } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Frame } from '@/lib/model/frame';
import type { Markup } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import type { Database } from '../storage/database';
import { json } from '../storage/tables';

export const markups = sqliteTable('markups', {
  id: text().primaryKey(),
  pageId: text().notNull(),
  kind: text().$type<Markup['kind']>().notNull(),
  color: text().notNull(),
  /** The fields of its kind, with the frame that they lie in. */
  geometry: json<{ frame: Frame | null }>(),
  createdAt: integer().notNull(),
});

/** Bottom to top, in the page's current frame. */
export async function selectMarkups(db: Database, page: Page): Promise<Markup[]> {
  const rows = await db
    .select()
    .from(markups)
    .where(eq(markups.pageId, page.id))
    .orderBy(markups.createdAt, markups.id);
  return rows.map(({ geometry: { frame, ...fields }, ...common }) => ({ ...common, ...fields }) as Markup);
}
