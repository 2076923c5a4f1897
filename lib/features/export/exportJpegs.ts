import { callEngine } from '../engine/callEngine';
import { safeFileName } from './fileName';
import { forEachPage, prepareExport } from './prepareExport';
import type { ExportOptions, ExportResult } from './types';

/** A picture of each page, with its markup. */
export async function exportJpegs(documentId: string, options: ExportOptions = {}): Promise<ExportResult> {
  const { contents, title, isRedacted, notes } = await prepareExport(documentId, options);
  const digits = String(contents.length).length;
  const files = await forEachPage(contents, options, async ({ page: { source }, markups }, index) => ({
    name: safeFileName(title, contents.length > 1 ? ` ${String(index + 1).padStart(digits, '0')}.jpg` : '.jpg'),
    mimeType: 'image/jpeg',
    bytes: await callEngine('writeJpeg', { source, markups }, { affinity: source.file, signal: options.signal }),
  }));
  return { files, notes: { ...notes, redaction: isRedacted ? 'blackedOut' : undefined } };
}
