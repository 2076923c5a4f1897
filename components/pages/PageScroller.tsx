import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { clamp, type Size } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import { desktopInput } from '@/lib/platform/desktopInput';
import { fixed } from '../theme';
import { usePalette } from '../usePalette';
import { layOutColumn, PAGE_GAP, slotAt, viewOf, type PageView } from './columnLayout';
import { pointerGesture, type PointerListener } from './pointerGesture';
import { createSurface, type Surface } from './surface';
import { useCamera } from './useCamera';

interface Props {
  pages: Page[];
  /** Draws a page, in a box of its size at `view.scale`. Only pages near the viewport are drawn. */
  renderPage(view: PageView): ReactNode;
  /** Hears a single pointer. It must keep its identity between renders. */
  listener?: PointerListener;
  /** With 2, one finger is left to the listener. */
  fingersToPan?: 1 | 2;
  initialPageId?: string;
  /** Extra room to scroll past the last page, for what floats above it. */
  bottomRoom?: number;
  onPageChange?(page: Page): void;
  /** Set once the column has been measured. */
  surfaceRef?: Ref<Surface>;
}

/** Zoom for each point that the wheel turns. One notch of a mouse is capped, as it turns far more than a pinch. */
const WHEEL_ZOOM = 0.01;
const WHEEL_NOTCH = 25;

function Column({
  pages,
  renderPage,
  listener,
  fingersToPan = 1,
  initialPageId,
  bottomRoom = 0,
  onPageChange,
  surfaceRef,
  viewport,
}: Props & { viewport: Size }) {
  const { slots, height } = useMemo(() => layOutColumn(pages, viewport.width), [pages, viewport.width]);
  const [start] = useState(() => ({
    x: 0,
    y: PAGE_GAP - (slots.find(({ page }) => page.id === initialPageId)?.y ?? PAGE_GAP),
    zoom: 1,
  }));
  const { controls, drawn, style } = useCamera(viewport, height + bottomRoom, start, fingersToPan);
  useImperativeHandle(surfaceRef, () => createSurface(slots, controls, viewport), [slots, controls, viewport]);

  // Turning the device changes the column's length: stay at the same place in it.
  const laidOut = useRef({ width: viewport.width, height });
  useEffect(() => {
    const now = controls.now();
    const stretch = laidOut.current.width === viewport.width ? 1 : height / laidOut.current.height;
    controls.moveTo({ ...now, y: now.y * stretch });
    laidOut.current = { width: viewport.width, height };
  }, [controls, viewport.width, height]);

  const frame = useRef<View>(null);
  useEffect(
    () =>
      desktopInput.onWheel(frame.current!, ({ at, by, zooms }) =>
        zooms
          ? controls.zoomBy(Math.exp(-clamp(by.y, -WHEEL_NOTCH, WHEEL_NOTCH) * WHEEL_ZOOM), at)
          : controls.panBy(-by.x, -by.y),
      ),
    [controls],
  );

  const gesture = useMemo(() => {
    if (!listener) return Gesture.Simultaneous(...controls.gestures);
    const pointer = pointerGesture({
      ...listener,
      press(first) {
        controls.hold(false);
        listener.press(first);
      },
      cancel() {
        controls.hold(false);
        listener.cancel();
      },
    });
    return Gesture.Simultaneous(pointer, ...controls.gestures);
  }, [controls, listener]);

  // The line that picks the current page slides down the viewport, so that the first and last pages get their turn.
  const progress = clamp(-drawn.y / Math.max(1, height * drawn.zoom - viewport.height), 0, 1);
  const current = slotAt(slots, (viewport.height * (0.2 + 0.6 * progress) - drawn.y) / drawn.zoom)?.page;
  useEffect(() => void (current && onPageChange?.(current)), [current, onPageChange]);

  const { zoom } = drawn;
  return (
    <GestureDetector gesture={gesture}>
      <View ref={frame} style={styles.fill} collapsable={false}>
        <Animated.View style={[styles.origin, style]}>
          {/* Laid out at the drawn zoom and scaled back, so pages are sharp and a redraw never jumps. */}
          <View style={[styles.origin, { transform: [{ scale: 1 / zoom }] }]} collapsable={false}>
            {slots.map((slot) => {
              const view = viewOf(slot, drawn, viewport);
              const place = {
                left: slot.x * zoom,
                top: slot.y * zoom,
                width: slot.width * zoom,
                height: slot.height * zoom,
              };
              return (
                view && (
                  <View key={slot.page.id} style={[styles.page, place]}>
                    {renderPage(view)}
                  </View>
                )
              );
            })}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** A document's pages in one column, to pan and zoom. */
export function PageScroller(props: Props) {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      testID="pages"
      style={[styles.fill, { backgroundColor: usePalette().desk }]}
      // A screen that is behind another measures as nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setViewport({ width: layout.width, height: layout.height })
      }
    >
      {viewport && <Column {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  origin: { position: 'absolute', width: '100%', height: '100%', transformOrigin: 'top left' },
  page: { position: 'absolute', backgroundColor: fixed.paper, boxShadow: '0 1px 3px #0000002E' },
});
