import type { Rect, Turn } from '@/lib/model/geometry';
import { createPlane, pixelsOf, WHITE, type Plane, type Raster } from '../raster';

/** Halfway between luma and the darkest channel, so that yellow and orange print still count as ink. */
export function greyOf(raster: Raster) {
  const plane = createPlane(raster.width, raster.height);
  const pixels = pixelsOf(raster);
  const values = plane.values.fill(255);
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i];
    if (pixel === WHITE) continue;
    const red = pixel & 255;
    const green = (pixel >> 8) & 255;
    const blue = (pixel >> 16) & 255;
    values[i] = (77 * red + 150 * green + 29 * blue + 256 * Math.min(red, green, blue)) >> 9;
  }
  return plane;
}

/** Every `step`th mean of four pixels: half the size with a step of 2, and only less grain with 1. */
function softened({ width, height, values }: Plane, step: 1 | 2) {
  const soft = createPlane(
    Math.max(1, Math.floor((width - 2) / step) + 1),
    Math.max(1, Math.floor((height - 2) / step) + 1),
  );
  const out = soft.values;
  for (let y = 0, i = 0; y < soft.height; y++) {
    for (let x = 0, at = y * step * width; x < soft.width; x++, at += step) {
      out[i++] = (values[at] + values[at + 1] + values[at + width] + values[at + width + 1] + 2) >> 2;
    }
  }
  return soft;
}

const MOST_LAYOUT_PIXELS = 4_000_000;

/** The page at the size at which its letters are located, and how many of its own pixels make one of these. */
export function layoutOf(page: Plane) {
  const step = page.width * page.height > MOST_LAYOUT_PIXELS ? 2 : 1;
  return { layout: softened(page, step), step };
}

export function turnedPlane(plane: Plane, quarters: Turn) {
  if (quarters === 0) return plane;
  const { width, height, values } = plane;
  if (quarters === 2) return { width, height, values: values.slice().reverse() };
  const turned = createPlane(height, width);
  const out = turned.values;
  const stride = quarters === 1 ? -width : width;
  for (let y = 0, i = 0; y < width; y++) {
    let at = quarters === 1 ? (height - 1) * width + y : width - 1 - y;
    for (let x = 0; x < height; x++, at += stride) out[i++] = values[at];
  }
  return turned;
}

export function whiten({ width, height, values }: Plane, box: Rect<'fraction'>) {
  const left = Math.max(0, Math.floor(box.x * width));
  const right = Math.min(width, Math.max(left, Math.ceil((box.x + box.width) * width)));
  const bottom = Math.min(height, (box.y + box.height) * height);
  for (let y = Math.max(0, Math.floor(box.y * height)); y < bottom; y++) {
    values.fill(255, y * width + left, y * width + right);
  }
}
