import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Page } from '@/lib/model/page';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PageThumbnail } from '../pages/PageThumbnail';
import { Text } from '../Text';
import { radius, space } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';

const SHUTTER = 72;
const TRAY = 52;
const BADGE = 22;

interface Props {
  /** Those still on their way included. */
  count: number;
  lastPage?: Page;
  /** Absent while the camera is starting. */
  onShoot?(): unknown;
  onImport(): unknown;
  onDone(): unknown;
}

export function ShutterRow({ count, lastPage, onShoot, onImport, onDone }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton icon="image-multiple-outline" label={t('capture.importPhotos')} onPress={onImport} />
        {count > 0 && (
          <Touchable
            label={t('capture.tray', { count })}
            onPress={onDone}
            style={[styles.tray, { backgroundColor: palette.desk }]}
          >
            {lastPage && <PageThumbnail page={lastPage} width={TRAY - space.sm} height={TRAY - space.sm} />}
            <View style={[styles.badge, { backgroundColor: palette.primary }]}>
              <Text variant="caption" tone="onPrimary">
                {count}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      <Touchable
        label={t('capture.shutter')}
        disabled={!onShoot}
        onPress={() => onShoot?.()}
        style={[styles.shutter, { borderColor: palette.primary }]}
      >
        <View style={[styles.release, { backgroundColor: palette.primary }]} />
      </Touchable>
      <View style={[styles.side, { justifyContent: 'flex-end' }]}>
        <Button
          label={t('common.done')}
          look={count > 0 ? 'filled' : 'outlined'}
          disabled={count === 0}
          onPress={onDone}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shutter: { width: SHUTTER, height: SHUTTER, padding: space.xs, borderWidth: 3, borderRadius: radius.full },
  release: { flex: 1, borderRadius: radius.full },
  tray: { width: TRAY, height: TRAY, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: BADGE,
    minHeight: BADGE,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
