import { eq } from 'drizzle-orm';
import { isPhotoPage, type Page, type PhotoSource } from '@/lib/model/page';
import type { Destination } from '@/lib/model/photoRequest';
import { Problem } from '@/lib/model/problem';
import { insertDocument, patchDocument, selectDocument } from '../library/documents';
import { appendPages, selectPage } from '../library/pages';
import { write, type Database } from '../storage/database';
import { releaseFiles } from '../storage/storedFiles';
import { pages } from '../storage/tables';
import { selectDraftId } from './draft';
import { endWaiting } from './waitingPhotos';

async function openDocument(db: Database, documentId?: string) {
  if (!documentId) return (await selectDraftId(db)) ?? (await insertDocument(db, { isDraft: true })).id;
  if (!(await selectDocument(db, documentId))) throw new Problem('capture.documentGone');
  await patchDocument(db, documentId);
  return documentId;
}

/** Makes a stored photo a page, in one transaction: a retake that fails leaves the old page as it was. */
export async function storePage(source: PhotoSource, { documentId, replacing }: Destination): Promise<Page> {
  const { page, replaced } = await write(async (db) => {
    const [page] = await appendPages(db, await openDocument(db, documentId), [source]);
    await endWaiting(db, source.file);
    const replaced = replacing ? await selectPage(db, replacing) : null;
    if (replaced?.documentId !== page.documentId) return { page };
    await db.delete(pages).where(eq(pages.id, replaced.id));
    const { filter } = isPhotoPage(replaced) ? replaced.source : source;
    const kept = { position: replaced.position, source: { ...source, filter } };
    await db.update(pages).set(kept).where(eq(pages.id, page.id));
    return { page: { ...page, ...kept }, replaced };
  });
  if (replaced) await releaseFiles([replaced]);
  return page;
}
