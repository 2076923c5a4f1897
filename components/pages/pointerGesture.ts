import { Gesture, PointerType, type PanGestureHandlerEventPayload, type TouchData } from 'react-native-gesture-handler';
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

type PanEvent = PanGestureHandlerEventPayload & { pointerType: PointerType };

/** A pen that does not measure pressure reports none, or a negative one. */
const pressureOf = ({ stylusData }: PanEvent) =>
  stylusData && stylusData.pressure > 0 ? stylusData.pressure : undefined;

function pointerOf(event: PanEvent): Pointer {
  const device = DEVICES[event.pointerType] ?? 'finger';
  return { at: { x: event.x, y: event.y }, device, pressure: device === 'stylus' ? pressureOf(event) : undefined };
}

/**
 * Reports one pointer from press to release. A second finger cancels it, but a stylus goes on whatever else touches
 * the screen. A pan only tells the average of its touches, so among others the stylus is followed by its own.
 */
export function pointerGesture(listener: PointerListener) {
  let last: Pointer | null = null;
  let ownId = -1;
  let latecomer: TouchData | null = null;
  let isCrowded = false;

  function finish(how: 'release' | 'cancel') {
    const pointer = last;
    last = null;
    if (!pointer) return;
    if (how === 'release') listener.release(pointer);
    else listener.cancel();
  }

  function updateAmongOthers(pressure: number | undefined) {
    if (pressure === undefined) return;
    if (last) last = { ...last, pressure };
    else if (latecomer) {
      // The palm came down first.
      listener.press((last = { at: { x: latecomer.x, y: latecomer.y }, device: 'stylus', pressure }));
      [ownId, latecomer] = [latecomer.id, null];
    }
  }

  // Callbacks chained straight onto Gesture.Pan() are compiled into worklets, which would copy the state above.
  const pan = Gesture.Pan().withTestId('pointer').runOnJS(true).minDistance(0);
  return pan
    .onBegin((event) => isCrowded || listener.press((last = pointerOf(event))))
    .onUpdate((event) => {
      if (isCrowded) updateAmongOthers(pressureOf(event));
      else if (last) listener.move((last = pointerOf(event)));
    })
    .onTouchesDown(({ numberOfTouches, changedTouches: [touch] }) => {
      isCrowded = numberOfTouches > 1;
      if (!isCrowded) ownId = touch.id;
      else if (last?.device !== 'stylus') {
        finish('cancel');
        latecomer = touch;
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      const own = isCrowded && changedTouches.find(({ id }) => id === ownId);
      if (own && last) listener.move((last = { ...last, at: { x: own.x, y: own.y } }));
    })
    .onTouchesUp(
      ({ changedTouches }) => isCrowded && changedTouches.some(({ id }) => id === ownId) && finish('release'),
    )
    .onEnd((_, completed) => completed || finish('cancel'))
    .onFinalize(() => {
      finish('release');
      [latecomer, isCrowded] = [null, false];
    });
}
