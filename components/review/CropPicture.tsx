import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { placedAt } from '@/lib/model/capture/fit';
import { turnedSize, WHOLE_PHOTO } from '@/lib/model/frame';
import type { Quad, Rect, Size, Turn } from '@/lib/model/geometry';
import { PrivateImage } from '../pages/PagePicture';
import { accents, fixed } from '../theme';

/** The whole photo, turned as its page is. Every quad is in fractions of the turned photo. */
export interface TurnedPhoto {
  uri: string;
  turn: Turn;
  /** After the turn. */
  shape: Size;
  /** The page's redactions, which hide their content here too. */
  blackouts: Quad<'photo'>[];
}

interface Props {
  photo: TurnedPhoto;
  crop: Quad<'photo'>;
  /** Where the photo lies within `window`. It may reach far beyond it, as under the magnifier. */
  place: Rect<'screen'>;
  window: Size;
}

/** The photo with the crop drawn on it, and dimmed outside that. */
export function CropPicture({ photo, crop, place, window }: Props) {
  const pathOf = (quad: Quad<'photo'>) =>
    `M${quad.map(({ x, y }) => `${place.x + x * place.width} ${place.y + y * place.height}`).join(' ')}Z`;
  const { width, height } = turnedSize(place, photo.turn);
  const unturned = { x: place.x + (place.width - width) / 2, y: place.y + (place.height - height) / 2, width, height };
  return (
    <View aria-hidden style={[placedAt({ x: 0, y: 0, ...window }), { pointerEvents: 'none' }]}>
      <View style={[placedAt(unturned), { transform: [{ rotate: `${photo.turn * 90}deg` }] }]}>
        <PrivateImage uri={photo.uri} />
      </View>
      <Svg {...window} style={{ position: 'absolute' }}>
        {photo.blackouts.map((quad, i) => (
          <Path key={i} testID="blackout" d={pathOf(quad)} fill={fixed.black} />
        ))}
        <Path d={pathOf(WHOLE_PHOTO) + pathOf(crop)} fillRule="evenodd" fill={fixed.black} fillOpacity={0.4} />
        <Path d={pathOf(crop)} fill="none" stroke={accents.blue} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}
