import { and, count, desc, eq, inArray, isNull } from 'drizzle-orm';
import { create } from 'zustand';
import type { Page, TextState } from '@/lib/model/page';
import { callEngine } from '../engine/callEngine';
import { isPro, mayRecognise, onTierChange } from '../pro/limits';
import { onWrite, read, type Database } from '../storage/database';
import { documents, pages } from '../storage/tables';
import { recognisePage } from './recognisePage';
import { readingKey, storeFailure, storeOwnText, storeRecognition, withdrawEarlyText } from './storeText';

// The pages' own states are the queue, so it survives a restart and has nothing to keep in step.

/** One page is prepared while another is read. Memory does not grow with the pages that wait. */
const PAGES_AT_ONCE = 2;

const running = new Map<string, { page: Page; stop: AbortController }>();
/** Pages whose failure could not even be stored, as on a full disk. Trying them again at once would spin. */
export const useStuck = create<ReadonlySet<string>>(() => new Set());

/** The next pages to read, from the documents that were touched last. */
async function selectWaiting(db: Database) {
  const awaited = db
    .select({ id: pages.documentId })
    .from(pages)
    .where(inArray(pages.textState, ['unread', 'pending']));
  const candidates = await db
    .select({ id: documents.id, pageCount: count() })
    .from(documents)
    .innerJoin(pages, eq(pages.documentId, documents.id))
    .where(and(isNull(documents.deletedAt), inArray(documents.id, awaited)))
    .groupBy(documents.id)
    .orderBy(desc(documents.updatedAt));
  const stuck = useStuck.getState();
  const waiting: Page[] = [];
  for (const { id, pageCount } of candidates) {
    if (waiting.length >= PAGES_AT_ONCE) break;
    const states: TextState[] = mayRecognise(pageCount) ? ['unread', 'pending'] : ['unread'];
    const found = await db
      .select()
      .from(pages)
      .where(and(eq(pages.documentId, id), inArray(pages.textState, states)))
      .orderBy(pages.position)
      .limit(PAGES_AT_ONCE + stuck.size);
    waiting.push(...found.filter((page) => !stuck.has(page.id)));
  }
  return waiting;
}

async function readPage(page: Page, signal: AbortSignal) {
  try {
    const { source } = page;
    if (source.kind === 'photo' || page.textState === 'pending')
      return await storeRecognition(page, await recognisePage(page, signal));
    const options = { background: true, affinity: source.file, pinned: true, signal };
    const { words, needsRecognition } = await callEngine('readPdfText', { source }, options);
    await storeOwnText(page, words, needsRecognition ? 'pending' : 'done');
  } catch {
    if (!signal.aborted)
      await storeFailure(page).catch(() => useStuck.setState((ids) => new Set(ids).add(page.id), true));
  }
}

async function dispatch(db: Database) {
  const current = await db
    .select()
    .from(pages)
    .where(
      inArray(
        pages.id,
        [...running.values()].map(({ page }) => page.id),
      ),
    );
  for (const [key, { page, stop }] of running) {
    const now = current.find(({ id }) => id === page.id);
    if (!now || (now.textState === page.textState && readingKey(now) !== key)) stop.abort();
  }
  for (const page of await selectWaiting(db)) {
    const key = readingKey(page);
    if (running.size >= PAGES_AT_ONCE || running.has(key)) continue;
    const stop = new AbortController();
    running.set(key, { page, stop });
    void readPage(page, stop.signal).then(() => {
      running.delete(key);
      lookForWork();
    });
  }
}

let looking = false;

function lookForWork() {
  if (looking) return;
  looking = true;
  void read((db) => {
    looking = false;
    return dispatch(db);
  });
}

/** Reads every page that waits, now and whenever one is added or changed, drafts included. */
export function startReading() {
  onWrite((tables) => {
    if (tables.has('pages') && !isPro()) void withdrawEarlyText();
    if (tables.has('pages') || tables.has('documents')) lookForWork();
  });
  onTierChange(lookForWork);
  useStuck.subscribe(lookForWork);
  lookForWork();
}
