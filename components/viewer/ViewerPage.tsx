import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { pageContentQuery } from '@/lib/features/library/pageContent';
import { handlesOf, selectedLines, type Selection } from '@/lib/features/viewer/selection';
import { inflate, unionOf } from '@/lib/model/geometry';
import { linesOf, textOf, type Word } from '@/lib/model/word';
import { MarkupLayer } from '../markup/MarkupLayer';
import type { PageView } from '../pages/columnLayout';
import { PagePicture } from '../pages/PagePicture';
import { placeOnPage } from '../pages/placeOnPage';
import { accents, radius, tint } from '../theme';
import { HANDLE_SIZE } from './textSelector';

/** Each line as unseen text over its picture, for screen readers. */
const SpokenText = memo(function SpokenText({ words, scale }: { words: Word[]; scale: number }) {
  return linesOf(words).map((line, i) => (
    <Text key={i} numberOfLines={1} style={[styles.unseen, placeOnPage(unionOf(line.map((word) => word.box)), scale)]}>
      {textOf(line)}
    </Text>
  ));
});

function SelectionMarks({ selection, scale }: { selection: Selection; scale: number }) {
  return (
    <>
      {selectedLines(selection).map((line, i) => (
        <View key={i} testID="selected-text" style={[styles.selected, placeOnPage(inflate(line, 1), scale)]} />
      ))}
      {selection.hasHandles &&
        handlesOf(selection).map(({ x, y }, i) => (
          <View
            key={i}
            testID="selection-handle"
            style={[styles.handle, { left: x * scale - HANDLE_SIZE / 2, top: y * scale }]}
          />
        ))}
    </>
  );
}

export function ViewerPage({
  view,
  number,
  selection,
}: {
  view: PageView;
  number: number;
  selection: Selection | null;
}) {
  const { t } = useTranslation();
  const { data: content } = useLiveQuery(pageContentQuery(view.page));
  if (!content) return null;
  return (
    <>
      <PagePicture view={view} />
      <MarkupLayer markups={content.markups} window={view.window} scale={view.scale} />
      <View role="group" aria-label={t('common.page', { number })} style={styles.layer}>
        <SpokenText words={content.words} scale={view.scale} />
        {selection?.page.id === view.page.id && <SelectionMarks selection={selection} scale={view.scale} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  unseen: { color: 'transparent', fontSize: 4 },
  selected: { backgroundColor: tint(accents.blue, 0.3), borderRadius: 2 },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radius.full,
    backgroundColor: accents.blue,
  },
});
