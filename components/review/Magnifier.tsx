import { StyleSheet, View } from 'react-native';
import type { Point, Quad, Rect, Size } from '@/lib/model/geometry';
import { fixed, radius, space } from '../theme';
import { CropPicture, type TurnedPhoto } from './CropPicture';

const LENS = { width: 120, height: 120 };
const ZOOM = 3;
const RIM = 3;

interface Props {
  photo: TurnedPhoto;
  crop: Quad<'photo'>;
  /** Where the photo lies on the stage. */
  place: Rect<'screen'>;
  stage: Size;
  /** Null while no handle is held. The lens stays mounted, so that its picture is ready at the first touch. */
  spot: Point<'photo'> | null;
}

/** Shows what lies under the finger, in the top corner away from it. */
export function Magnifier({ photo, crop, place, stage, spot }: Props) {
  const { x, y } = spot ?? { x: 0, y: 0 };
  const [width, height] = [place.width * ZOOM, place.height * ZOOM];
  const enlarged = { x: LENS.width / 2 - x * width, y: LENS.height / 2 - y * height, width, height };
  const left = x > 0.5 ? space.sm : stage.width - LENS.width - 2 * RIM - space.sm;
  return (
    <View testID="magnifier" style={[styles.rim, { left, opacity: spot ? 1 : 0 }]}>
      <View style={styles.lens}>
        <CropPicture photo={photo} crop={crop} place={enlarged} window={LENS} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {
    position: 'absolute',
    top: space.sm,
    padding: RIM,
    borderRadius: radius.full,
    backgroundColor: fixed.paper,
    boxShadow: `0 2px 8px ${fixed.scrim}`,
    pointerEvents: 'none',
  },
  lens: { ...LENS, borderRadius: radius.full, overflow: 'hidden', backgroundColor: fixed.black },
});
