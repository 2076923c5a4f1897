import { eq, inArray, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import pLimit from 'p-limit';
import { selectPageContent } from '../library/pageContent';
import { markups } from '../markup/storage';
import { onWrite, read, write, type Database } from '../storage/database';
import { flag, pages, pageTexts } from '../storage/tables';
import { searchableWords } from './snippet';
import { tokenised } from './terms';

/** Gives each page its row in the index. Triggers empty that row and mark it stale whenever the page's words change. */
export const searchPages = sqliteTable('search_pages', {
  entry: integer().primaryKey(),
  pageId: text().notNull(),
  stale: flag(),
});

const searchIndex = sqliteTable('search_index', { rowid: integer().notNull(), body: text().notNull() });

export const SOURCES_OF_WORDS = [pages, pageTexts, markups];

/** Few enough that a save never waits long behind a batch. */
const PAGES_PER_BATCH = 20;
const QUIET_MS = 1000;
const isStale = sql`${searchPages.stale} = 1`;

async function indexBatch(db: Database) {
  const batch = await db
    .select({ entry: searchPages.entry, page: pages })
    .from(searchPages)
    .innerJoin(pages, eq(pages.id, searchPages.pageId))
    .where(isStale)
    .limit(PAGES_PER_BATCH);
  const rows = [];
  for (const { entry, page } of batch) {
    rows.push({ rowid: entry, body: tokenised(searchableWords(await selectPageContent(db, page)).join(' ')) });
  }
  if (rows.length === 0) return;
  await db.insert(searchIndex).values(rows);
  const entries = rows.map(({ rowid }) => rowid);
  await db.update(searchPages).set({ stale: false }).where(inArray(searchPages.entry, entries));
}

const oneAtATime = pLimit(1);

export const catchUpIndex = () =>
  oneAtATime(async () => {
    while (await read((db) => db.select().from(searchPages).where(isStale).limit(1).get())) await write(indexBatch);
  });

/** Indexes changed pages once writing pauses, on the free tier too, so that search works as soon as Pro is bought. */
export function startIndexing() {
  let timer: ReturnType<typeof setTimeout>;
  function soon() {
    clearTimeout(timer);
    // A search catches up as well, and shows the failure if it lasts.
    timer = setTimeout(() => catchUpIndex().catch(console.error), QUIET_MS);
  }
  soon();
  const stop = onWrite((tables) => tables.has('search_pages') || soon());
  return () => (stop(), clearTimeout(timer));
}
