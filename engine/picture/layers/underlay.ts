import type { Rect } from '@/lib/model/geometry';
import { createPlane, createRaster, pixelOf, pixelsOf, WHITE, type Plane, type Raster } from '@/engine/raster';
import { dilated } from '../grid/morphology';
import { OUTLINE, type Ink } from './findInk';
import type { Pictures } from './findPictures';
import type { Survey } from './survey';

/** On white paper, anything lighter is noise. */
const PAPER_LEVEL = 236;

export interface Placed {
  raster: Raster;
  /** The page's pixels that it stands for. */
  covers: Rect<'pixel'>;
}

/** 1 for the pixels of a window, halved `shift` times, that a stroke or its blurred rim lies on. */
function underInk({ depth, cells }: Ink, side: number, window: Rect<'pixel'>, shift: number): Plane {
  const covered = createPlane(((window.width - 1) >> shift) + 1, ((window.height - 1) >> shift) + 1);
  const [left, right] = [window.x, window.x + window.width];
  for (let y = 0; y < window.height; y++) {
    const from = (window.y + y) * depth.width;
    const to = (y >> shift) * covered.width;
    const cellRow = Math.floor((window.y + y) / side) * cells.width;
    for (let column = Math.floor(left / side); column * side < right; column++) {
      if (!cells.values[cellRow + column]) continue;
      for (let x = Math.max(left, column * side), end = Math.min(right, (column + 1) * side); x < end; x++) {
        covered.values[to + ((x - left) >> shift)] |= depth.values[from + x] >= OUTLINE ? 1 : 0;
      }
    }
  }
  return dilated(covered, shift === 0 ? 2 : 1);
}

const average = (a: number, b: number) => (a | b) - (((a ^ b) >>> 1) & 0x7f7f7f7f);

/** What lies under the stencil in a window of the page, at full or half resolution: all but the ink. */
export function underlayOf(
  survey: Survey,
  ink: Ink,
  pictures: Pictures,
  covers: Rect<'pixel'>,
  halved: boolean,
): Placed {
  const { page, side, darkest, groundLevel } = survey;
  const shift = halved ? 1 : 0;
  const covered = underInk(ink, side, covers, shift);
  const raster = createRaster(covered.width, covered.height);
  const from = pixelsOf(page);
  const to = pixelsOf(raster).fill(WHITE);
  const [red, green, blue] = survey.ground.map((channel) => channel.values);
  const columnOf = Int32Array.from({ length: raster.width }, (_, x) => (covers.x + (x << shift)) / side);
  for (let y = 0, i = 0; y < raster.height; y++) {
    const pageY = covers.y + (y << shift);
    const cellRow = Math.floor(pageY / side) * darkest.width;
    const down = pageY + 1 < page.height ? shift * page.width : 0;
    for (let x = 0; x < raster.width; x++, i++) {
      const cell = cellRow + columnOf[x];
      if (darkest.values[cell] === 255) continue;
      const isPicture = pictures.mask.values[cell];
      const onPaper = !isPicture && groundLevel.values[cell] >= 252;
      if (covered.values[i] && !isPicture) {
        if (!onPaper && !pictures.solid.values[cell]) to[i] = pixelOf(red[cell], green[cell], blue[cell]);
        continue;
      }
      const pageX = covers.x + (x << shift);
      const at = pageY * page.width + pageX;
      const right = pageX + 1 < page.width ? at + shift : at;
      const pixel = average(average(from[at], from[right]), average(from[at + down], from[right + down]));
      const isPale =
        (pixel & 255) > PAPER_LEVEL && ((pixel >> 8) & 255) > PAPER_LEVEL && ((pixel >> 16) & 255) > PAPER_LEVEL;
      if (!(onPaper && isPale)) to[i] = pixel;
    }
  }
  return { raster, covers };
}

/** The part that is not white, if there is any. */
export function trimmed({ raster, covers }: Placed): Placed[] {
  const { width, height } = raster;
  const pixels = pixelsOf(raster);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    let [first, last] = [0, width];
    while (first < width && pixels[y * width + first] === WHITE) first++;
    if (first === width) continue;
    while (pixels[y * width + last - 1] === WHITE) last--;
    [left, top, right, bottom] = [Math.min(left, first), Math.min(top, y), Math.max(right, last), y + 1];
  }
  if (bottom === 0) return [];
  const part = createRaster(right - left, bottom - top);
  for (let y = top; y < bottom; y++) {
    part.data.set(raster.data.subarray((y * width + left) * 4, (y * width + right) * 4), (y - top) * part.width * 4);
  }
  const step = Math.round(covers.width / width);
  const [x, y] = [covers.x + left * step, covers.y + top * step];
  return [{ raster: part, covers: { x, y, width: part.width * step, height: part.height * step } }];
}
