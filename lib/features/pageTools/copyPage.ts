import { eq } from 'drizzle-orm';
import type { Page } from '@/lib/model/page';
import { newId } from '@/lib/platform/ids';
import { insertRows, markups } from '../markup/storage';
import type { Database } from '../storage/database';
import { pages, pageTexts } from '../storage/tables';

/** Copies a page with its words and markup. The copy shares the original's files, which never change. */
export async function copyPage(db: Database, page: Page, place: Pick<Page, 'documentId' | 'position'>) {
  const id = newId();
  await db.insert(pages).values({ ...page, ...place, id });
  const text = await db.select().from(pageTexts).where(eq(pageTexts.id, page.id)).get();
  if (text) await db.insert(pageTexts).values({ ...text, id });

  const rows = await db.select().from(markups).where(eq(markups.pageId, page.id)).orderBy(markups.id);
  // Ids settle the stacking of markups that were made together, so the copies' ids keep the same order.
  const ids = rows.map(() => newId()).sort();
  await insertRows(
    db,
    rows.map((row, i) => ({ ...row, id: ids[i], pageId: id })),
  );
  return id;
}
