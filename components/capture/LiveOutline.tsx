import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { fitWithin } from '@/lib/model/capture/fit';
import type { Quad, Size } from '@/lib/model/geometry';
import { tint } from '../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** About the time between two frames on a slow phone. */
const GLIDE = { duration: 90, easing: Easing.linear };
const FADE = { duration: 150 };

export interface OutlineControl {
  show(outline: Quad<'photo'> | null, frame: Size): void;
}

/** The page's outline over the preview. It glides between the frames that were looked at, with no render by React. */
export function LiveOutline({ ref, stage, color }: { ref: Ref<OutlineControl>; stage: Size; color: string }) {
  const corners = useSharedValue([0, 0, 0, 0, 0, 0, 0, 0]);
  const visible = useSharedValue(false);

  useImperativeHandle(ref, () => {
    let last = '';
    return {
      show(outline, frame) {
        const { x, y, width, height } = fitWithin(stage, frame);
        const next = outline?.flatMap((corner) => [x + corner.x * width, y + corner.y * height]) ?? [];
        if (next.join() === last) return;
        if (outline) corners.set(last ? withTiming(next, GLIDE) : next);
        visible.set(!!outline);
        last = next.join();
      },
    };
  }, [stage, corners, visible]);

  const shape = useAnimatedProps(() => ({ d: `M${corners.get().join(' ')}Z` }));
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(visible.get() ? 1 : 0, FADE) }));
  return (
    <Animated.View testID="outline" aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, fade]}>
      <Svg {...stage}>
        <AnimatedPath
          animatedProps={shape}
          fill={tint(color, 0.18)}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
