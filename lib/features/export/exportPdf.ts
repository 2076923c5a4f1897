import { allowedText } from '@/lib/model/exportCheck';
import { blackoutsOf, isWholeFile, NEEDS_PICTURES, refilledFields, type PagePlan } from '@/lib/model/exportPlan';
import { isPhotoPage } from '@/lib/model/page';
import type { PageContent } from '@/lib/model/pageContent';
import { Problem } from '@/lib/model/problem';
import { pageRanges } from '@/lib/model/redaction/pageRanges';
import { files } from '@/lib/platform/files';
import type { ExportedFile } from '@/lib/platform/share/types';
import { callEngine } from '../engine/callEngine';
import { readDocument } from '../library/documents';
import { storedLayers, storedOnce } from '../pictures/layers';
import { safeFileName } from './fileName';
import { askPassword } from './password';
import { forEachPage, prepareExport } from './prepareExport';
import type { ExportNotes, ExportOptions } from './types';

/** Nothing would be added to the imported file. Recognised words are not worth breaking a digital signature for. */
const isUntouched = (contents: PageContent[]) =>
  isWholeFile(contents.map(({ page }) => page.source)) &&
  contents.every(
    ({ page: { source }, markups, words, recognised }) =>
      markups.length === 0 && (!recognised || words.length === 0 || (source.kind === 'pdf' && source.digitallySigned)),
  );

async function planPage(content: PageContent, asPicture: boolean, signal?: AbortSignal): Promise<PagePlan> {
  const { page, markups, words, recognised } = content;
  const { source } = page;
  const blackouts = blackoutsOf(markups);
  if (isPhotoPage(page)) return { source, markups, words, layers: await storedLayers(page, blackouts, { signal }) };
  if (!asPicture || source.kind !== 'pdf') return { source, markups, words: recognised ? words : [], layers: null };
  const input = { source, blackouts, clearedFields: refilledFields(markups) };
  const make = () => callEngine('encodePdfPage', input, { affinity: source.file, signal });
  return { source, markups, words, layers: await storedOnce(page, input, 'layers', make) };
}

async function write(contents: PageContent[], asPictures: boolean, options: ExportOptions) {
  const { password, signal, onProgress } = options;
  const pages = await forEachPage(contents, options, (content) => planPage(content, asPictures, signal));
  const report = (fraction: number) => onProgress?.('writing', fraction);
  report(0);
  return callEngine('writePdf', { pages, password }, { affinity: pages[0].source.file, signal, onProgress: report });
}

export type ExportedPdf = ExportedFile & { notes: ExportNotes };

/** The document as a PDF. A protected one needs its password, and a redacted one must pass the check of its text. */
export async function exportPdf(documentId: string, options: ExportOptions = {}): Promise<ExportedPdf> {
  const { password, signal, onProgress } = options;
  const { contents, title, isRedacted, notes } = await prepareExport(documentId, options, { canBeProtected: true });
  notes.unreadPages = contents.filter(({ page }) => page.textState !== 'done').length;
  const file = { name: safeFileName(title, '.pdf'), mimeType: 'application/pdf', notes };
  if (!password && isUntouched(contents)) return { ...file, bytes: await files.read(contents[0].page.source.file) };

  const bytes = await write(contents, isRedacted, options).catch((error) => {
    if (!(error instanceof Problem && error.code === NEEDS_PICTURES)) throw error;
    notes.madeOfPictures = true;
    return write(contents, true, options);
  });
  if (isRedacted) {
    onProgress?.('checking', 0);
    const failed = await callEngine('checkPdf', { bytes, password, allowed: contents.map(allowedText) }, { signal });
    if (failed.length > 0) throw new Problem('export.checkFailed', { pages: pageRanges(failed) });
    notes.redaction = 'checked';
  }
  return { ...file, bytes };
}

/** For every way out that has no sheet of its own: asks for the password where the document is protected. */
export async function exportPdfAsking(documentId: string, options: Omit<ExportOptions, 'password'> = {}) {
  const document = await readDocument(documentId);
  const password = document?.passwordProtected ? await askPassword(document.title) : undefined;
  if (password === null) throw new Problem('common.cancelled');
  return exportPdf(documentId, { ...options, password });
}
