import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { groupsOf, SEGMENTS, type Segment } from '@/lib/features/filing/groups';
import { libraryQuery } from '@/lib/features/library/libraryList';
import { useIsPro } from '@/lib/features/pro/limits';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { EmptyState } from '../EmptyState';
import { DocumentRow } from '../library/DocumentRow';
import { ProPreview } from '../pro/ProPreview';
import { column, Screen } from '../Screen';
import { Text } from '../Text';
import { space } from '../theme';

const ICON = 'folder-star-outline';

export function SmartLibrary() {
  const { t } = useTranslation();
  const pro = useIsPro();
  const [segment, setSegment] = useState<Segment>('vendor');
  const { data: all } = useLiveQuery(libraryQuery);
  const groups = useMemo(() => groupsOf(all ?? [], segment), [all, segment]);
  const choices = SEGMENTS.map((value) => ({ value, label: t(`filing.segments.${value}`) }));
  const exportButton = (
    <Button
      look="outlined"
      icon="file-delimited-outline"
      label={t('filing.csv.title')}
      onPress={() => router.push('/receipts')}
      style={{ flex: 1 }}
    />
  );

  return (
    <Screen
      fill
      leading="menu"
      icon={ICON}
      accent="violet"
      title={t('common.nav.smartLibrary')}
      footer={pro && exportButton}
    >
      <View style={[column, { padding: space.lg, paddingBottom: space.xs }]}>
        <Choices label={t('filing.groupBy')} choices={choices} value={segment} onChange={setSegment} />
      </View>
      {pro ? (
        <SectionList
          sections={groups}
          windowSize={5}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[column, { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: 0 }]}
          renderSectionHeader={({ section: { title } }) => (
            <Text variant="section" tone="quiet" role="heading" style={{ paddingTop: space.md }}>
              {title || t(segment === 'review' ? 'filing.segments.review' : 'filing.noVendor')}
            </Text>
          )}
          renderItem={({ item }) => (
            <DocumentRow
              summary={item}
              onPress={() => router.push(`/document/${item.id}${segment === 'review' ? '/details' : ''}`)}
            />
          )}
          ListEmptyComponent={
            all && (
              <EmptyState
                icon={ICON}
                accent="violet"
                title={t(segment === 'review' ? 'filing.nothingToReview' : 'library.empty')}
              />
            )
          }
        />
      ) : (
        <ProPreview icon={ICON} title={t(`filing.segments.${segment}`)} detail={t(`filing.previews.${segment}`)} />
      )}
    </Screen>
  );
}
