import { clamp } from '@/lib/model/geometry';
import { createRaster, pixelOf, pixelsOf, type Raster } from '@/engine/raster';
import type { Channels } from '../grid/cells';
import { smaller } from '../grid/morphology';

const GAIN_BITS = 12;
/** The gain that takes each level to white, with a little over for the rounding on the way. */
const GAINS = Int32Array.from({ length: 256 }, (_, level) => (255 << GAIN_BITS) / Math.max(1, level) + 8);

function gainsOfRow(white: Channels, row: number, gains: Int32Array) {
  const { width, height } = white[0];
  const at = clamp(row, 0, height - 1);
  const upper = Math.floor(at) * width;
  const lower = Math.ceil(at) * width;
  const weight = Math.round((at % 1) * 256);
  for (let channel = 0; channel < 3; channel++) {
    const { values } = white[channel];
    for (let x = 0; x < width; x++) {
      gains[x * 3 + channel] = (GAINS[values[upper + x]] * (256 - weight) + GAINS[values[lower + x]] * weight) >> 8;
    }
  }
  gains.copyWithin(width * 3, width * 3 - 3, width * 3);
}

function brightenRow(from: Int32Array, to: Int32Array, gains: Int32Array, side: number) {
  const perPixel = Math.round(256 / side);
  // Each stretch runs from the centre of one cell to the centre of the next.
  for (let cell = 0, x = 0, end = (side + 1) >> 1; x < from.length; cell += 3, end += side) {
    const before = cell === 0 ? 0 : cell - 3;
    let red = gains[before];
    let green = gains[before + 1];
    let blue = gains[before + 2];
    const redStep = ((gains[cell] - red) * perPixel) >> 8;
    const greenStep = ((gains[cell + 1] - green) * perPixel) >> 8;
    const blueStep = ((gains[cell + 2] - blue) * perPixel) >> 8;
    for (const last = smaller(end, from.length); x < last; x++) {
      const pixel = from[x];
      red += redStep;
      green += greenStep;
      blue += blueStep;
      to[x] = pixelOf(
        smaller(((pixel & 255) * red) >> GAIN_BITS, 255),
        smaller((((pixel >> 8) & 255) * green) >> GAIN_BITS, 255),
        smaller((((pixel >> 16) & 255) * blue) >> GAIN_BITS, 255),
      );
    }
  }
}

/** Scales each pixel so that the colour given for its cell would come out white. */
export function divided(page: Raster, white: Channels, side: number): Raster {
  const { width, height } = page;
  const result = createRaster(width, height);
  const [from, to] = [pixelsOf(page), pixelsOf(result)];
  const gains = new Int32Array((white[0].width + 1) * 3);
  for (let y = 0, start = 0; y < height; y++, start += width) {
    gainsOfRow(white, (y + 0.5) / side - 0.5, gains);
    brightenRow(from.subarray(start, start + width), to.subarray(start, start + width), gains, side);
  }
  return result;
}
