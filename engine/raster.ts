import type { Bytes } from '@/lib/model/bytes';
import type { Size } from '@/lib/model/geometry';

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

export function lumaOf({ width, height, data }: Raster): Plane {
  const plane = createPlane(width, height);
  const { values } = plane;
  for (let i = 0, at = 0; i < values.length; i++, at += 4) {
    values[i] = (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2] + 128) >> 8;
  }
  return plane;
}
