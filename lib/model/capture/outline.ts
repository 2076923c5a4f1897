import { distance, type Quad } from '../geometry';

/** The farthest that any corner of the one lies from the same corner of the other. */
export const shiftBetween = (a: Quad<'photo'>, b: Quad<'photo'>) =>
  Math.max(...a.map((corner, i) => distance(corner, b[i])));

/** The quad, starting from whichever corner suits the other: a page held askew has no one top left. */
export const alignedWith = (other: Quad<'photo'>, quad: Quad<'photo'>) =>
  quad
    .map((_, start) => quad.map((_, i) => quad[(start + i) % 4]) as Quad<'photo'>)
    .reduce((best, next) => (shiftBetween(other, next) < shiftBetween(other, best) ? next : best));

/** The outline drawn over the preview. */
export interface Outline {
  shown: Quad<'photo'> | null;
  /** What the last frame found. */
  found: Quad<'photo'> | null;
  /** When a frame last bore out what is shown. */
  confirmedAt: number;
}

export const NO_OUTLINE: Outline = { shown: null, found: null, confirmedAt: -Infinity };

/** A page that is missed for less long than this has not gone. */
export const GRACE_MS = 300;
/** In fractions of the frame: less than this is the finder's noise, and more is another shape. */
const NOISE = 0.008;
const JUMP = 0.1;

function follow(shown: Quad<'photo'>, found: Quad<'photo'>) {
  return shown.map((corner, i) => {
    const gap = distance(corner, found[i]);
    if (gap <= NOISE) return corner;
    // The farther off a corner is, the more of the way it goes: calm when held still, and no lag when moved.
    const share = Math.min(1, gap / (4 * NOISE));
    return { x: corner.x + (found[i].x - corner.x) * share, y: corner.y + (found[i].y - corner.y) * share };
  }) as Quad<'photo'>;
}

/** Follows the page without trembling. One frame's odd shape or miss does not show. */
export function steadyOutline(outline: Outline, found: Quad<'photo'> | null, time: number): Outline {
  const near = (other: Quad<'photo'> | null) => found && other && shiftBetween(other, alignedWith(other, found)) < JUMP;
  if (found && (near(outline.shown) || near(outline.found))) {
    const shown = outline.shown ? follow(outline.shown, alignedWith(outline.shown, found)) : found;
    return { shown, found, confirmedAt: time };
  }
  return { ...outline, found, shown: time - outline.confirmedAt > GRACE_MS ? null : outline.shown };
}
