import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import { MOST_PDF_MEGABYTES } from '@/lib/platform/documentPicker/limit';
import { files } from '@/lib/platform/files';
import { callEngine } from '../engine/callEngine';
import { insertDocument } from '../library/documents';
import { appendPages } from '../library/pages';
import { write } from '../storage/database';
import { storeSource } from '../storage/storedFiles';

export function checkPdfSize(byteCount: number) {
  const megabytes = MOST_PDF_MEGABYTES;
  if (byteCount === 0) throw new Problem('pdf.empty');
  if (byteCount > megabytes * 2 ** 20) throw new Problem('pdf.tooLarge', { megabytes });
}

const titleFrom = (fileName: string) =>
  fileName
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/\.pdf ?$/i, '')
    .trim();

/** Makes a document of a PDF and returns its id. A file that is refused leaves nothing behind. */
export async function importPdf(bytes: Bytes, fileName: string) {
  checkPdfSize(bytes.length);
  const file = await storeSource(bytes, 'pdf');
  try {
    const sources = await callEngine('inspectPdf', { file }, { affinity: file, pinned: true });
    const title = titleFrom(fileName);
    return await write(async (db) => {
      const { id } = await insertDocument(db, title ? { title, titleIsOwn: true } : {});
      await appendPages(db, id, sources);
      return id;
    });
  } catch (error) {
    await files.remove(file);
    throw error;
  }
}
