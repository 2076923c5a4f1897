import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { libraryQuery } from '@/lib/features/library/libraryList';
import { mergeDocuments } from '@/lib/features/pageTools/pageTools';
import type { Document } from '@/lib/model/document';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Cover } from '../library/DocumentRow';
import { Row } from '../Row';
import { column, Screen } from '../Screen';
import { Text } from '../Text';
import { space } from '../theme';
import { announceDocument } from './announceDocument';
import { useSelection } from './useSelection';

/** Picks the documents that follow `first` in a new one. */
export function MergePicker({ first, onClose }: { first: Document; onClose(): void }) {
  const { t } = useTranslation();
  const others = useLiveQuery(libraryQuery).data?.filter(({ id }) => id !== first.id);
  const { ids, toggle } = useSelection();
  const merge = () =>
    mergeDocuments([first.id, ...ids])
      .then(announceDocument)
      .then(onClose);
  return (
    <Screen
      fill
      icon="set-merge"
      accent="violet"
      title={t('pageTools.merge')}
      subtitle={first.title}
      onBack={onClose}
      footer={<Button label={t('pageTools.merge')} disabled={ids.length === 0} onPress={merge} style={{ flex: 1 }} />}
    >
      <FlatList
        data={others}
        extraData={ids}
        windowSize={5}
        contentContainerStyle={[column, { flexGrow: 1 }]}
        ListHeaderComponent={
          <Text variant="detail" tone="quiet" style={{ padding: space.lg }}>
            {t('pageTools.mergeHint')}
          </Text>
        }
        ListEmptyComponent={others && <EmptyState icon="file-outline" title={t('pageTools.nothingToMerge')} />}
        renderItem={({ item: { id, title, pageCount } }) => (
          <Row
            role="checkbox"
            checked={ids.includes(id)}
            leading={<Cover documentId={id} />}
            label={title}
            detail={t('common.pages', { count: pageCount })}
            value={ids.includes(id) ? String(ids.indexOf(id) + 2) : undefined}
            onPress={() => toggle(id)}
          />
        )}
      />
    </Screen>
  );
}
