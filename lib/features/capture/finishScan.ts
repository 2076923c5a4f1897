import { i18n } from '@/lib/i18n';
import { Problem } from '@/lib/model/problem';
import { purgeDocuments, updateDocument } from '../library/documents';
import { readPages } from '../library/pages';
import { confirm } from '../notices/questions';
import { pictureQuery } from '../pictures/pictures';
import { queryClient } from '../storage/liveQueries';
import { allArrived, cancelDraftArrivals } from './arrivals';
import { readDraft } from './draft';

export const SAVE_STEPS = ['photos', 'cleaning', 'library'] as const;

interface SaveOptions {
  onStep?(step: (typeof SAVE_STEPS)[number]): void;
  /** Leaves the scan a draft. */
  signal?: AbortSignal;
}

/** Puts a draft in the library, once its last photo has become a page. Recognition goes on behind the viewer. */
export async function saveScan(documentId: string, { onStep, signal }: SaveOptions = {}) {
  onStep?.('photos');
  await allArrived();
  onStep?.('cleaning');
  const [first] = await readPages(documentId);
  if (!first) throw new Problem('capture.documentGone');
  // The viewer opens on this picture. One that cannot be made is no reason not to save: the viewer offers Retry.
  await queryClient.prefetchQuery(pictureQuery(first, 'screen'));
  if (signal?.aborted) throw new Problem('common.cancelled');
  onStep?.('library');
  await updateDocument(documentId, { isDraft: false });
}

/** Removes the draft for good, after asking. True if it is gone. */
export async function discardScan() {
  const agreed = await confirm({
    title: i18n.t('capture.discard.title'),
    message: i18n.t('capture.discard.message'),
    confirmLabel: i18n.t('capture.discard.confirm'),
    cancelLabel: i18n.t('capture.discard.keep'),
    destructive: true,
  });
  if (!agreed) return false;
  await cancelDraftArrivals();
  const draft = await readDraft();
  if (draft) await purgeDocuments([draft.id]);
  return true;
}
