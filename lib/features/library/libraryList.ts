import { and, eq, isNull, sql } from 'drizzle-orm';
import { i18n } from '@/lib/i18n';
import { read } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { definePreference } from '../storage/preferences';
import { documents, pages } from '../storage/tables';

export const sortSetting = definePreference<'date' | 'title'>('librarySort', 'date');

/** Only what a row shows, so that thousands load at once. */
const SUMMARY = {
  id: documents.id,
  title: documents.title,
  category: documents.category,
  vendor: documents.vendor,
  docDate: documents.docDate,
  createdAt: documents.createdAt,
  needsReview: documents.needsReview,
  passwordProtected: documents.passwordProtected,
  pageCount: sql<number>`(SELECT count(*) FROM pages WHERE document_id = documents.id)`,
};

/** Saved documents that are not deleted, newest first. */
export const readLibrary = () =>
  read((db) =>
    db
      .select(SUMMARY)
      .from(documents)
      .where(and(eq(documents.isDraft, false), isNull(documents.deletedAt)))
      .orderBy(sql`${documents.createdAt} DESC`),
  );

export type DocumentSummary = Awaited<ReturnType<typeof readLibrary>>[number];

export const libraryQuery = liveQuery(['library'], [documents, pages], readLibrary);

export function sortedByTitle(summaries: DocumentSummary[]) {
  const { compare } = new Intl.Collator(i18n.language, { numeric: true });
  return [...summaries].sort((a, b) => compare(a.title, b.title));
}

export const firstPageQuery = (documentId: string) =>
  liveQuery(['firstPage', documentId], [pages], async () => {
    const [page] = await read((db) =>
      db.select().from(pages).where(eq(pages.documentId, documentId)).orderBy(pages.position, pages.id).limit(1),
    );
    return page ?? null;
  });
