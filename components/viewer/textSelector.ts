import { handlesOf, wordNear, type Selection } from '@/lib/features/viewer/selection';
import { centreOf, distance, type Point } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import type { Word } from '@/lib/model/word';
import type { Pointer, PointerListener } from '../pages/pointerGesture';
import type { Surface } from '../pages/surface';

const LONG_PRESS_MS = 400;
const DOUBLE_TAP_MS = 300;
const TAP_ZOOM = 2.5;
// In screen points.
const STILL = 8;
const REACH = { mouse: 10, stylus: 16, finger: 20 };
const HANDLE_REACH = 28;
export const HANDLE_SIZE = 18;

export interface SelectorHost {
  surface: Surface;
  wordsOf(page: Page): Word[];
  selection(): Selection | null;
  select(selection: Selection | null): void;
}

type State =
  | { name: 'idle' }
  | { name: 'pointing'; from: Pointer; word: Selection | null }
  /** `offset` keeps a dragged handle's word in sight above the finger. */
  | { name: 'selecting'; selection: Selection; offset: Point<'screen'> };

const IDLE: State = { name: 'idle' };
const NO_OFFSET = { x: 0, y: 0 };

/** Selects text: a mouse drags over it, a finger presses long and then moves the handles. A double tap zooms. */
export function textSelector(host: SelectorHost): PointerListener {
  let state = IDLE;
  let longPress: ReturnType<typeof setTimeout> | undefined;
  let lastTap = { at: NO_OFFSET, time: 0 };

  function become(next: State) {
    clearTimeout(longPress);
    state = next;
  }

  function startSelecting(selection: Selection, offset = NO_OFFSET) {
    become({ name: 'selecting', selection, offset });
    host.surface.holdStill();
    host.select(selection);
  }

  function wordUnder({ at, device }: Pointer): Selection | null {
    const { surface } = host;
    const page = surface.pageAt(at);
    if (!page) return null;
    const words = host.wordsOf(page);
    const index = wordNear(words, surface.toPage(page, at), REACH[device] / surface.scaleOf(page));
    return index < 0 ? null : { page, words, anchor: index, focus: index, hasHandles: device !== 'mouse' };
  }

  function grabHandle({ at }: Pointer) {
    const selection = host.selection();
    if (!selection?.hasHandles) return false;
    const onScreen = (point: Point<'page'>) => host.surface.toScreen(selection.page, point);
    const gaps = handlesOf(selection).map((handle) =>
      distance(onScreen(handle), { x: at.x, y: at.y - HANDLE_SIZE / 2 }),
    );
    if (Math.min(...gaps) > HANDLE_REACH) return false;
    const ends = [selection.anchor, selection.focus].sort((a, b) => a - b);
    const [focus, anchor] = gaps[0] < gaps[1] ? ends : ends.reverse();
    const word = onScreen(centreOf(selection.words[focus].box));
    startSelecting({ ...selection, anchor, focus }, { x: word.x - at.x, y: word.y - at.y });
    return true;
  }

  function tap({ at, device }: Pointer, word: Selection | null) {
    const isSecond = Date.now() - lastTap.time < DOUBLE_TAP_MS && distance(at, lastTap.at) < HANDLE_REACH;
    lastTap = { at, time: isSecond ? 0 : Date.now() };
    host.select(isSecond && device === 'mouse' ? word : null);
    if (!isSecond || device === 'mouse') return;
    const zoom = host.surface.zoom();
    host.surface.zoomBy(zoom > 1 ? 1 / zoom : TAP_ZOOM, at);
  }

  return {
    press(pointer) {
      if (grabHandle(pointer)) return;
      const word = wordUnder(pointer);
      become({ name: 'pointing', from: pointer, word });
      if (!word) return;
      if (pointer.device === 'mouse') host.surface.holdStill();
      else longPress = setTimeout(() => startSelecting(word), LONG_PRESS_MS);
    },
    move({ at, device }) {
      if (state.name === 'pointing' && distance(at, state.from.at) > STILL) {
        if (state.word && device === 'mouse') startSelecting(state.word);
        else become(IDLE);
      }
      if (state.name !== 'selecting') return;
      const { selection, offset } = state;
      const point = host.surface.toPage(selection.page, { x: at.x + offset.x, y: at.y + offset.y });
      host.select({ ...selection, focus: wordNear(selection.words, point) });
    },
    release(pointer) {
      if (state.name === 'pointing') tap(pointer, state.word);
      become(IDLE);
    },
    cancel: () => become(IDLE),
  };
}
