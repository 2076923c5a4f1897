import type { Quad } from '../geometry';

/**
 * Where a page's print is darker or lighter than around it, on a square grid with BLANK for neither. Light, distance and
 * angle hardly change it, so it tells the page that was just taken from the next one.
 */
export type Imprint = Uint8Array;

export const IMPRINT_SIDE = 66;
export const BLANK = 128;

/** A page as one frame of the preview shows it. */
export interface SeenPage {
  quad: Quad<'photo'>;
  /** From 0 to 1. */
  sharpness: number;
  imprint: Imprint;
}

/** Each tile may slip by a cell, which absorbs a corner found slightly off and paper that is not quite flat. */
const TILE = 16;
const SLIPS = [-1, 0, 1].flatMap((down) => [-1, 0, 1].map((across) => down * IMPRINT_SIDE + across));
/** Added to every sum, so that two blank pages are alike whatever their noise. */
const NOISE = IMPRINT_SIDE ** 2 * 8 ** 2;

function overlap(a: Imprint, b: Imprint, corner: number, slip: number) {
  let sum = 0;
  for (let row = corner; row < corner + TILE * IMPRINT_SIDE; row += IMPRINT_SIDE)
    for (let at = row; at < row + TILE; at++) sum += (a[at] - BLANK) * (b[at + slip] - BLANK);
  return sum;
}

/** About 1 for the same print the same way up, and well under it for another. */
export function likeness(a: Imprint, b: Imprint) {
  let [both, first, second] = [NOISE, NOISE, NOISE];
  for (let top = 1; top + TILE < IMPRINT_SIDE; top += TILE) {
    for (let left = 1; left + TILE < IMPRINT_SIDE; left += TILE) {
      const corner = top * IMPRINT_SIDE + left;
      both += Math.max(...SLIPS.map((slip) => overlap(a, b, corner, slip)));
      first += overlap(a, a, corner, 0);
      second += overlap(b, b, corner, 0);
    }
  }
  return both / Math.sqrt(first * second);
}

export const turnedImprint = (imprint: Imprint): Imprint =>
  imprint.map(
    (_, at) => imprint[(IMPRINT_SIDE - 1 - (at % IMPRINT_SIDE)) * IMPRINT_SIDE + Math.floor(at / IMPRINT_SIDE)],
  );

/** Whether two imprints are at least so alike, whichever way up each was seen. */
export function isSamePrint(a: Imprint, b: Imprint, least: number, turnsLeft = 3): boolean {
  return likeness(a, b) >= least || (turnsLeft > 0 && isSamePrint(a, turnedImprint(b), least, turnsLeft - 1));
}
