import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { documentQuery } from '@/lib/features/library/documents';
import { pagesQuery } from '@/lib/features/library/pages';
import { requirePro } from '@/lib/features/pro/limits';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ProBadge } from '../pro/ProBadge';
import { column, Screen } from '../Screen';
import { Text } from '../Text';
import { space } from '../theme';
import { MergePicker } from './MergePicker';
import { PageRow } from './PageRow';
import { SelectionTools } from './SelectionTools';
import { useSelection } from './useSelection';

export function PageTools({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const { data: document } = useLiveQuery(documentQuery(documentId));
  const { data: pages = [] } = useLiveQuery(pagesQuery(documentId));
  const { ids, toggle, clear } = useSelection();
  const [merging, setMerging] = useState(false);
  const header = { icon: 'file-multiple-outline', accent: 'violet', title: t('pageTools.title') } as const;

  if (!document || document.deletedAt !== null) {
    return (
      <Screen fill {...header}>
        {document !== undefined && <EmptyState icon="file-question-outline" title={t('pageTools.problems.gone')} />}
      </Screen>
    );
  }
  if (merging) return <MergePicker first={document} onClose={() => setMerging(false)} />;

  function startMerging() {
    requirePro();
    setMerging(true);
  }

  const footer =
    ids.length > 0 ? (
      <SelectionTools documentId={documentId} pages={pages} selected={ids} onDone={clear} />
    ) : (
      <Button
        look="outlined"
        icon="set-merge"
        label={t('pageTools.mergeWith')}
        badge={<ProBadge />}
        onPress={startMerging}
        style={{ flex: 1 }}
      />
    );

  return (
    <Screen fill {...header} subtitle={document.title} footer={footer}>
      <FlatList
        data={pages}
        extraData={ids}
        windowSize={5}
        contentContainerStyle={[column, { gap: space.sm, padding: space.lg }]}
        ListHeaderComponent={
          <Text variant="detail" tone="quiet">
            {t('pageTools.hint')}
          </Text>
        }
        renderItem={({ item: page, index }) => (
          <PageRow
            page={page}
            index={index}
            isLast={index === pages.length - 1}
            selected={ids.includes(page.id)}
            onToggle={() => toggle(page.id)}
          />
        )}
      />
    </Screen>
  );
}
