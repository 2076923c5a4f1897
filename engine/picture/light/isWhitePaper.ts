import type { Plane } from '@/engine/raster';
import { luma } from '../grid/cells';
import { opened } from '../grid/morphology';
import type { Paper } from './findPaper';

/** A warm bulb gets white paper about this far from grey. A card's tint is more often its own. */
const MOST_SATURATION = { page: 0.55, card: 0.16 };
const LEAST_SHARE = { page: 0.1, card: 0.5 };
/** Nothing is written in a lighter colour on a ground as light as this. */
const LIGHT_GROUND = 150;
const DARKEST_PAPER = 36;
/** Where less than half is "paper" and nothing is written on it, it is the sky or a wall in a photograph. */
const LEAST_WRITING = 0.004;

interface Evidence {
  level: Plane;
  groundLevel: Plane;
  isCard: boolean;
}

function lightStrokesOn(sheet: number, level: Plane) {
  const under = opened(level, 4).values;
  let count = 0;
  for (let i = 0; i < under.length; i++) {
    if (level.values[i] > 1.4 * under[i] + 20 && Math.abs(under[i] - sheet) < 0.25 * sheet + 8) count++;
  }
  return count;
}

/** Whether the ground should come out white, as against a dark or coloured card, or a page that is all photograph. */
export function isWhitePaper({ mask, colour }: Paper, { level, groundLevel, isCard }: Evidence) {
  const kind = isCard ? 'card' : 'page';
  const sheet = luma(colour[0], colour[1], colour[2]);
  if (sheet < DARKEST_PAPER || 1 - Math.min(...colour) / Math.max(...colour) > MOST_SATURATION[kind]) return false;

  let [paper, written, writtenOnSheet] = [0, 0, 0];
  for (let i = 0; i < mask.values.length; i++) {
    if (!mask.values[i]) continue;
    paper++;
    if (level.values[i] > 0.85 * groundLevel.values[i]) continue;
    written++;
    if (groundLevel.values[i] < 1.3 * sheet + 8) writtenOnSheet++;
  }
  const share = paper / mask.values.length;
  if (share < LEAST_SHARE[kind] || (share < 0.5 && written < LEAST_WRITING * paper)) return false;
  return sheet > LIGHT_GROUND || lightStrokesOn(sheet, level) <= writtenOnSheet + 0.001 * paper;
}
