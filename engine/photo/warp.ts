import { pageToPhoto, type Frame } from '@/lib/model/frame';
import type { Size } from '@/lib/model/geometry';
import { createRaster, type Raster } from '../raster';
import { LANES, wordsOf } from './planes';

/** The frame's map is worked out at the corners of cells this many pixels wide, and taken as linear between them. */
const CELL = 16;

/** Cuts the page out of its photo, flat and turned. */
export function warp(photo: Raster, frame: Frame, { width, height }: Size): Raster {
  const page = createRaster(width, height);
  const [from, to] = [wordsOf(photo), wordsOf(page)];
  const toPhoto = pageToPhoto(frame);
  const stride = photo.width;
  const [lastX, lastY] = [photo.width - 1.001, photo.height - 1.001];
  const locate = (x: number, y: number) => {
    const point = toPhoto({ x: ((x + 0.5) / width) * frame.size.width, y: ((y + 0.5) / height) * frame.size.height });
    return [point.x * photo.width - 0.5, point.y * photo.height - 0.5];
  };
  for (let y = 0; y < height; y++) {
    let [nextX, nextY] = locate(0, y);
    for (let left = 0; left < width; left += CELL) {
      let [u, v] = [nextX, nextY];
      [nextX, nextY] = locate(left + CELL, y);
      const [du, dv] = [(nextX - u) / CELL, (nextY - v) / CELL];
      for (let at = y * width + left, end = at + Math.min(CELL, width - left); at < end; at++, u += du, v += dv) {
        const fx = (Math.max(0, Math.min(lastX, u)) * 256) | 0;
        const fy = (Math.max(0, Math.min(lastY, v)) * 256) | 0;
        const i = (fy >> 8) * stride + (fx >> 8);
        const wx = fx & 255;
        to[at] = mix(mix(from[i], from[i + 1], wx), mix(from[i + stride], from[i + stride + 1], wx), fy & 255);
      }
    }
  }
  return page;
}

function mix(a: number, b: number, weight: number) {
  const redBlue = (Math.imul(a & LANES, 256 - weight) + Math.imul(b & LANES, weight) + 0x800080) >>> 8;
  const green = ((a & 0xff00) * (256 - weight) + (b & 0xff00) * weight + 0x8000) >> 8;
  return (redBlue & LANES) | (green & 0xff00) | 0xff000000;
}
