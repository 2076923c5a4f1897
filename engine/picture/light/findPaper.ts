import type { Plane } from '@/engine/raster';
import { planeLike, type Channels } from '../grid/cells';
import { dilated, flooded, larger, opened } from '../grid/morphology';
import { mark, meanOver, regionsOf, type Region } from '../grid/regions';

/** Levels as hundredths of a natural logarithm, in which a change of light adds the same everywhere. */
const LOG = Int16Array.from({ length: 256 }, (_, level) => 100 * Math.log(level + 12));
const logOf = (level: number) => LOG[Math.round(level)];

const LEAST_STEP = 5;
/** In levels. Deep in a shadow, the sensor's noise alone makes such a step. */
const NOISE = 5;
/** Print reaches its full step within two cells. A shadow's edge takes much longer. */
const WIDE_REACH = 4;
/** How far two lamps, or a lamp and a window, can pull the hue of one sheet apart. */
const MOST_CAST = 30;
const FILL_CAST = 7;
const LEAST_BASIN_DEPTH = 9;
/** As a share of the paper's level. Where shadows cross they also make a pond, but a shallow one. */
const LEAST_PICTURE_DEPTH = 0.12;

function markSteps({ width, height, values }: Plane, steps: Uint8Array) {
  for (const [stride, length] of [
    [1, width],
    [width, height],
  ]) {
    for (let y = 0, i = 0; y < height; y++) {
      for (let x = 0; x < width; x++, i++) {
        const at = stride === 1 ? x : y;
        if (at === 0 || at === length - 1) continue;
        const step = Math.abs(LOG[values[i + stride]] - LOG[values[i - stride]]);
        if (step < LEAST_STEP || Math.abs(values[i + stride] - values[i - stride]) <= NOISE) continue;
        const before = values[i - stride * Math.min(WIDE_REACH, at)];
        const after = values[i + stride * Math.min(WIDE_REACH, length - 1 - at)];
        if (step >= 0.5 * Math.abs(LOG[after] - LOG[before])) steps[i] = 1;
      }
    }
  }
}

function flipped({ width, height, values }: Plane): Plane {
  const result = planeLike({ width, height });
  for (let i = 0; i < values.length; i++) result.values[i] = values[i] ^ 1;
  return result;
}

const castBetween = (a: number[], b: number[]) => {
  const [red, green, blue] = a.map((level, channel) => logOf(level) - logOf(b[channel]));
  return Math.max(red, green, blue) - Math.min(red, green, blue);
};

/** Marks what has a hue that no lamp would give this paper. */
function markColoured(ground: Channels, paperColour: number[], print: Uint8Array) {
  const [red, green, blue] = ground.map((channel) => channel.values);
  const [paperRed, paperGreen, paperBlue] = paperColour.map(logOf);
  for (let i = 0; i < print.length; i++) {
    const middle = LOG[green[i]] - paperGreen;
    const warm = LOG[red[i]] - paperRed - middle;
    const cold = LOG[blue[i]] - paperBlue - middle;
    if (larger(Math.abs(warm - cold), larger(Math.abs(warm), Math.abs(cold))) > MOST_CAST - Math.min(0, middle) / 4)
      print[i] = 1;
  }
}

/** A shadow runs off the page, while a photograph lies in it like a pond, even where its outline fades. */
function markPictures(brightness: Plane, steps: Plane, paperLevel: number, print: Plane) {
  const water = flooded(brightness);
  const level = water.values;
  const basins = planeLike(brightness);
  for (let i = 0; i < level.length; i++) {
    if (LOG[level[i]] - LOG[brightness.values[i]] >= LEAST_BASIN_DEPTH) basins.values[i] = 1;
  }
  for (const basin of regionsOf(basins)) {
    if (meanOver(basin, water) - meanOver(basin, brightness) < LEAST_PICTURE_DEPTH * paperLevel) continue;
    if (meanOver(basin, steps) * basin.cells.length >= 0.8 * basin.outline) mark(basin, print);
  }
}

/** The brightest ground across the steps that bound an area. */
function brighterSide({ cells }: Region, steps: Plane, brightness: Plane, around: Plane) {
  let [own, other] = [0, 0];
  for (const i of cells) {
    if (!(steps.values[i - 1] | steps.values[i + 1] | steps.values[i - steps.width] | steps.values[i + steps.width]))
      continue;
    own += brightness.values[i];
    other += around.values[i];
  }
  return other / (own || 1);
}

export interface Paper {
  /** 1 where the ground is bare paper, in whatever light. */
  mask: Plane;
  colour: number[];
}

/** Tells paper in shadow from fills, pictures and large type. `ground` is the page without its thin strokes. */
export function findPaper(ground: Channels, brightness: Plane): Paper {
  const steps = planeLike(brightness);
  for (const channel of ground) markSteps(channel, steps.values);
  const areas = regionsOf(flipped(steps)).map((region) => ({
    region,
    colour: ground.map((channel) => meanOver(region, channel)),
    level: meanOver(region, brightness),
  }));
  if (areas.length === 0) return { mask: planeLike(steps), colour: [0, 0, 0] };
  const weightOf = ({ region, colour, level }: (typeof areas)[number]) =>
    region.cells.length * level ** 2 * (Math.min(...colour) / (Math.max(...colour) + 1)) ** 2;
  const sheet = areas.reduce((best, area) => (weightOf(area) > weightOf(best) ? area : best));

  const print = { ...steps, values: steps.values.slice() };
  const around = dilated(brightness, 4);
  for (const { region, colour, level } of areas) {
    if (region === sheet.region) continue;
    const cast = castBetween(colour, sheet.colour);
    const isFacet =
      region.onBorder > 0.1 * Math.sqrt(region.cells.length) &&
      region.cells.length > 0.004 * steps.values.length &&
      level > 0.5 * sheet.level &&
      cast < MOST_CAST;
    const isWindow =
      level > 0.85 * sheet.level && cast < FILL_CAST && brighterSide(region, steps, brightness, around) < 1.04;
    if (!isFacet && !isWindow) mark(region, print);
  }
  markColoured(ground, sheet.colour, print.values);
  markPictures(brightness, steps, sheet.level, print);
  // What is left of a step with paper on both sides, such as a crease, is too thin to be print.
  return { mask: flipped(dilated(opened(print, 3), 1)), colour: sheet.colour };
}
