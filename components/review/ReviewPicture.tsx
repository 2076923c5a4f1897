import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { pageContentQuery } from '@/lib/features/library/pageContent';
import { pictureQuery } from '@/lib/features/pictures/pictures';
import { fitWithin, placedAt } from '@/lib/model/capture/fit';
import type { Size } from '@/lib/model/geometry';
import { sizeOf, type Page } from '@/lib/model/page';
import type { PageContent } from '@/lib/model/pageContent';
import { StageNote } from '../capture/StageNote';
import { MarkupLayer } from '../markup/MarkupLayer';
import { PrivateImage } from '../pages/PagePicture';
import { fixed, space } from '../theme';
import { PictureFailure } from '../pages/PictureFailure';

export const PAGE_MARGIN = space.lg;

interface Props {
  page: Page;
  stage: Size;
  /** Drawn over the page, given the page as its picture shows it now. */
  children?(shown: Page): ReactNode;
}

/** The cleaned page with its markup. After a change the last picture stays, with its own markup, until the next is made. */
export function ReviewPicture({ page, stage, children }: Props) {
  const { t } = useTranslation();
  const { data: uri, error, refetch } = useQuery(pictureQuery(page, 'screen'));
  const { data: content } = useLiveQuery(pageContentQuery(page));
  const [shown, setShown] = useState<{ uri: string; content: PageContent } | null>(null);
  if (uri && content && (uri !== shown?.uri || content !== shown.content)) setShown({ uri, content });

  if (error) return <PictureFailure error={error} onRetry={refetch} />;
  const size = sizeOf(shown?.content.page ?? page);
  const place = fitWithin(stage, size, PAGE_MARGIN);
  return (
    <>
      <View testID="review-page" style={[styles.sheet, placedAt(place)]}>
        {shown && (
          <>
            <PrivateImage uri={shown.uri} />
            <MarkupLayer
              markups={shown.content.markups}
              window={{ x: 0, y: 0, ...size }}
              scale={place.width / size.width}
            />
            {children?.(shown.content.page)}
          </>
        )}
      </View>
      {!uri && <StageNote text={t('capture.review.cleaning')} />}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: fixed.paper, overflow: 'hidden', pointerEvents: 'none', boxShadow: '0 1px 4px #0000002E' },
});
