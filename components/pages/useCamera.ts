import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, type Point, type Size } from '@/lib/model/geometry';
import { OVERSCAN, type Camera } from './columnLayout';

export const ZOOM = { least: 0.5, most: 8 };
const GLIDE = { duration: 180 };

/** Where the column's edge may lie. One that is shorter than the viewport is centred across, and starts at the top. */
function range(content: number, viewport: number, slackBefore: number): [number, number] {
  'worklet';
  const slack = viewport - content;
  return slack > 0 ? [slack * slackBefore, slack * slackBefore] : [slack, 0];
}

/**
 * Pan and zoom. The live camera moves on the UI thread; `drawn` is the one that React last drew for, and follows
 * when the live one has strayed or a pinch ends.
 */
export function useCamera(viewport: Size, columnHeight: number, start: Camera, fingersToPan: 1 | 2) {
  const x = useSharedValue(start.x);
  const y = useSharedValue(start.y);
  const zoom = useSharedValue(start.zoom);
  const pinching = useSharedValue(false);
  const heading = useSharedValue<Camera | null>(null);
  const held = useSharedValue(false);
  const focusOrigin = useSharedValue({ x: 0, y: 0 });
  const requested = useSharedValue(start);
  const [drawn, setDrawn] = useState(start);
  const { width, height } = viewport;

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get(), pinching: pinching.get() || heading.get() !== null }),
    ({ pinching: inPinch, ...live }) => {
      const last = requested.get();
      const ratio = live.zoom / last.zoom;
      const strayed =
        Math.abs(live.x - last.x) > (width * OVERSCAN) / 2 || Math.abs(live.y - last.y) > (height * OVERSCAN) / 2;
      if (inPinch ? ratio > 0.75 : ratio === 1 && !strayed) return;
      requested.set(live);
      scheduleOnRN(setDrawn, live);
    },
  );

  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  const controls = useMemo(() => {
    function ranges(level: number) {
      'worklet';
      return { x: range(width * level, width, 0.5), y: range(columnHeight * level, height, 0) };
    }
    function stop() {
      'worklet';
      if (heading.get()) return;
      cancelAnimation(x);
      cancelAnimation(y);
    }
    function confined(to: Camera): Camera {
      'worklet';
      const allowed = ranges(to.zoom);
      return { x: clamp(to.x, allowed.x[0], allowed.x[1]), y: clamp(to.y, allowed.y[0], allowed.y[1]), zoom: to.zoom };
    }
    function moveTo(wanted: Camera) {
      'worklet';
      const to = confined(wanted);
      heading.set(null);
      zoom.set(to.zoom);
      x.set(to.x);
      y.set(to.y);
    }
    function glideTo(wanted: Camera) {
      const to = confined(wanted);
      heading.set(to);
      x.set(withTiming(to.x, GLIDE));
      y.set(withTiming(to.y, GLIDE, (arrived) => arrived && heading.set(null)));
      zoom.set(withTiming(to.zoom, GLIDE));
    }
    function panBy(dx: number, dy: number) {
      'worklet';
      moveTo({ x: x.get() + dx, y: y.get() + dy, zoom: zoom.get() });
    }
    function zoomBy(factor: number, about: Point<'screen'>) {
      'worklet';
      const level = clamp(zoom.get() * factor, ZOOM.least, ZOOM.most);
      const ratio = level / zoom.get();
      moveTo({ x: about.x - (about.x - x.get()) * ratio, y: about.y - (about.y - y.get()) * ratio, zoom: level });
    }

    const pan = Gesture.Pan()
      .minPointers(fingersToPan)
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(process.env.EXPO_OS === 'ios')
      .onBegin(stop)
      .onChange(({ changeX, changeY }) => {
        if (!held.get()) panBy(changeX, changeY);
      })
      .onEnd(({ velocityX, velocityY }) => {
        if (held.get() || heading.get()) return;
        const allowed = ranges(zoom.get());
        x.set(withDecay({ velocity: velocityX, clamp: allowed.x }));
        y.set(withDecay({ velocity: velocityY, clamp: allowed.y }));
      });
    const pinch = Gesture.Pinch()
      .onTouchesDown(({ allTouches: [touch] }) => {
        // In a browser the focus is measured from the window, on phones from the view.
        if (process.env.EXPO_OS === 'web')
          focusOrigin.set({ x: touch.absoluteX - touch.x, y: touch.absoluteY - touch.y });
      })
      .onStart(() => pinching.set(true))
      .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        // The focus jumps to the finger that is left as the other lifts.
        if (numberOfPointers !== 1 && !held.get())
          zoomBy(scaleChange, { x: focalX - focusOrigin.get().x, y: focalY - focusOrigin.get().y });
      })
      .onFinalize(() => pinching.set(false));

    return {
      gestures: [pan, pinch],
      live: { x, y, zoom },
      moveTo,
      glideTo,
      panBy,
      zoomBy,
      now: (): Camera => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
      /** Where a glide under way will end. */
      heading: () => heading.get(),
      hold: (still: boolean) => held.set(still),
    };
  }, [width, height, columnHeight, fingersToPan, x, y, zoom, pinching, heading, held, focusOrigin]);

  return { controls, drawn, style };
}

export type CameraControls = ReturnType<typeof useCamera>['controls'];
