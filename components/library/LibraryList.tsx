import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { scanSample } from '@/lib/features/capture/scanPhotos';
import { messageOf } from '@/lib/i18n/messageOf';
import { BackupBanner } from '../backup/BackupBanner';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ResumeScanBanner } from '../capture/ResumeScanBanner';
import { SystemSearchBanner } from '../desktop/SystemSearchBanner';
import { EmptyState } from '../EmptyState';
import { TrialBanner } from '../pro/TrialBanner';
import { column, Screen } from '../Screen';
import { SearchHint } from '../search/SearchHint';
import { space } from '../theme';
import type { ViewerTarget } from '../viewer/Viewer';
import { ImportSheet, reviewScan } from './ImportSheet';
import { LibraryRow } from './LibraryRow';
import { SearchBar } from './SearchBar';
import { SortButton } from './SortButton';
import { useShownDocuments } from './useShownDocuments';

export function LibraryList({ openId, onOpen }: { openId?: string; onOpen(target: ViewerTarget): void }) {
  const { t } = useTranslation();
  const [searched, setSearched] = useState('');
  const [importing, setImporting] = useState(false);
  const { rows, total, searching, error } = useShownDocuments(searched);

  const scanButton = (flex?: number) => (
    <Button
      icon="camera-outline"
      label={t('library.scan')}
      onPress={() => router.push('/scan')}
      style={[styles.large, { flex }]}
    />
  );
  const importButton = (flex?: number) => (
    <Button
      look="outlined"
      icon="tray-arrow-down"
      label={t('library.import')}
      onPress={() => setImporting(true)}
      style={{ flex }}
    />
  );

  const nothing =
    total > 0 ? (
      <EmptyState icon="file-search-outline" title={t('library.noResults')} detail={t('library.noResultsDetail')} />
    ) : (
      <EmptyState icon="scan-helper" title={t('library.empty')} detail={t('library.emptyDetail')}>
        {scanButton()}
        {importButton()}
        <Button look="plain" label={t('library.sample')} onPress={() => scanSample().then(reviewScan)} />
      </EmptyState>
    );

  return (
    <Screen
      fill
      leading="menu"
      icon="file-document-multiple-outline"
      title={t('common.nav.library')}
      subtitle={total > 0 ? t('common.documents', { count: total }) : undefined}
      footer={
        total > 0 && (
          <>
            {importButton(1)}
            {scanButton(1)}
          </>
        )
      }
    >
      {total > 0 && (
        <View style={[column, styles.tools]}>
          <SearchBar text={searched} onChange={setSearched} />
          <SortButton />
        </View>
      )}
      <FlatList
        data={rows}
        extraData={openId}
        keyExtractor={({ summary }) => summary.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={5}
        contentContainerStyle={[column, styles.list]}
        ListHeaderComponentStyle={styles.banners}
        ListHeaderComponent={
          <>
            {error && <Banner kind="error" message={messageOf(error)} />}
            {searching ? <SearchHint /> : <ResumeScanBanner />}
            <SystemSearchBanner />
            <TrialBanner />
            {!searching && <BackupBanner />}
          </>
        }
        ListEmptyComponent={rows && nothing}
        renderItem={({ item }) => <LibraryRow {...item} selected={item.summary.id === openId} onOpen={onOpen} />}
      />
      {importing && <ImportSheet onOpen={(id) => onOpen({ id })} onClose={() => setImporting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 52 },
  tools: { flexDirection: 'row', gap: space.xs, paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  banners: { gap: space.sm, paddingTop: space.xs },
});
