import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '@/lib/features/signatures/signatures';
import { createNib } from '@/lib/model/markup/nib';
import { strokeOutline } from '@/lib/model/markup/paths';
import type { InkPoint } from '@/lib/model/markup/types';
import { pointerGesture, type Pointer } from '../pages/pointerGesture';
import { Text } from '../Text';
import { fixed, palettes, radius, space } from '../theme';
import { usePalette } from '../usePalette';

const HEIGHT = 240;

const Stroke = memo(function Stroke({ points, width, color }: { points: InkPoint[]; width: number; color: string }) {
  return <Path d={strokeOutline(points, width).path} fill={color} />;
});

function padGesture(onProgress: (points: InkPoint[] | null) => void, onStroke: (points: InkPoint[]) => void) {
  let nib: ReturnType<typeof createNib> | null = null;
  let hasStylus = false;
  function move({ at: { x, y }, pressure }: Pointer) {
    nib?.add({ x, y }, pressure);
    onProgress(nib && [...nib.points]);
  }
  function cancel() {
    nib = null;
    onProgress(null);
  }
  return pointerGesture({
    press(first) {
      hasStylus ||= first.device === 'stylus';
      nib = hasStylus && first.device === 'finger' ? null : createNib(1);
      move(first);
    },
    move,
    release() {
      if (nib) onStroke(nib.points);
      cancel();
    },
    cancel,
  });
}

/** `onStroke` must keep its identity between renders. */
export function DrawPad({ drawing, onStroke }: { drawing: Drawing; onStroke(points: InkPoint[]): void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [live, setLive] = useState<InkPoint[] | null>(null);
  const gesture = useMemo(() => padGesture(setLive, onStroke), [onStroke]);
  const height = Math.min(HEIGHT, useWindowDimensions().height * 0.42);
  const { strokes, width, color } = drawing;
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="img"
        aria-label={t('signatures.pad')}
        collapsable={false}
        style={[styles.pad, { height, borderColor: palette.border }]}
      >
        <View style={styles.line}>
          <Text variant="caption" style={{ color: palettes.light.quiet }}>
            {t('signatures.padHint')}
          </Text>
        </View>
        <View style={styles.ink}>
          <Svg width="100%" height="100%">
            {(live ? [...strokes, live] : strokes).map((points, i) => (
              <Stroke key={i} points={points} width={width} color={color} />
            ))}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { backgroundColor: fixed.paper, borderWidth: 1.5, borderRadius: radius.md, overflow: 'hidden' },
  line: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    top: '74%',
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: palettes.dark.quiet,
    pointerEvents: 'none',
  },
  ink: { flex: 1, pointerEvents: 'none' },
});
