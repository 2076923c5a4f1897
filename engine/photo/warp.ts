import { pageToPhoto, type Frame } from '@/lib/model/frame';
import { clamp, type Size } from '@/lib/model/geometry';
import { createRaster, pixelsOf, type Raster } from '../raster';
import { LANES } from './planes';

/** The frame's map is worked out at the corners of cells this many pixels wide, and taken as linear between them. */
const CELL = 16;
/** Places in the photo are whole numbers, with 12 bits for the part of a pixel. */
const PARTS = 1 << 12;

/** Cuts the page out of its photo, flat and turned. It goes cell by cell, which keeps a turned page's reads in the cache. */
export function warp(photo: Raster, frame: Frame, { width, height }: Size): Raster {
  const page = createRaster(width, height);
  const [from, to] = [pixelsOf(photo), pixelsOf(page)];
  const toPhoto = pageToPhoto(frame);
  const within = (fraction: number, length: number) => PARTS * clamp(fraction * length - 0.5, 0.01, length - 1.01);
  const cornersAt = (y: number) =>
    Array.from({ length: Math.ceil(width / CELL) + 1 }, (_, column) => {
      const x = Math.min(column * CELL, width);
      const point = toPhoto({ x: ((x + 0.5) / width) * frame.size.width, y: ((y + 0.5) / height) * frame.size.height });
      return { x: within(point.x, photo.width), y: within(point.y, photo.height) };
    });

  for (let top = 0, upper = cornersAt(0); top < height; top += CELL) {
    const rows = Math.min(CELL, height - top);
    const lower = cornersAt(top + rows);
    for (let left = 0, i = 0; left < width; left += CELL, i++) {
      const count = Math.min(CELL, width - left);
      for (let row = 0; row < rows; row++) {
        const share = row / rows;
        const x = upper[i].x + (lower[i].x - upper[i].x) * share;
        const y = upper[i].y + (lower[i].y - upper[i].y) * share;
        const stepX = (upper[i + 1].x + (lower[i + 1].x - upper[i + 1].x) * share - x) / count;
        const stepY = (upper[i + 1].y + (lower[i + 1].y - upper[i + 1].y) * share - y) / count;
        sampleRun(from, photo.width, x | 0, y | 0, stepX | 0, stepY | 0, to, (top + row) * width + left, count);
      }
    }
    upper = lower;
  }
  return page;
}

// prettier-ignore
function sampleRun(
  from: Int32Array, stride: number, x: number, y: number, stepX: number, stepY: number,
  to: Int32Array, start: number, count: number,
) {
  for (let at = start; at < start + count; at++, x += stepX, y += stepY) {
    const i = (y >> 12) * stride + (x >> 12);
    const across = (x >> 4) & 255;
    to[at] = mix(mix(from[i], from[i + 1], across), mix(from[i + stride], from[i + stride + 1], across), (y >> 4) & 255);
  }
}

function mix(a: number, b: number, weight: number) {
  const redBlue = (Math.imul(a & LANES, 256 - weight) + Math.imul(b & LANES, weight) + 0x800080) >>> 8;
  const green = ((a & 0xff00) * (256 - weight) + (b & 0xff00) * weight + 0x8000) >> 8;
  return (redBlue & LANES) | (green & 0xff00) | 0xff000000;
}
