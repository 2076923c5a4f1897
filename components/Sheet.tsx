import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { space } from './theme';
import { usePalette } from './usePalette';

const SHEET_WIDTH = 560;
const SLIDE = { duration: 180 };

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
  />
);

function Surface({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.surface, { backgroundColor: usePalette().page }]} />;
}

const Heading = createContext({ title: '', onClose() {} });

function Handle() {
  const { t } = useTranslation();
  const { title, onClose } = useContext(Heading);
  return (
    <View style={styles.handle}>
      <Text variant="heading" role="heading" numberOfLines={1} style={{ flex: 1 }}>
        {title}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

/** A panel that rises from the bottom. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: { title: string; onClose(): void; children: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Heading value={{ title, onClose }}>
        <BottomSheet
          enablePanDownToClose
          enableContentPanningGesture={false}
          onClose={onClose}
          topInset={top + space.xl}
          animationConfigs={SLIDE}
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={Backdrop}
          backgroundComponent={Surface}
          handleComponent={Handle}
          style={{ marginHorizontal: Math.max(0, (width - SHEET_WIDTH) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Heading>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: { borderTopLeftRadius: space.lg, borderTopRightRadius: space.lg },
  handle: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.sm },
  content: { paddingHorizontal: space.lg, gap: space.lg },
});
