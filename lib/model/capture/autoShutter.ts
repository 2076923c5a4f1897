import { isSamePrint, type Imprint, type SeenPage } from './imprint';
import { alignedWith, GRACE_MS, shiftBetween } from './outline';

/**
 * - searching: no page is in view
 * - steadying: a page is, and has yet to hold still and sharp for long enough
 * - taken: the page in view has been taken
 */
export type ShutterPhase = 'searching' | 'steadying' | 'taken';

export interface Shutter {
  phase: ShutterPhase;
  /** The page as it was when it came to rest. */
  resting: (SeenPage & { since: number }) | null;
  /** When a frame last showed the page at rest. */
  seenAt: number;
  /** The pages taken last, newest first. */
  taken: Imprint[];
}

export const HOLD_MS = 700;
export const SHARP_ENOUGH = 0.3;
/** In fractions of the frame: a steady hand's sway, and a move that no hand makes between two frames. */
const SWAY = 0.025;
const LEAP = 0.1;
const SAME_PRINT = 0.68;
/** A page that has stayed in view since it was taken needs less proof of being the same. */
const SAME_PRINT_IF_WATCHED = 0.5;
/** More than one, so that an outline that wavers between two shapes does not take each again and again. */
const PAGES_REMEMBERED = 2;

export const newShutter = (taken: Imprint[] = []): Shutter => ({
  phase: 'searching',
  resting: null,
  seenAt: -Infinity,
  taken: taken.slice(0, PAGES_REMEMBERED),
});

/** Records a shot, by hand too, so that the same page is not taken once more by itself. */
export const afterShot = (shutter: Shutter, { imprint }: SeenPage): Shutter => ({
  ...shutter,
  phase: 'taken',
  taken: [imprint, ...shutter.taken].slice(0, PAGES_REMEMBERED),
});

/** Takes in one frame. `fire` says to shoot now; the shot counts once it is passed to `afterShot`. */
export function watchPage(shutter: Shutter, page: SeenPage | null, time: number): { shutter: Shutter; fire?: true } {
  const { resting, phase, seenAt, taken } = shutter;
  const shift = page && resting ? shiftBetween(resting.quad, alignedWith(resting.quad, page.quad)) : Infinity;
  // One frame that misses the page, or finds another shape, changes nothing.
  if (shift > LEAP && time - seenAt <= GRACE_MS) return { shutter };
  if (!page) return { shutter: newShutter(taken) };

  const restAnew = (next: ShutterPhase) => ({ phase: next, resting: { ...page, since: time }, seenAt: time, taken });
  if (!resting || shift > LEAP) return { shutter: restAnew('steadying') };
  if (shift > SWAY) return { shutter: restAnew(phase) };
  if (time - resting.since < HOLD_MS || page.sharpness < SHARP_ENOUGH) return { shutter: { ...shutter, seenAt: time } };

  // The outline alone would miss a page laid exactly on the last, and a hand still moving over it.
  if (!isSamePrint(resting.imprint, page.imprint, SAME_PRINT)) return { shutter: restAnew('steadying') };
  const least = phase === 'taken' ? SAME_PRINT_IF_WATCHED : SAME_PRINT;
  if (taken.some((imprint) => isSamePrint(imprint, page.imprint, least))) return { shutter: restAnew('taken') };
  return { shutter: restAnew('steadying'), fire: true };
}
