import type { Filter } from '@/lib/model/page';
import { createRaster, pixelOf, pixelsOf, WHITE, type Raster } from '../raster';
import { luma, planeLike, quantileOf } from './grid/cells';
import { closed, dilated } from './grid/morphology';
import { findInk, OUTLINE } from './layers/findInk';
import { survey } from './layers/survey';

const SAMPLE_STRIDE = 7;
const MOST_BLACK_POINT = 96;
const GAMMA = 1.15;
const BLACK_GROUND = 115;
const LEAST_MARK_CONTRAST = 40;
/** Keeps about a pixel of grey along each outline, so that black and white text is not jagged on a screen. */
const OUTLINE_STEEPNESS = 7;

const lumaOfPixel = (pixel: number) => luma(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255);

/** Glare and blur turn black ink grey. This curve takes most of that back. */
function toneCurve(page: Raster) {
  const pixels = pixelsOf(page);
  const histogram = new Uint32Array(256);
  for (let i = 0; i < pixels.length; i += SAMPLE_STRIDE) histogram[lumaOfPixel(pixels[i])]++;
  const black = Math.min(MOST_BLACK_POINT, 0.8 * quantileOf(histogram.subarray(0, 224), 0.04));
  return Uint8ClampedArray.from(histogram, (_, level) => 255 * (Math.max(0, level - black) / (255 - black)) ** GAMMA);
}

function toned(page: Raster, inColour: boolean) {
  const curve = toneCurve(page);
  const result = createRaster(page.width, page.height);
  const [from, to] = [pixelsOf(page), pixelsOf(result)];
  for (let i = 0; i < from.length; i++) {
    const pixel = from[i];
    if (pixel === WHITE) to[i] = WHITE;
    else if (inColour) to[i] = pixelOf(curve[pixel & 255], curve[(pixel >> 8) & 255], curve[(pixel >> 16) & 255]);
    else to[i] = (curve[lumaOfPixel(pixel)] * 0x010101) | (255 << 24);
  }
  return result;
}

function blackAndWhite(page: Raster) {
  const seen = survey(page);
  const dark = planeLike(seen.groundLevel);
  seen.groundLevel.values.forEach((level, i) => (dark.values[i] = level < BLACK_GROUND ? 1 : 0));
  const { depth } = findInk(seen, { solid: dilated(closed(dark, 6), 1), leastContrast: LEAST_MARK_CONTRAST });
  const greys = Uint8ClampedArray.from({ length: 256 }, (_, value) => 128 - (value - OUTLINE) * OUTLINE_STEEPNESS);
  const shades = Int32Array.from(greys, (grey) => pixelOf(grey, grey, grey));
  const result = createRaster(page.width, page.height);
  const to = pixelsOf(result);
  for (let i = 0; i < to.length; i++) to[i] = shades[depth.values[i]];
  return result;
}

/** Each takes the evenly lit page. */
export const FILTER_LOOKS: Record<Exclude<Filter, 'original'>, (page: Raster) => Raster> = {
  colour: (page) => toned(page, true),
  grey: (page) => toned(page, false),
  blackWhite: blackAndWhite,
};
