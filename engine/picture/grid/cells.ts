import type { Size } from '@/lib/model/geometry';
import { createPlane, pixelsOf, type Plane, type Raster } from '@/engine/raster';

/** Red, green and blue. */
export type Channels = Plane[];

export const luma = (red: number, green: number, blue: number) => (77 * red + 150 * green + 29 * blue + 128) >> 8;

/** The side in pixels of the cells that cut a page into about `across` × `across`, whatever its shape. */
export const cellSide = ({ width, height }: Size, across: number) =>
  Math.max(1, Math.round(Math.sqrt(width * height) / across));

export const gridOf = ({ width, height }: Size, side: number): Size => ({
  width: Math.ceil(width / side),
  height: Math.ceil(height / side),
});

export const planeLike = ({ width, height }: Size) => createPlane(width, height);
export const channelsLike = (size: Size): Channels => [planeLike(size), planeLike(size), planeLike(size)];

/** Each cell's mean colour. A cell is 16 pixels across at most, so that two sums fit in one word. */
export function cellColours(page: Raster, side: number): Channels {
  const { width, height } = page;
  const channels = channelsLike(gridOf({ width, height }, side));
  const [red, green, blue] = channels.map((channel) => channel.values);
  const pixels = pixelsOf(page);
  for (let top = 0, cell = 0; top < height; top += side) {
    const rows = Math.min(side, height - top);
    for (let left = 0; left < width; left += side, cell++) {
      const columns = Math.min(side, width - left);
      let redAndBlue = 0;
      let greens = 0;
      for (let row = 0, start = top * width + left; row < rows; row++, start += width) {
        for (let i = start; i < start + columns; i++) {
          redAndBlue = (redAndBlue + (pixels[i] & 0xff00ff)) | 0;
          greens += pixels[i] & 0xff00;
        }
      }
      const share = 1 / (rows * columns);
      red[cell] = (redAndBlue & 0xffff) * share + 0.5;
      green[cell] = (greens >> 8) * share + 0.5;
      blue[cell] = (redAndBlue >>> 16) * share + 0.5;
    }
  }
  return channels;
}

export function brightnessOf(channels: Channels): Plane {
  const [red, green, blue] = channels.map((channel) => channel.values);
  const plane = planeLike(channels[0]);
  for (let i = 0; i < red.length; i++) plane.values[i] = luma(red[i], green[i], blue[i]);
  return plane;
}

/** The level below which a share of a histogram's count lies. */
export function quantileOf(histogram: Uint32Array, share: number) {
  let left = share * histogram.reduce((sum, count) => sum + count, 0);
  return Math.max(
    0,
    histogram.findIndex((count) => count > 0 && (left -= count) <= 0),
  );
}

export function histogramOf(values: Uint8Array) {
  const histogram = new Uint32Array(256);
  for (let i = 0; i < values.length; i++) histogram[values[i]]++;
  return histogram;
}
