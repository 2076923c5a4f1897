import { clamp } from '@/lib/model/geometry';
import { createRaster, pixelOf, pixelsOf, type Raster, type Rgb } from '@/engine/raster';
import { channelsLike, quantileOf, type Channels } from '../grid/cells';
import { dilated } from '../grid/morphology';
import type { Ink } from './findInk';
import type { Survey } from './survey';

const FEWEST_ODD_CELLS = 6;

/** The colour at the heart of the strokes around each listed cell. Their pale rims count for next to nothing. */
function strokeColours({ page, darkest, darkestAt }: Survey, ink: Ink, listed: number[]): Channels {
  const { width, height, values: inked } = ink.cells;
  const colours = channelsLike(darkest);
  for (const cell of listed) {
    const x = cell % width;
    const y = (cell - x) / width;
    let [red, green, blue, total] = [0, 0, 0, 0];
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let i = row * width + Math.max(0, x - 1); i <= row * width + Math.min(width - 1, x + 1); i++) {
        if (!inked[i]) continue;
        const contrast = 256 - darkest.values[i];
        const weight = contrast * contrast * contrast * contrast;
        const at = darkestAt[i] * 4;
        red += weight * page.data[at];
        green += weight * page.data[at + 1];
        blue += weight * page.data[at + 2];
        total += weight;
      }
    }
    colours[0].values[cell] = red / total + 0.5;
    colours[1].values[cell] = green / total + 0.5;
    colours[2].values[cell] = blue / total + 0.5;
  }
  return colours;
}

function quantileAmong(cells: number[], valueOf: (cell: number) => number, share: number) {
  const histogram = new Uint32Array(256);
  for (const cell of cells) histogram[valueOf(cell)]++;
  return quantileOf(histogram, share);
}

/** The last cells hang over the page's edge, while a reader stretches the picture over exactly the page. */
function alignedWithPage(cells: Raster, { page, side }: Survey): Raster {
  const { width, height } = cells;
  const aligned = createRaster(width, height);
  const [from, to] = [pixelsOf(cells), pixelsOf(aligned)];
  const cellAt = (index: number, count: number, pixels: number) => Math.floor(((index + 0.5) * pixels) / count / side);
  for (let y = 0; y < height; y++) {
    const row = cellAt(y, height, page.height) * width;
    for (let x = 0; x < width; x++) to[y * width + x] = from[row + cellAt(x, width, page.width)];
  }
  return aligned;
}

/** The one colour of all the ink, or else a small picture of its colours to be shown through the stencil. */
export function inkColour(survey: Survey, ink: Ink): Rgb | Raster {
  const near = dilated(ink.cells, 1).values;
  const listed: number[] = [];
  for (let cell = 0; cell < near.length; cell++) if (near[cell]) listed.push(cell);
  const inked = listed.filter((cell) => ink.cells.values[cell]);
  const colours = strokeColours(survey, ink, listed).map((channel) => channel.values);
  const usual = colours.map((channel) => quantileAmong(inked, (cell) => channel[cell], 0.4)) as Rgb;

  const oddness = new Uint8ClampedArray(near.length);
  for (const cell of listed) {
    const red = colours[0][cell] - usual[0];
    const green = colours[1][cell] - usual[1];
    const blue = colours[2][cell] - usual[2];
    oddness[cell] = Math.abs(red + 2 * green + blue) / 6 + Math.max(red, green, blue) - Math.min(red, green, blue);
  }
  // Focus and noise vary a photograph's one ink more than a designer varies a file's two.
  const tolerance = Math.min(32, 10 + 1.5 * quantileAmong(inked, (cell) => oddness[cell], 0.5));
  if (inked.filter((cell) => oddness[cell] > 1.5 * tolerance).length < FEWEST_ODD_CELLS) return usual;

  const picture = createRaster(ink.cells.width, ink.cells.height);
  pixelsOf(picture).fill(pixelOf(...usual));
  for (const cell of listed) {
    const own = clamp(oddness[cell] / tolerance - 1, 0, 1);
    for (let c = 0; own > 0 && c < 3; c++) picture.data[cell * 4 + c] += own * (colours[c][cell] - usual[c]);
  }
  return alignedWithPage(picture, survey);
}
