import { eq } from 'drizzle-orm';
import type { Category, Document } from '@/lib/model/document';
import type { Page } from '@/lib/model/page';
import { newId } from '@/lib/platform/ids';
import { forgetDeleted, read, write, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { releaseFiles } from '../storage/storedFiles';
import { documents } from '../storage/tables';
import { selectPages } from './pages';
import { fallbackTitle } from './titles';

export const selectDocument = async (db: Database, id: string): Promise<Document | null> =>
  (await db.select().from(documents).where(eq(documents.id, id)).get()) ?? null;

export const readDocument = (id: string) => read((db) => selectDocument(db, id));

export const documentQuery = (id: string) => liveQuery(['document', id], [documents], () => readDocument(id));

export async function insertDocument(db: Database, fields: Partial<Document> = {}) {
  const now = Date.now();
  const document: Document = {
    id: newId(),
    title: fallbackTitle(now),
    titleIsOwn: false,
    category: 'other',
    categoryIsOwn: false,
    vendor: null,
    docDate: null,
    needsReview: false,
    passwordProtected: false,
    isDraft: false,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    ...fields,
  };
  await db.insert(documents).values(document);
  return document;
}

/** Sets the fields and the time of the change. With no fields it records that the pages or markup changed. */
export const patchDocument = (db: Database, id: string, fields: Partial<Document> = {}) =>
  db
    .update(documents)
    .set({ ...fields, updatedAt: Date.now() })
    .where(eq(documents.id, id));

export const updateDocument = (id: string, fields: Partial<Document>) => write((db) => patchDocument(db, id, fields));

export const renameDocument = (id: string, title: string) =>
  updateDocument(id, { title: title.trim(), titleIsOwn: true });
export const setCategory = (id: string, category: Category) => updateDocument(id, { category, categoryIsOwn: true });
export const moveToRecentlyDeleted = (id: string) => updateDocument(id, { deletedAt: Date.now() });
export const restoreDocument = (id: string) => updateDocument(id, { deletedAt: null });

/** Removes documents for good, with their pages, words, markup and every file that no other document shares. */
export async function purgeDocuments(ids: string[]) {
  const former = await write(async (db) => {
    const found: Page[][] = [];
    for (const id of ids) {
      found.push(await selectPages(db, id));
      await db.delete(documents).where(eq(documents.id, id));
    }
    return found.flat();
  });
  await releaseFiles(former);
  await forgetDeleted();
}
