import { and, eq, inArray, ne } from 'drizzle-orm';
import { addTurns } from '@/lib/model/geometry';
import { frameOf, type Page, type TextState } from '@/lib/model/page';
import { turnedWords } from '@/lib/model/textDirection';
import type { Word } from '@/lib/model/word';
import { newId } from '@/lib/platform/ids';
import { selectPage } from '../library/pages';
import { putPageText } from '../library/pageText';
import { markups } from '../markup/storage';
import { turned } from '../photo/framing';
import { mayRecognise } from '../pro/limits';
import { write, type Database } from '../storage/database';
import { releaseFiles } from '../storage/storedFiles';
import { documents, pages, pageTexts } from '../storage/tables';
import type { Recognition } from './recognisePage';

/** The same for as long as a reading of the page is still wanted and right. Its filter plays no part. */
export const readingKey = ({ id, textState, source }: Page) =>
  JSON.stringify([
    id,
    textState,
    source.file,
    source.kind === 'photo' ? [source.frame, source.cleanup] : source.pageIndex,
  ]);

const setPage = (db: Database, id: string, fields: Partial<Page>) =>
  db.update(pages).set(fields).where(eq(pages.id, id));

export const countPages = (db: Database, documentId: string) => db.$count(pages, eq(pages.documentId, documentId));

/** Runs `store` with the page as it is now, unless it has changed since it was read. */
const ifUnchanged = <T>(page: Page, store: (db: Database, now: Page) => Promise<T>) =>
  write(async (db) => {
    const now = await selectPage(db, page.id);
    return now && readingKey(now) === readingKey(page) ? store(db, now) : undefined;
  });

export const storeFailure = (page: Page) =>
  ifUnchanged(page, async (db) => setPage(db, page.id, { textState: 'failed' }));

export const storeOwnText = (page: Page, words: Word<'fraction'>[], textState: TextState) =>
  ifUnchanged(page, async (db) => {
    await putPageText(db, page.id, { words, frame: null, recognised: false });
    await setPage(db, page.id, { textState });
  });

/** A page that the user has turned or marked stays as it lies, and its words lie sideways on it. */
async function uprightVersion(db: Database, page: Page, quarters: number): Promise<Page | null> {
  const { source } = page;
  if (quarters === 0 || source.kind !== 'photo' || source.turnIsSettled) return null;
  if ((await db.$count(markups, eq(markups.pageId, page.id))) > 0) return null;
  return { ...page, source: turned(source, quarters), revision: newId() };
}

export async function storeRecognition(page: Page, { words, quarters, replacesLayer }: Recognition) {
  const replaced = await ifUnchanged(page, async (db, now) => {
    if (!mayRecognise(await countPages(db, now.documentId))) return null;
    const upright = await uprightVersion(db, now, quarters);
    const { source, revision } = upright ?? now;
    await putPageText(db, now.id, {
      words: upright ? words : turnedWords(words, addTurns(0, -quarters)),
      frame: frameOf({ source }),
      recognised: !replacesLayer,
    });
    await setPage(db, now.id, { source, revision, textState: 'done' });
    return upright && now;
  });
  if (replaced) await releaseFiles([replaced]);
}

/** A scan's first pages are read before its length is known. Once it is too long for the tier, they wait with the rest. */
export const withdrawEarlyText = () =>
  write(async (db) => {
    for (const { id } of await db.select({ id: documents.id }).from(documents).where(eq(documents.isDraft, true))) {
      if (mayRecognise(await countPages(db, id))) continue;
      const ofDraft = eq(pages.documentId, id);
      if ((await db.$count(pages, and(ofDraft, ne(pages.textState, 'pending')))) === 0) continue;
      await db.delete(pageTexts).where(inArray(pageTexts.id, db.select({ id: pages.id }).from(pages).where(ofDraft)));
      await db.update(pages).set({ textState: 'pending' }).where(ofDraft);
    }
  });
