import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { movePage } from '@/lib/features/pageTools/pageTools';
import type { Page } from '@/lib/model/page';
import { IconButton } from '../IconButton';
import { PageThumbnail } from '../pages/PageThumbnail';
import { Row } from '../Row';
import { radius } from '../theme';
import { usePalette } from '../usePalette';

interface Props {
  page: Page;
  index: number;
  isLast: boolean;
  selected: boolean;
  onToggle(): void;
}

export function PageRow({ page, index, isLast, selected, onToggle }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const number = index + 1;
  const surface = {
    backgroundColor: selected ? palette.selected : palette.card,
    borderColor: selected ? palette.link : palette.border,
  };
  return (
    <View style={[styles.card, surface]}>
      <View style={{ flex: 1 }}>
        <Row
          role="checkbox"
          checked={selected}
          label={t('common.page', { number })}
          leading={<PageThumbnail page={page} width={72} height={92} />}
          onPress={onToggle}
        />
      </View>
      <View style={[styles.arrows, { borderColor: palette.border }]}>
        <IconButton
          icon="arrow-up"
          label={t('pageTools.moveUp', { number })}
          disabled={index === 0}
          onPress={() => movePage(page.documentId, page.id, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('pageTools.moveDown', { number })}
          disabled={isLast}
          onPress={() => movePage(page.documentId, page.id, index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radius.md, borderWidth: 1 },
  arrows: { justifyContent: 'space-evenly', borderLeftWidth: 1 },
});
