import { createPlane, pixelsOf, type Plane, type Raster } from '@/engine/raster';
import { brightnessOf, cellColours, cellSide, luma, planeLike, type Channels } from '../grid/cells';
import { closed, larger, smaller } from '../grid/morphology';

const CELLS_ACROSS = 400;
const STROKE_RADIUS = 3;

/** A page seen in cells of about half a millimetre. */
export interface Survey {
  page: Raster;
  /** The page's brightness, pixel by pixel. */
  grey: Plane;
  side: number;
  mean: Plane;
  darkest: Plane;
  lightest: Plane;
  /** Which pixel is each cell's darkest. */
  darkestAt: Int32Array;
  /** What thin strokes are printed on. */
  ground: Channels;
  groundLevel: Plane;
}

export function survey(page: Raster): Survey {
  const { width, height } = page;
  const side = Math.max(2, cellSide(page, CELLS_ACROSS));
  const colours = cellColours(page, side);
  const grey = createPlane(width, height);
  const [darkest, lightest] = [planeLike(colours[0]), planeLike(colours[0])];
  const darkestAt = new Int32Array(darkest.values.length);
  const pixels = pixelsOf(page);
  const [red, green, blue] = colours.map((channel) => channel.values);
  const levels = grey.values.fill(255);
  for (let top = 0, cell = 0; top < height; top += side) {
    const rows = Math.min(side, height - top);
    for (let left = 0; left < width; left += side, cell++) {
      if ((red[cell] & green[cell] & blue[cell]) === 255) {
        darkest.values[cell] = lightest.values[cell] = 255;
        continue;
      }
      const columns = Math.min(side, width - left);
      // The level in the high byte and the place in the low ones, so that one comparison finds both.
      let low = 1 << 24;
      let high = 0;
      for (let row = 0, start = top * width + left; row < rows; row++, start += width) {
        for (let column = 0; column < columns; column++) {
          const pixel = pixels[start + column];
          const level = luma(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255);
          levels[start + column] = level;
          low = smaller(low, (level << 16) | (row << 8) | column);
          high = larger(high, level);
        }
      }
      darkest.values[cell] = low >> 16;
      lightest.values[cell] = high;
      darkestAt[cell] = (top + ((low >> 8) & 255)) * width + left + (low & 255);
    }
  }
  const ground = colours.map((channel) => closed(channel, STROKE_RADIUS));
  const [mean, groundLevel] = [colours, ground].map(brightnessOf);
  return { page, grey, side, mean, darkest, lightest, darkestAt, ground, groundLevel };
}
