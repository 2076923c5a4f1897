import type { IncomingFile } from '@/lib/platform/incoming/types';
import { scanPhotos } from '../capture/scanPhotos';
import { whenUnlocked } from '../lock/lock';
import { importPdfs } from '../pdf/importPdfs';

/** Each PDF becomes a document; the other files are taken for photos and become one scan. */
export async function importIncoming(files: IncomingFile[]) {
  await whenUnlocked();
  const documentIds = await importPdfs(files.filter(({ isPdf }) => isPdf));
  return { documentIds, draftId: await scanPhotos(files.filter(({ isPdf }) => !isPdf)) };
}
