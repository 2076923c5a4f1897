import sample from '@/assets/sample.jpg';
import { i18n } from '@/lib/i18n';
import { messageOf } from '@/lib/i18n/messageOf';
import type { CaptureMode } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import { photoPicker } from '@/lib/platform/photoPicker';
import type { PhotoFile } from '@/lib/platform/photoPicker/types';
import { notify } from '../notices/notices';
import { addPhoto } from './arrivals';
import type { Destination } from './storePage';

export interface ScanOptions extends Destination {
  mode?: CaptureMode;
}

const MOST_NAMES_SHOWN = 3;

function reportRefusals(photos: PhotoFile[], outcomes: PromiseSettledResult<unknown>[]) {
  const namesByCause = new Map<string, string[]>();
  outcomes.forEach((outcome, i) => {
    if (outcome.status === 'fulfilled') return;
    if (outcome.reason instanceof Problem && outcome.reason.code === 'common.cancelled') return;
    const cause = messageOf(outcome.reason);
    namesByCause.set(cause, [...(namesByCause.get(cause) ?? []), photos[i].name]);
  });
  const lines = [...namesByCause].map(([cause, all]) => {
    const names = all.slice(0, MOST_NAMES_SHOWN).join(', ') + (all.length > MOST_NAMES_SHOWN ? ', …' : '');
    return i18n.t('capture.refused', { count: all.length, names, cause });
  });
  if (lines.length > 0) notify({ kind: 'error', message: lines.join('\n') });
}

/**
 * Adds photos in the order given, and resolves to the document's id as soon as one has become a page, or to null if
 * none does. The rest follow behind the screen. The user is told of each that is refused.
 */
export async function scanPhotos(photos: PhotoFile[], { mode = 'document', ...destination }: ScanOptions = {}) {
  const arrivals = photos.map((photo) => addPhoto(photo, mode, destination));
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
