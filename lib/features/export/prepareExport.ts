import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { i18n } from '@/lib/i18n';
import { blackoutsOf } from '@/lib/model/exportPlan';
import type { PageContent } from '@/lib/model/pageContent';
import { Problem } from '@/lib/model/problem';
import { engineHost } from '@/lib/platform/engine';
import { readDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { markups } from '../markup/storage';
import { requirePro } from '../pro/limits';
import { whenRead } from '../reading/ocrState';
import { read } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { pages } from '../storage/tables';
import { mayGiveAway, stillVisible } from './hiddenText';
import { isValidPassword, PASSWORD_LENGTH } from './password';
import type { ExportNotes, ExportOptions } from './types';

export function throwIfCancelled(signal?: AbortSignal) {
  if (signal?.aborted) throw new Problem('common.cancelled');
}

export const hasRedactionsQuery = (documentId: string) =>
  liveQuery(['hasRedactions', documentId], [markups], async () => {
    const ofDocument = and(eq(pages.documentId, documentId), eq(markups.kind, 'redaction'));
    const found = await read((db) =>
      db
        .select({ id: markups.id })
        .from(markups)
        .innerJoin(pages, eq(pages.id, markups.pageId))
        .where(ofDocument)
        .limit(1),
    );
    return found.length > 0;
  });

async function allowedDocument(documentId: string, password: string | undefined, canBeProtected: boolean) {
  const document = await readDocument(documentId);
  if (!document) throw new Problem('export.gone');
  const wantsPassword = document.passwordProtected || password !== undefined;
  if (!wantsPassword) return document;
  if (!canBeProtected) throw new Problem('export.cannotProtect');
  if (password === undefined) throw new Problem('export.passwordNeeded');
  if (!isValidPassword(password)) throw new Problem('export.passwordLength', PASSWORD_LENGTH);
  if (!document.passwordProtected) requirePro();
  return document;
}

/**
 * What every format starts from. It refuses a protected document unless the format can carry the password, waits for
 * recognition that is under way, and gives a title that is safe to name files after.
 */
export async function prepareExport(documentId: string, options: ExportOptions = {}, { canBeProtected = false } = {}) {
  const { password, signal, onProgress } = options;
  await allowedDocument(documentId, password, canBeProtected);
  onProgress?.('reading', 0);
  await whenRead(documentId, signal);
  throwIfCancelled(signal);
  // Read again, since the document may have been named or protected meanwhile.
  const document = await allowedDocument(documentId, password, canBeProtected);
  const contents = await readDocumentContent(documentId);
  if (contents.length === 0) throw new Problem('export.gone');
  const isRedacted = contents.some((content) => blackoutsOf(content.markups).length > 0);
  const titleWithheld = isRedacted && mayGiveAway(document.title, contents);
  const notes: ExportNotes = isRedacted ? { titleWithheld, stillVisible: stillVisible(contents) } : {};
  return {
    document,
    contents,
    isRedacted,
    notes,
    title: titleWithheld ? i18n.t('export.neutralTitle') : document.title,
  };
}

/** Works on as many pages at once as there are workers, and starts no more after a failure. */
export async function forEachPage<T>(
  contents: PageContent[],
  { signal, onProgress }: ExportOptions,
  work: (content: PageContent, index: number) => Promise<T>,
) {
  const limit = pLimit(engineHost.mostWorkers);
  let done = 0;
  onProgress?.('pages', 0);
  async function next(content: PageContent, index: number) {
    throwIfCancelled(signal);
    const result = await work(content, index);
    onProgress?.('pages', ++done / contents.length);
    return result;
  }
  return Promise.all(contents.map((content, index) => limit(next, content, index))).finally(limit.clearQueue);
}
