import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { filterPages } from '@/lib/features/capture/adjustPage';
import { isPhotoPage, type Filter, type Page } from '@/lib/model/page';
import { Button } from '../Button';
import { space } from '../theme';
import { usePalette } from '../usePalette';

/** Offered over the page while another page has another filter. It floats, so the page does not jump when it shows. */
export function ApplyToAll({ filter, pages }: { filter: Filter; pages: Page[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (pages.filter(isPhotoPage).every(({ source }) => source.filter === filter)) return null;
  return (
    <View style={styles.row}>
      <Button
        look="outlined"
        icon="content-duplicate"
        label={t('capture.review.applyToAll', { filter: t(`common.filter.${filter}`) })}
        onPress={() => filterPages(pages, filter)}
        style={{ backgroundColor: palette.page }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
