import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CropHandle } from '@/lib/model/capture/crop';
import type { Point } from '@/lib/model/geometry';
import { accents, fixed, radius, tint, TOUCH_TARGET } from '../theme';

const NAMES = {
  corner: ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'],
  edge: ['top', 'right', 'bottom', 'left'],
} as const;

const MOVES = [
  { name: 'left', key: 'ArrowLeft', x: -1, y: 0 },
  { name: 'right', key: 'ArrowRight', x: 1, y: 0 },
  { name: 'up', key: 'ArrowUp', x: 0, y: -1 },
  { name: 'down', key: 'ArrowDown', x: 0, y: 1 },
] as const;

/** In fractions of the photo. Shift and a screen reader take the long step. */
const STEP = { short: 0.004, long: 0.03 };

interface Props {
  handle: CropHandle;
  spot: Point<'photo'>;
  at: Point<'screen'>;
  onNudge(by: Point<'photo'>): void;
  onBlur(): void;
}

/** One handle of the crop, for the eye, the arrow keys and screen readers. The stage around it takes the dragging. */
export function CropGrip({ handle, spot, at, onNudge, onBlur }: Props) {
  const { t } = useTranslation();
  const [across, down] = [spot.x, spot.y].map((share) => Math.round(share * 100));
  const nudge = (move: (typeof MOVES)[number] | undefined, step: number) =>
    move && onNudge({ x: move.x * step, y: move.y * step });
  // react-native-web takes this prop, though React Native's types leave it out.
  const keys = {
    onKeyDown: ({ key, shiftKey }: { key: string; shiftKey: boolean }) =>
      nudge(
        MOVES.find((move) => move.key === key),
        shiftKey ? STEP.long : STEP.short,
      ),
  };
  return (
    <View
      {...keys}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t(`capture.crop.handles.${NAMES[handle.kind][handle.index]}`)}
      aria-valuenow={across}
      aria-valuetext={t('capture.crop.place', { across, down })}
      accessibilityActions={MOVES.map(({ name }) => ({ name, label: t(`capture.crop.move.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(
          MOVES.find(({ name }) => name === nativeEvent.actionName),
          STEP.long,
        )
      }
      onBlur={onBlur}
      style={[styles.target, { left: at.x - TOUCH_TARGET / 2, top: at.y - TOUCH_TARGET / 2 }]}
    >
      <View
        style={[
          styles.grip,
          handle.kind === 'corner' ? styles.corner : handle.index % 2 === 0 ? styles.lying : styles.standing,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    cursor: 'pointer',
  },
  grip: { borderRadius: radius.full, borderWidth: 2, borderColor: accents.blue, backgroundColor: fixed.paper },
  corner: { width: 26, height: 26, borderWidth: 3, backgroundColor: tint(fixed.paper, 0.55) },
  lying: { width: 30, height: 12 },
  standing: { width: 12, height: 30 },
});
