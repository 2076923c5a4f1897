import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { firstPageQuery, type DocumentSummary } from '@/lib/features/library/libraryList';
import { formatDay } from '@/lib/i18n/dates';
import { CategoryChip } from '../CategoryChip';
import { Icon } from '../Icon';
import { PageThumbnail } from '../pages/PageThumbnail';
import { Text } from '../Text';
import { accents, fonts, radius, space, tint } from '../theme';
import { Touchable, type TouchableProps } from '../Touchable';
import { usePalette } from '../usePalette';

const THUMBNAIL = { width: 48, height: 62 };

export interface Snippet {
  before: string;
  match: string;
  after: string;
}

interface Props extends Omit<TouchableProps, 'label'> {
  summary: DocumentSummary;
  snippet?: Snippet;
  selected?: boolean;
}

export const Cover = memo(function Cover({ documentId }: { documentId: string }) {
  const { data: page } = useLiveQuery(firstPageQuery(documentId));
  return <View style={THUMBNAIL}>{page && <PageThumbnail page={page} {...THUMBNAIL} />}</View>;
});

export function DocumentRow({ summary, snippet, selected, ...touchable }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, title, category, createdAt, pageCount, passwordProtected } = summary;
  const facts = [formatDay(createdAt), t('common.pages', { count: pageCount })];
  const spoken = [
    title,
    ...facts,
    t(`common.category.${category}`),
    snippet && snippet.before + snippet.match + snippet.after,
  ];
  const surface = {
    backgroundColor: selected ? palette.selected : palette.card,
    borderColor: selected ? palette.link : palette.border,
  };
  return (
    <Touchable {...touchable} label={spoken.filter(Boolean).join(', ')} style={[styles.row, surface]}>
      <Cover documentId={id} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.facts}>
          <Text variant="detail" tone="quiet">
            {facts.join(' · ')}
          </Text>
          <CategoryChip category={category} />
          {summary.needsReview && <Icon name="alert-outline" size={16} color={accents.amber} />}
          {passwordProtected && <Icon name="lock-outline" size={16} color={palette.quiet} />}
        </View>
        {snippet && (
          <Text variant="detail" tone="quiet" numberOfLines={2}>
            {snippet.before}
            <Text variant="detail" style={styles.match}>
              {snippet.match}
            </Text>
            {snippet.after}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flex: 1, gap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  match: { fontFamily: fonts.semibold, backgroundColor: tint(accents.amber, 0.3) },
});
