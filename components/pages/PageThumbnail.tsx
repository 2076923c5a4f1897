import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { pageMarkupsQuery } from '@/lib/features/library/pageContent';
import { pictureQuery } from '@/lib/features/pictures/pictures';
import type { Size } from '@/lib/model/geometry';
import { sizeOf, type Page } from '@/lib/model/page';
import { MarkupLayer } from '../markup/MarkupLayer';
import { fixed } from '../theme';
import { usePalette } from '../usePalette';
import { PrivateImage } from './PagePicture';

/** A page with its markup, fitted into a box. */
export function PageThumbnail({ page, width, height }: { page: Page } & Size) {
  const palette = usePalette();
  const { data: uri } = useQuery(pictureQuery(page, 'thumbnail'));
  const { data: markups } = useLiveQuery(pageMarkupsQuery(page));
  const size = sizeOf(page);
  const scale = Math.min(width / size.width, height / size.height);
  const sheet = { width: size.width * scale, height: size.height * scale, boxShadow: `0 0 0 1px ${palette.border}` };
  return (
    <View style={[styles.box, { width, height }]} aria-hidden>
      <View style={[styles.sheet, sheet]}>
        {!!uri && markups && (
          <>
            <PrivateImage uri={uri} />
            <MarkupLayer markups={markups} window={{ x: 0, y: 0, ...size }} scale={scale} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  sheet: { backgroundColor: fixed.paper, borderRadius: 3, overflow: 'hidden' },
});
