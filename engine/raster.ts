import type { Bytes } from '@/lib/model/bytes';
import type { Rect, Size } from '@/lib/model/geometry';

/** Opaque RGBA pixels, row by row. An ImageData is one. */
export interface Raster extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** One byte a pixel. */
export interface Plane extends Size {
  values: Bytes;
}

export const createRaster = (width: number, height: number): Raster => ({
  width,
  height,
  data: new Uint8ClampedArray(width * height * 4),
});

export const createPlane = (width: number, height: number): Plane => ({
  width,
  height,
  values: new Uint8Array(width * height),
});

export type Rgb = [number, number, number];

/** A raster's pixels as one word each, red in the lowest byte. */
export const pixelsOf = ({ width, height, data }: Raster) =>
  new Int32Array(data.buffer, data.byteOffset, width * height);

export const pixelOf = (red: number, green: number, blue: number) => red | (green << 8) | (blue << 16) | (255 << 24);

export const WHITE = pixelOf(255, 255, 255);

export const copyOf = ({ width, height, data }: Raster): Raster => ({ width, height, data: data.slice() });

/** The rectangle is in whole pixels and within the raster. */
export function fillRect(raster: Raster, { x, y, width, height }: Rect<'pixel'>, colour: Rgb) {
  const pixels = pixelsOf(raster);
  for (let row = y; row < y + height && width > 0; row++) {
    pixels.fill(pixelOf(...colour), row * raster.width + x, row * raster.width + x + width);
  }
}

export function lumaOf({ width, height, data }: Raster): Plane {
  const plane = createPlane(width, height);
  const { values } = plane;
  for (let i = 0, at = 0; i < values.length; i++, at += 4) {
    values[i] = (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2] + 128) >> 8;
  }
  return plane;
}
