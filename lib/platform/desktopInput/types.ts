import type { View } from 'react-native';
import type { Point } from '@/lib/model/geometry';

export interface KeyPress {
  /** As the browser names it, with letters in lower case: `z`, `ArrowLeft`, `Escape`. */
  key: string;
  /** Ctrl, or Cmd on a Mac. */
  command: boolean;
  shift: boolean;
}

export interface Wheel {
  at: Point<'screen'>;
  by: Point<'screen'>;
  /** Ctrl was held, or a trackpad was pinched. */
  zooms: boolean;
}

/** Keys and the wheel. Each call returns a function that stops listening. */
export interface DesktopInput {
  /** Not called while the user types in a field or an overlay is open. The listener returns true for a key that it took. */
  onKey(listener: (press: KeyPress) => boolean): () => void;
  onWheel(view: View, listener: (wheel: Wheel) => void): () => void;
}
