import { clamp, scaleRect, type Rect, type Size } from '@/lib/model/geometry';
import type { Raster } from '../raster';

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
  const data = raster.data.slice();
  const pixels = new Uint32Array(data.buffer);
  const [black] = new Uint32Array(Uint8Array.of(0, 0, 0, 255).buffer);
  for (const { x, y, width, height } of boxes.map((box) => pixelsUnder(box, page, raster))) {
    for (let row = y; row < y + height; row++)
      pixels.fill(black, row * raster.width + x, row * raster.width + x + width);
  }
  return { width: raster.width, height: raster.height, data };
}
