import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { DocumentSummary } from '@/lib/features/library/libraryList';
import { attempt } from '@/lib/features/notices/notices';
import { hitQuery, type Match } from '@/lib/features/search/searchQuery';
import type { ViewerTarget } from '../viewer/Viewer';
import { deleteWithUndo } from './deleteWithUndo';
import { DocumentRow } from './DocumentRow';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  summary: DocumentSummary;
  /** Where the search found its words. */
  match?: Match;
  selected: boolean;
  onOpen(target: ViewerTarget): void;
}

export const LibraryRow = memo(function LibraryRow({ summary, match, selected, onOpen }: Props) {
  const { t } = useTranslation();
  const { data: hit } = useLiveQuery(hitQuery(match));
  const remove = () => void attempt(() => deleteWithUndo(summary.id));
  return (
    <SwipeToDelete onDelete={remove}>
      {(unlessSwiping) => (
        <DocumentRow
          summary={summary}
          snippet={hit?.snippet}
          selected={selected}
          onPress={unlessSwiping(() => onOpen({ id: summary.id, page: hit?.pageId, find: hit?.word }))}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={remove}
        />
      )}
    </SwipeToDelete>
  );
});
