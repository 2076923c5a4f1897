import { clamp } from '@/lib/model/geometry';
import { createPlane, type Plane } from '../raster';

/** A stretch of ink in one row, from `left` up to but not including `right`. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

const TILE = 12;
/** Ink is darker than the paper around it by this share of the contrast there, within these numbers of levels. */
const INK = { share: 0.3, least: 18, most: 95 };
/** Under this mean level, the ground may be a dark panel with light print on it. */
const DARK_GROUND = 150;

function tilesOf({ width, height, values }: Plane) {
  const [lightest, darkest, mean] = [0, 1, 2].map(() => createPlane(Math.ceil(width / TILE), Math.ceil(height / TILE)));
  for (let top = 0, tile = 0; top < height; top += TILE) {
    const bottom = Math.min(height, top + TILE);
    for (let left = 0; left < width; left += TILE, tile++) {
      const right = Math.min(width, left + TILE);
      let high = 0;
      let low = 255;
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let at = y * width + left, end = y * width + right; at < end; at++) {
          const value = values[at];
          if (value > high) high = value;
          if (value < low) low = value;
          sum += value;
        }
      }
      lightest.values[tile] = high;
      darkest.values[tile] = low;
      mean.values[tile] = sum / ((bottom - top) * (right - left));
    }
  }
  return { lightest, darkest, mean };
}

/** The mean, least and greatest value of the tiles within reach of one. */
function around({ width, height, values }: Plane, tile: number, reachX: number, reachY: number) {
  const [column, row] = [tile % width, Math.floor(tile / width)];
  const found = { mean: 0, least: 255, greatest: 0 };
  let count = 0;
  for (let y = Math.max(0, row - reachY); y <= Math.min(height - 1, row + reachY); y++) {
    for (let x = Math.max(0, column - reachX); x <= Math.min(width - 1, column + reachX); x++, count++) {
      const value = values[y * width + x];
      found.mean += value;
      if (value < found.least) found.least = value;
      if (value > found.greatest) found.greatest = value;
    }
  }
  found.mean /= count;
  return found;
}

const stepFor = (contrast: number) => clamp(INK.share * contrast, INK.least, INK.most);

/** The runs of pixels that lie under their tile's limit, after `flip` (0 or 255) is applied by exclusive or. */
function runsUnder({ width, height, values }: Plane, limits: Int16Array, flip: number) {
  const runs: Run[] = [];
  const columns = Math.ceil(width / TILE);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let left = -1;
    for (let start = 0, tile = Math.floor(y / TILE) * columns; start < width; start += TILE, tile++) {
      const limit = limits[tile];
      if (limit <= 0 && left < 0) continue;
      for (let x = start, end = Math.min(width, start + TILE); x < end; x++) {
        if ((values[row + x] ^ flip) < limit) {
          if (left < 0) left = x;
        } else if (left >= 0) {
          runs.push({ y, left, right: x });
          left = -1;
        }
      }
    }
    if (left >= 0) runs.push({ y, left, right: width });
  }
  return runs;
}

/** Dark print on a lighter ground, and light print on dark panels. It only locates letters: they are read in grey. */
export function findInk(plane: Plane) {
  const { lightest, darkest, mean } = tilesOf(plane);
  const darkLimits = new Int16Array(mean.values.length);
  const lightLimits = new Int16Array(mean.values.length);
  for (let tile = 0; tile < darkLimits.length; tile++) {
    if (lightest.values[tile] - darkest.values[tile] < INK.least / 2 && darkest.values[tile] > 240) continue;
    const light = around(lightest, tile, 1, 1);
    const dark = around(darkest, tile, 1, 1);
    darkLimits[tile] = light.mean - stepFor(light.mean - dark.least);
    if (dark.mean < DARK_GROUND && around(mean, tile, 3, 1).mean < DARK_GROUND) {
      lightLimits[tile] = 255 - dark.mean - Math.max(2 * INK.least, (light.greatest - dark.mean) / 2);
    }
  }
  return { dark: runsUnder(plane, darkLimits, 0), light: runsUnder(plane, lightLimits, 255) };
}
