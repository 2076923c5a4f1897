import type { Size } from '@/lib/model/geometry';
import { createRaster, pixelsOf, type Raster } from '../raster';

export const LANES = 0x00ff00ff;

export function fittedTo({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A small copy for analysis. Each pixel is the mean of up to 16 spread over its area. */
export function thumbnailOf(raster: Raster, longestSide: number): Raster {
  const { width, height } = fittedTo(raster, longestSide);
  if (width === raster.width && height === raster.height) return raster;
  const small = createRaster(width, height);
  const [from, to] = [pixelsOf(raster), pixelsOf(small)];
  const halvings = raster.width > 2 * width ? 2 : 1;
  const taps = 1 << halvings;
  const spread = (count: number, length: number) =>
    Int32Array.from({ length: count * taps }, (_, i) => ((i + 0.5) * length) / (count * taps));
  const [columns, rows] = [spread(width, raster.width), spread(height, raster.height)];
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let redBlue = 0;
      let green = 0;
      for (let j = 0; j < taps; j++) {
        const row = rows[y * taps + j] * raster.width;
        for (let i = 0; i < taps; i++) {
          const word = from[row + columns[x * taps + i]];
          redBlue += word & LANES;
          green += word & 0xff00;
        }
      }
      to[at++] = ((redBlue >> (2 * halvings)) & LANES) | ((green >> (2 * halvings)) & 0xff00) | 0xff000000;
    }
  }
  return small;
}
