import { clamp } from '@/lib/model/geometry';
import type { Plane, Raster } from '@/engine/raster';
import {
  brightnessOf,
  cellColours,
  cellSide,
  channelsLike,
  histogramOf,
  planeLike,
  quantileOf,
  type Channels,
} from '../grid/cells';
import { closed, larger } from '../grid/morphology';
import { spread } from '../grid/spread';
import { divided } from './divide';
import { findPaper } from './findPaper';
import { isWhitePaper } from './isWhitePaper';

const CELLS_ACROSS = 480;
/** In cells. Anything darker than its ground and thinner than twice this is a stroke. */
const STROKE_RADIUS = 3;
const MOST_MARGIN = 0.1;
const MOST_EXPOSURE = 1.6;

/** How far below its brightest specks the paper still is paper: nothing for a flatbed, more for wrinkles and noise. */
function marginOf(cells: Plane, ground: Plane, paper: Plane) {
  const shortfalls = new Uint32Array(256);
  for (let i = 0; i < cells.values.length; i += 3) {
    if (paper.values[i]) shortfalls[255 - (((255 * cells.values[i] + 128) / (ground.values[i] + 0.5)) & 255)]++;
  }
  return Math.min(MOST_MARGIN, 0.04 + (7 * quantileOf(shortfalls, 0.4)) / 255);
}

/** Under print, the light is carried in from the paper around it, and the margin is left out so that pale tints stay. */
function whiteOfPaper(ground: Plane, paper: Plane, margin: number): Plane {
  const levels = (share: number, noise: number) =>
    Uint8Array.from({ length: 256 }, (_, level) => Math.max(12, level * (1 - share) - noise));
  const [onPaper, onPrint] = [levels(margin, 12 * margin), levels(margin / 2, 0)];
  const light = spread(ground, paper).values;
  const white = planeLike(ground);
  for (let i = 0; i < light.length; i++) {
    white.values[i] = paper.values[i] ? onPaper[light[i]] : onPrint[larger(light[i], ground.values[i])];
  }
  return white;
}

/** Without paper to go by, only the exposure is corrected. */
function whiteOfPicture(cells: Channels): Channels {
  const brightest = Math.max(...cells.map(({ values }) => quantileOf(histogramOf(values), 0.998)));
  const white = channelsLike(cells[0]);
  for (const { values } of white) values.fill(clamp(brightest * 1.03, 255 / MOST_EXPOSURE, 255));
  return white;
}

/** The page as if white light fell on it evenly. */
export function evenLight(page: Raster, { isCard = false } = {}): Raster {
  const side = cellSide(page, CELLS_ACROSS);
  const cells = cellColours(page, side);
  const ground = cells.map((channel) => closed(channel, STROKE_RADIUS));
  const [level, groundLevel] = [cells, ground].map(brightnessOf);
  const paper = findPaper(ground, groundLevel);
  if (!isWhitePaper(paper, { level, groundLevel, isCard })) return divided(page, whiteOfPicture(cells), side);
  const margin = marginOf(level, groundLevel, paper.mask);
  const white = ground.map((channel) => whiteOfPaper(channel, paper.mask, margin));
  return divided(page, white, side);
}
