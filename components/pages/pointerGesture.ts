import { Gesture, PointerType, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import type { Point } from '@/lib/model/geometry';

export interface Pointer {
  at: Point<'screen'>;
  device: 'finger' | 'stylus' | 'mouse';
  /** From 0 to 1, where the device tells. */
  pressure?: number;
}

export interface PointerListener {
  press(pointer: Pointer): void;
  move(pointer: Pointer): void;
  release(pointer: Pointer): void;
  /** A second finger landed, or the system took the touch. */
  cancel(): void;
}

const DEVICES: Partial<Record<PointerType, Pointer['device']>> = {
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
};

const pointerOf = ({
  x,
  y,
  pointerType,
  stylusData,
}: PanGestureHandlerEventPayload & { pointerType: PointerType }): Pointer => ({
  at: { x, y },
  device: DEVICES[pointerType] ?? 'finger',
  pressure: stylusData?.pressure,
});

/** Reports one pointer from press to release. */
export function pointerGesture(listener: PointerListener) {
  let last: Pointer | null = null;
  function cancel() {
    if (last) listener.cancel();
    last = null;
  }
  return Gesture.Pan()
    .withTestId('pointer')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => listener.press((last = pointerOf(event))))
    .onUpdate((event) => last && listener.move((last = pointerOf(event))))
    .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && cancel())
    .onEnd((_, completed) => completed || cancel())
    .onFinalize(() => {
      if (last) listener.release(last);
      last = null;
    });
}
