import { eq, max } from 'drizzle-orm';
import type { Page, PageSource, PhotoPage, PhotoSource } from '@/lib/model/page';
import { newId } from '@/lib/platform/ids';
import { read, write, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { releaseFiles } from '../storage/storedFiles';
import { documents, pages } from '../storage/tables';

const ROWS_PER_INSERT = 500;

export const selectPages = (db: Database, documentId: string): Promise<Page[]> =>
  db.select().from(pages).where(eq(pages.documentId, documentId)).orderBy(pages.position, pages.id);

export const selectPage = async (db: Database, id: string): Promise<Page | null> =>
  (await db.select().from(pages).where(eq(pages.id, id)).get()) ?? null;

export const readPages = (documentId: string) => read((db) => selectPages(db, documentId));

export const pagesQuery = (documentId: string) =>
  liveQuery(['pages', documentId], [pages, documents], () => readPages(documentId));

/** Adds pages at the end of a document. Their files must be stored already. */
export async function appendPages(db: Database, documentId: string, sources: PageSource[]) {
  const [{ last }] = await db
    .select({ last: max(pages.position) })
    .from(pages)
    .where(eq(pages.documentId, documentId));
  const added = sources.map((source, i): Page => ({
    id: newId(),
    documentId,
    position: (last ?? -1) + 1 + i,
    source,
    revision: newId(),
    textState: source.kind === 'pdf' ? 'unread' : 'pending',
  }));
  for (let i = 0; i < added.length; i += ROWS_PER_INSERT)
    await db.insert(pages).values(added.slice(i, i + ROWS_PER_INSERT));
  return added;
}

const whatIsRead = ({ frame, cleanup }: PhotoSource) => JSON.stringify([frame, cleanup]);

/**
 * Changes how a page is made from its photo, starting from what is stored now. Its markup and words stay on their
 * content, and it is read again unless only the filter changed. Null if the page is gone.
 */
export async function revisePhotoPage(id: string, revise: (source: PhotoSource) => PhotoSource) {
  const change = await write(async (db) => {
    const before = await selectPage(db, id);
    if (before?.source.kind !== 'photo') return null;
    const source = revise(before.source);
    const textState = whatIsRead(source) === whatIsRead(before.source) ? before.textState : 'pending';
    const fields = { source, revision: newId(), textState };
    await db.update(pages).set(fields).where(eq(pages.id, id));
    return { before, after: { ...before, ...fields } satisfies PhotoPage };
  });
  if (change) await releaseFiles([change.before]);
  return change?.after ?? null;
}

export async function removePage(id: string) {
  await releaseFiles(await write((db) => db.delete(pages).where(eq(pages.id, id)).returning()));
}
