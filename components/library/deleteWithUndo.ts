import { moveToRecentlyDeleted, restoreDocument } from '@/lib/features/library/documents';
import { notify } from '@/lib/features/notices/notices';
import { i18n } from '@/lib/i18n';

export async function deleteWithUndo(id: string) {
  await moveToRecentlyDeleted(id);
  const action = { label: i18n.t('common.undo'), run: () => restoreDocument(id) };
  notify({ kind: 'info', message: i18n.t('library.movedToDeleted'), action });
}
