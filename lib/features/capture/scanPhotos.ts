import sample from '@/assets/sample.jpg';
import type { CaptureMode } from '@/lib/model/page';
import type { Destination } from '@/lib/model/photoRequest';
import { photoPicker } from '@/lib/platform/photoPicker';
import type { PhotoFile } from '@/lib/platform/photoPicker/types';
import { reportRefusals } from '../notices/refusals';
import { requirePro } from '../pro/limits';
import { addPhoto } from './arrivals';

export interface ScanOptions extends Destination {
  mode?: CaptureMode;
}

/** Book and Business Card are Pro. */
export function requireMode(mode: CaptureMode) {
  if (mode !== 'document') requirePro();
}

/**
 * Adds photos in the order given, and resolves to the document's id as soon as one has become a page, or to null if
 * none does. The rest follow behind the screen. The user is told of each that is refused.
 */
export async function scanPhotos(photos: PhotoFile[], { mode = 'document', ...destination }: ScanOptions = {}) {
  requireMode(mode);
  const arrivals = photos.map((photo) => addPhoto(photo, { mode, ...destination }));
  const reported = Promise.allSettled(arrivals).then((outcomes) => reportRefusals(photos, outcomes));
  for (const arrival of arrivals) {
    const page = await arrival.catch(() => null);
    if (page) return page.documentId;
  }
  await reported;
  return null;
}

export const scanPickedPhotos = async (options: ScanOptions = {}) =>
  scanPhotos(await photoPicker.pick({ several: !options.replacing }), options);

export const scanSample = () => scanPhotos([{ name: 'sample.jpg', read: () => photoPicker.bundled(sample) }]);
