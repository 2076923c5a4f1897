import type { Rect } from '@/lib/model/geometry';
import type { Plane } from '@/engine/raster';
import { planeLike, quantileOf } from '../grid/cells';
import { closed, dilated, eroded } from '../grid/morphology';
import { mark, meanOver, regionsOf, type Region } from '../grid/regions';
import type { Survey } from './survey';

const TINT_LEVEL = 232;
/** On a darker ground the text is usually the lighter part. */
const DARK_GROUND = 135;
const FEWEST_CELLS = 60;
const FINE_CONTRAST = 80;

export interface Pictures {
  /** 1 in the cells that only continuous tone does justice to. */
  mask: Plane;
  /** 1 in and around dark shapes of one tone: large type, bars, and the ground of reversed text. */
  solid: Plane;
  /** The pictures with detail that is worth the page's full resolution. */
  detailed: Rect<'pixel'>[];
}

function histogramOver({ cells }: Region, { values }: Plane) {
  const histogram = new Uint32Array(256);
  for (const cell of cells) histogram[values[cell]]++;
  return histogram;
}

function shareOf({ cells }: Region, holds: (cell: number) => boolean) {
  let count = 0;
  for (let i = 0; i < cells.length; i++) if (holds(cells[i])) count++;
  return count / cells.length;
}

/** Sorts whatever is not on white paper into flat fills, solid shapes and pictures. */
export function findPictures({ page, side, mean, darkest, lightest, groundLevel }: Survey): Pictures {
  const [tinted, solid, busy] = [planeLike(mean), planeLike(mean), planeLike(mean)];
  const ground = groundLevel.values;
  for (let i = 0; i < ground.length; i++) tinted.values[i] = ground[i] < TINT_LEVEL ? 1 : 0;
  const lightestNear = dilated(lightest, 1).values;

  for (const region of regionsOf(tinted)) {
    const tone = quantileOf(histogramOver(region, groundLevel), 0.4);
    const isHalftone = (cell: number) => lightestNear[cell] < 215 && Math.abs(mean.values[cell] - tone) > 24;
    if (tone < DARK_GROUND && shareOf(region, isHalftone) < 0.03) mark(region, solid);
    else if (region.cells.length < FEWEST_CELLS) continue;
    else if (shareOf(region, (cell) => Math.abs(ground[cell] - tone) > 22) > 0.3) mark(region, busy);
    else for (const cell of region.cells) if (ground[cell] < DARK_GROUND) busy.values[cell] = 1;
  }

  const mask = dilated(closed(busy, 6), 1);
  const [fine, inner] = [planeLike(mean), eroded(mask, 4).values];
  for (let i = 0; i < inner.length; i++) {
    fine.values[i] = inner[i] && lightest.values[i] - darkest.values[i] > FINE_CONTRAST ? 1 : 0;
  }
  const detailed = regionsOf(mask)
    // What runs off the page without fine detail is the desk.
    .filter((region) => region.onBorder === 0 || meanOver(region, fine) > 0.03)
    .map(({ left, top, right, bottom }) => ({
      x: left * side,
      y: top * side,
      width: Math.min(page.width, (right + 1) * side) - left * side,
      height: Math.min(page.height, (bottom + 1) * side) - top * side,
    }));
  return { mask, solid: dilated(closed(solid, 6), 1), detailed };
}
