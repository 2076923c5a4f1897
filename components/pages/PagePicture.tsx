import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { PixelRatio, StyleSheet, View, type ImageStyle } from 'react-native';
import { useSettled } from '@/hooks/useSettled';
import { detailQuery, pictureQuery, pictureWidth } from '@/lib/features/pictures/pictures';
import { sizeOf } from '@/lib/model/page';
import { PictureFailure } from './PictureFailure';
import type { PageView } from './columnLayout';
import { placeOnPage } from './placeOnPage';

const DETAIL_DELAY_MS = 150;
/** A picture may be stretched this much before a sharper one is worth making. */
const TOLERATED_STRETCH = 1.15;

/** Pages are private, so they stay out of the image library's disk cache. */
export const PrivateImage = ({ uri, style = StyleSheet.absoluteFill }: { uri: string; style?: ImageStyle }) => (
  <Image
    source={{ uri }}
    style={style}
    contentFit="fill"
    cachePolicy="memory"
    allowDownscaling={false}
    draggable={false}
    accessibilityLabel=""
  />
);

function Detail({ view: { page, scale, window } }: { view: PageView }) {
  const wanted = useSettled({ window, width: Math.round(window.width * scale * PixelRatio.get()) }, DETAIL_DELAY_MS);
  const { data } = useQuery({ ...detailQuery(page, wanted.window, wanted.width), placeholderData: keepPreviousData });
  return data?.revision === page.revision && <PrivateImage uri={data.uri} style={placeOnPage(data.region, scale)} />;
}

/** A page without its markup, sharp at any zoom. Draw it only once the markup is known: it shows what redactions hide. */
export function PagePicture({ view }: { view: PageView }) {
  const { page, scale } = view;
  const { data: uri, error, refetch } = useQuery(pictureQuery(page, 'screen'));
  const stretch = (sizeOf(page).width * scale * PixelRatio.get()) / pictureWidth(page, 'screen');

  if (error) return <PictureFailure error={error} onRetry={refetch} />;
  return (
    !!uri && (
      <View testID="page-picture" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
        <PrivateImage uri={uri} />
        {stretch > TOLERATED_STRETCH && <Detail view={view} />}
      </View>
    )
  );
}
