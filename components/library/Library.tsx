import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { libraryQuery } from '@/lib/features/library/libraryList';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { usePalette } from '../usePalette';
import { Viewer, type ViewerTarget } from '../viewer/Viewer';
import { LibraryList } from './LibraryList';

/** The smallest tablets, held upright. A phone on its side is as wide, but too low. */
const TWO_PANES = { width: 720, height: 560 };

const openAlone = (target: ViewerTarget) => router.push({ pathname: '/document/[id]', params: { ...target } });

/** The list alone on a phone; beside the chosen document on a tablet or desktop. */
export function Library() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const { data: all = [] } = useLiveQuery(libraryQuery);
  const [chosen, setChosen] = useState<ViewerTarget | null>(null);
  const wide = width >= TWO_PANES.width && height >= TWO_PANES.height;
  const twoPanes = wide && all.length > 0;
  const open = twoPanes && all.some(({ id }) => id === chosen?.id) ? chosen : null;

  return (
    <View style={styles.panes}>
      <View style={twoPanes ? [styles.side, { borderColor: palette.border }] : styles.main}>
        <LibraryList openId={open?.id} onOpen={wide ? setChosen : openAlone} />
      </View>
      {twoPanes && (
        <View style={[styles.main, !open && { backgroundColor: palette.card }]}>
          {open ? (
            <Viewer
              target={open}
              leading="none"
              onDeleted={() => setChosen(null)}
              actions={(page) => (
                <IconButton
                  icon="arrow-expand"
                  label={t('library.fullScreen')}
                  onPress={() => openAlone({ id: open.id, page: page.id })}
                />
              )}
            />
          ) : (
            <EmptyState icon="file-document-outline" title={t('library.choose')} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: '34%', minWidth: 320, maxWidth: 420, borderRightWidth: 1 },
  main: { flex: 1 },
});
