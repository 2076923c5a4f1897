import { i18n } from '@/lib/i18n';
import { purgeDocuments, updateDocument } from '../library/documents';
import { confirm } from '../notices/questions';
import { allArrived, cancelDraftArrivals } from './arrivals';
import { readDraft } from './draft';

/** Puts a draft in the library, once its last photo has become a page. */
export async function saveScan(documentId: string) {
  await allArrived();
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
