import { and, eq, sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import pLimit from 'p-limit';
import type { PageContent } from '@/lib/model/pageContent';
import { analyse, type Facts } from '@/lib/model/paperwork/analyse';
import { readCard } from '@/lib/model/paperwork/card';
import type { Word } from '@/lib/model/word';
import { onDocumentChange } from '../library/documentChanges';
import { selectPageContent } from '../library/pageContent';
import { selectPages } from '../library/pages';
import { isPro, onTierChange } from '../pro/limits';
import { read, write, type Database } from '../storage/database';
import { definePreference } from '../storage/preferences';
import { documents } from '../storage/tables';
import { putFacts, selectFiled, type Filed } from './facts';

const filingQueue = sqliteTable('filing_queue', { id: text().primaryKey() });
/** False until the library has been queued since Pro began. */
const queuedForPro = definePreference('filingQueuedForPro', false);

/** Names, dates and totals stand at a document's start or end. */
const PAGES_READ = { first: 2, last: 1 };
const QUIET_MS = 300;
/** Each write has the library's list load again, and a save waits behind it. */
const DOCUMENTS_PER_WRITE = 10;

function factsIn({ document }: Filed, contents: PageContent[], wordsOf: (content: PageContent) => Word[]) {
  const { source } = contents[0].page;
  const isCard = source.kind === 'photo' && source.mode === 'card';
  const known = document.categoryIsOwn ? document.category : isCard ? 'businessCard' : undefined;
  const found = analyse(contents.map(wordsOf), known);
  if (found.category !== 'businessCard') return found;
  const { company, name } = readCard(wordsOf(contents[0]));
  return { ...found, vendor: company || name || null, date: null };
}

/** Facts that stay as they are, except those that were read from words that are now hidden. */
function withoutHidden(facts: Facts, visible: Facts, unredacted: Facts) {
  const names = (['vendor', 'date', 'total', 'currency', 'tax'] as const).filter(
    (name) => facts[name] === unredacted[name],
  );
  return { ...facts, ...Object.fromEntries(names.map((name) => [name, visible[name]])) };
}

async function fileDocument(db: Database, id: string) {
  await db.delete(filingQueue).where(eq(filingQueue.id, id));
  const filed = await selectFiled(db, id);
  if (!filed || !(isPro() || filed.isFiled)) return;
  const pages = await selectPages(db, id);
  const contents: PageContent[] = [];
  for (const page of pages.filter((_, i) => i < PAGES_READ.first || i >= pages.length - PAGES_READ.last)) {
    contents.push(await selectPageContent(db, page));
  }
  if (contents.length === 0) return;
  const { needsReview, ...visible } = factsIn(filed, contents, ({ words }) => words);
  if (isPro() && !filed.confirmed) return putFacts(db, filed, visible, { needsReview, confirmed: false });
  const unredacted = factsIn(filed, contents, ({ words, hiddenWords }) =>
    [...words, ...hiddenWords].sort((a, b) => a.line - b.line),
  );
  await putFacts(db, filed, withoutHidden(filed.facts, visible, unredacted), {
    needsReview: filed.document.needsReview,
    confirmed: filed.confirmed,
  });
}

const selectNext = (db: Database) =>
  db
    .select({ id: documents.id })
    .from(filingQueue)
    .innerJoin(documents, and(eq(documents.id, filingQueue.id), eq(documents.isDraft, false)))
    .limit(DOCUMENTS_PER_WRITE);

const oneAtATime = pLimit(1);

/** Files every document that waits. Without Pro it only takes newly hidden words out of what was filed before. */
export const catchUpFiling = () =>
  oneAtATime(async () => {
    if (isPro() && !queuedForPro.get())
      await write((db) => db.run(sql`INSERT OR IGNORE INTO filing_queue SELECT id FROM documents`));
    if (isPro() !== queuedForPro.get()) await queuedForPro.set(isPro());
    while ((await read(selectNext)).length > 0) {
      await write(async (db) => {
        for (const { id } of await selectNext(db)) await fileDocument(db, id);
      });
    }
  });

/** Returns how to stop. */
export function startFiling() {
  let timer: ReturnType<typeof setTimeout>;
  function soon() {
    clearTimeout(timer);
    timer = setTimeout(() => catchUpFiling().catch(console.error), QUIET_MS);
  }
  soon();
  const stops = [onDocumentChange(soon), onTierChange(soon), () => clearTimeout(timer)];
  return () => stops.forEach((stop) => stop());
}
