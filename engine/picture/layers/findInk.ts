import { clamp } from '@/lib/model/geometry';
import { createPlane, type Plane } from '@/engine/raster';
import { planeLike } from '../grid/cells';
import { eroded, larger, smaller } from '../grid/morphology';
import type { Survey } from './survey';

/** Where a stroke ends. Keeping the levels on both sides of it places the outline between pixels. */
export const OUTLINE = 128;

export interface Ink {
  /** For each pixel, `OUTLINE` or more inside a stroke, falling to 0 away from it. */
  depth: Plane;
  /** 1 in the cells that hold some. */
  cells: Plane;
}

export interface InkRule {
  /** 1 in the cells whose ground is itself to count as ink. */
  solid: Plane;
  /** 1 in the cells to leave alone. */
  except?: Plane;
  /** Fainter marks are not ink. */
  leastContrast: number;
}

/** Each stroke is cut about halfway between its own darkness and its ground, so pencil counts as well as print. */
function thresholdsOf({ darkest, groundLevel }: Survey, { solid, except, leastContrast }: InkRule) {
  const thresholds = planeLike(darkest);
  const core = eroded(darkest, 2).values;
  for (let i = 0; i < core.length; i++) {
    const ground = solid.values[i] ? 255 : groundLevel.values[i];
    const contrast = ground - core[i];
    if (contrast < leastContrast || except?.values[i]) continue;
    // A blurred stroke never reaches the ink's real darkness, and its hairlines would break at the half.
    thresholds.values[i] = ground - Math.max(0.6 * leastContrast, contrast * (0.34 + (0.16 * contrast) / 255));
  }
  return thresholds.values;
}

export function findInk(survey: Survey, rule: InkRule): Ink {
  const { grey, side, darkest } = survey;
  const { width, height, values: levels } = grey;
  const thresholds = thresholdsOf(survey, rule);
  const darkestNear = eroded(darkest, 1).values;
  const [depth, cells] = [createPlane(width, height), planeLike(darkest)];
  const depths = depth.values;
  const reach = clamp(Math.round(side / 3.4), 1, 2);
  for (let top = 0, cell = 0; top < height; top += side) {
    for (let left = 0; left < width; left += side, cell++) {
      const threshold = thresholds[cell];
      if (darkestNear[cell] > threshold + 20 || threshold === 0) continue;
      const right = Math.min(width, left + side);
      let deepest = 0;
      for (let y = top; y < top + side && y < height; y++) {
        const row = y * width;
        const above = Math.max(0, y - reach) * width;
        const below = Math.min(height - 1, y + reach) * width;
        for (let x = left; x < right; x++) {
          const across = levels[row + larger(0, x - reach)] + levels[row + smaller(width - 1, x + reach)];
          const sharpened = (14 * levels[row + x] - ((3 * (across + levels[above + x] + levels[below + x])) >> 1)) >> 3;
          const value = smaller(255, larger(0, OUTLINE + ((threshold - sharpened) >> 1)));
          depths[row + x] = value;
          deepest |= value;
        }
      }
      if (deepest >= OUTLINE) cells.values[cell] = 1;
    }
  }
  return { depth, cells };
}
