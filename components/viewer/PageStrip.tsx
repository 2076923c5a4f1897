import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Page } from '@/lib/model/page';
import { PageThumbnail } from '../pages/PageThumbnail';
import { Text } from '../Text';
import { radius, space } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';

const ITEM_WIDTH = 52;

export function PageStrip({
  pages,
  current,
  onChoose,
}: {
  pages: Page[];
  current: number;
  onChoose(page: Page): void;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const list = useRef<FlatList<Page>>(null);
  useEffect(() => list.current?.scrollToIndex({ index: current, viewPosition: 0.5, animated: false }), [current]);

  return (
    <FlatList
      ref={list}
      horizontal
      data={pages}
      extraData={current}
      keyExtractor={(page) => page.id}
      getItemLayout={(_, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      initialNumToRender={8}
      windowSize={2}
      style={[styles.strip, { borderColor: palette.border }]}
      contentContainerStyle={styles.content}
      renderItem={({ item: page, index }) => (
        <Touchable
          label={t('common.pageOf', { number: index + 1, total: pages.length })}
          onPress={() => onChoose(page)}
          style={[styles.item, index === current && { backgroundColor: palette.selected, borderColor: palette.link }]}
        >
          <PageThumbnail page={page} width={38} height={44} />
          <Text variant="caption" tone={index === current ? 'link' : 'quiet'}>
            {index + 1}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.xs },
  item: {
    width: ITEM_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
