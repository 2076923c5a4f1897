import { clamp, scaleRect, type Rect, type Size } from '@/lib/model/geometry';
import { copyOf, fillRect, type Raster, type Rgb } from '../raster';
import { quantileOf } from './grid/cells';

/** Every pixel that a box on the page touches. */
export function pixelsUnder(box: Rect<'page'>, page: Size, { width, height }: Size): Rect<'pixel'> {
  const exact = scaleRect(box, width / page.width, height / page.height);
  const x = clamp(Math.floor(exact.x), 0, width);
  const y = clamp(Math.floor(exact.y), 0, height);
  return {
    x,
    y,
    width: clamp(Math.ceil(exact.x + exact.width), x, width) - x,
    height: clamp(Math.ceil(exact.y + exact.height), y, height) - y,
  };
}

/** A copy with the boxes solid black. Whatever is made from it cannot depend on what they covered. */
export function blackedOut(raster: Raster, page: Size, boxes: Rect<'page'>[]): Raster {
  if (boxes.length === 0) return raster;
  const copy = copyOf(raster);
  for (const box of boxes) fillRect(copy, pixelsUnder(box, page, raster), [0, 0, 0]);
  return copy;
}

function colourAround({ width, height, data }: Raster, box: Rect<'pixel'>) {
  const histograms = [0, 1, 2].map(() => new Uint32Array(256));
  const count = (x: number, y: number) =>
    histograms.forEach(
      (levels, c) => levels[data[(clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)) * 4 + c]]++,
    );
  for (let x = box.x; x < box.x + box.width; x++) for (const y of [box.y - 1, box.y + box.height]) count(x, y);
  for (let y = box.y; y < box.y + box.height; y++) for (const x of [box.x - 1, box.x + box.width]) count(x, y);
  return histograms.map((levels) => quantileOf(levels, 0.5)) as Rgb;
}

/**
 * A copy with each box in the one colour that surrounds it, to go under a drawn black box: black pixels would ring
 * in a JPEG. All are wiped before any colour is taken, so nothing made from it can depend on what they covered.
 */
export function blanked(raster: Raster, boxes: Rect<'pixel'>[]): Raster {
  if (boxes.length === 0) return raster;
  const copy = copyOf(raster);
  for (const box of boxes) fillRect(copy, box, [255, 255, 255]);
  for (const box of boxes) fillRect(copy, box, colourAround(copy, box));
  return copy;
}
