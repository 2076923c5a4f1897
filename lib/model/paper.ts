import { isWholePhoto } from './frame';
import type { Quad, Size } from './geometry';
import { squareToQuad } from './homography';
import type { CaptureMode } from './page';

const MM = 72 / 25.4;
const A4 = { short: 595.28, long: 841.89 };
const LETTER = { short: 612, long: 792 };
const TILL_ROLL_WIDTH = 80 * MM;
const CARD_LENGTH = 85.6 * MM;
/** PDF readers refuse a longer page. */
const LONGEST_PAGE = 14_400;
/** Longer for its width than Legal paper, a sheet is taken for a receipt. */
const RECEIPT_SHAPE = 1.85;

/** A phone's main camera, in photo diagonals. */
const USUAL_FOCAL_LENGTH = 0.7;

/**
 * The true width over height of the rectangle that a quad shows, and how far its corners are from square (a cosine).
 * The focal length is the one that squares them best, held near the usual: a view from straight above says nothing of it.
 */
export function shapeOf(quad: Quad<'photo'>, { width, height }: Size) {
  const diagonal = Math.hypot(width, height);
  const centred = quad.map(({ x, y }) => ({ x: ((x - 0.5) * width) / diagonal, y: ((y - 0.5) * height) / diagonal }));
  const [ux, vx, , uy, vy, , uz, vz] = squareToQuad(centred as Quad<'photo'>);
  let best = { ratio: 1, skew: 1, cost: Infinity };
  for (let zoom = -0.6; zoom <= 1.2; zoom += 0.05) {
    const focal = USUAL_FOCAL_LENGTH * Math.exp(zoom);
    const [across, down] = [Math.hypot(ux, uy, uz * focal), Math.hypot(vx, vy, vz * focal)];
    const skew = Math.abs(ux * vx + uy * vy + uz * vz * focal * focal) / (across * down);
    const cost = (skew / 0.02) ** 2 + (zoom / 0.3) ** 2;
    if (cost < best.cost) best = { ratio: across / down, skew, cost };
  }
  return best;
}

function sidesOf(elongation: number, mode: CaptureMode, isWhole: boolean) {
  if (mode === 'card') return { short: CARD_LENGTH / elongation, long: CARD_LENGTH };
  const misfit = ({ short, long }: typeof A4) => Math.abs(Math.log((elongation * short) / long));
  const nearest = misfit(A4) <= misfit(LETTER) ? A4 : LETTER;
  // A whole picture's shape is known exactly, so it is not stretched to fit.
  if (misfit(nearest) < (isWhole ? 0.01 : 0.05)) return nearest;
  if (elongation < RECEIPT_SHAPE) {
    const short = Math.min(nearest.short, (nearest.long * 1.2) / elongation);
    return { short, long: short * elongation };
  }
  const short = Math.min(TILL_ROLL_WIDTH, LONGEST_PAGE / elongation);
  return { short, long: short * elongation };
}

/** The size in points, before any turn, of the sheet that a crop shows. */
export function paperSize(crop: Quad<'photo'>, pixels: Size, mode: CaptureMode): Size {
  const { ratio } = shapeOf(crop, pixels);
  const { short, long } = sidesOf(Math.max(ratio, 1 / ratio), mode, isWholePhoto(crop));
  return ratio > 1 ? { width: long, height: short } : { width: short, height: long };
}
