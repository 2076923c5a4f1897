import { and, eq, isNull } from 'drizzle-orm';
import type { Page } from '@/lib/model/page';
import { selectPages } from '../library/pages';
import { read, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { documents, pages } from '../storage/tables';

/** The scan in progress. It exists from its first page until it is saved or discarded, and there is at most one. */
export interface Draft {
  id: string;
  pages: Page[];
}

export async function selectDraftId(db: Database) {
  const unsaved = and(eq(documents.isDraft, true), isNull(documents.deletedAt));
  return (await db.select({ id: documents.id }).from(documents).where(unsaved).get())?.id ?? null;
}

export const readDraft = () =>
  read(async (db): Promise<Draft | null> => {
    const id = await selectDraftId(db);
    return id === null ? null : { id, pages: await selectPages(db, id) };
  });

export const draftQuery = () => liveQuery(['draft'], [documents, pages], readDraft);
