import { callEngine } from '../engine/callEngine';
import { safeFileName } from '../export/fileName';
import { prepareExport } from '../export/prepareExport';
import type { ExportOptions, ExportResult } from '../export/types';
import { requirePro } from '../pro/limits';

const MIME_TYPES = {
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export async function exportTables(
  format: keyof typeof MIME_TYPES,
  documentId: string,
  options: ExportOptions = {},
): Promise<ExportResult> {
  requirePro();
  const { contents, title, notes } = await prepareExport(documentId, options);
  options.onProgress?.('writing', 0);
  const bytes = await callEngine(
    'writeTables',
    { pages: contents.map(({ words }) => words), format },
    { signal: options.signal },
  );
  return { files: [{ name: safeFileName(title, `.${format}`), mimeType: MIME_TYPES[format], bytes }], notes };
}
