import { closed } from '@/engine/picture/grid/morphology';
import { createPlane, lumaOf, type Raster } from '@/engine/raster';
import type { Point, Size } from '@/lib/model/geometry';

export type Spot = Point<'pixel'>;

/** What a small copy of the photo shows at each pixel, once its print is wiped away. */
export interface Scene extends Size {
  light: Uint8Array;
  /** The two axes of colour, around 128. */
  red: Uint8Array;
  blue: Uint8Array;
  /** The share of the light that print takes away. */
  ink: Float32Array;
  /** How fast the colour changes, in grey levels a pixel. */
  slope: Float32Array;
  /** From 0 to 1: how clearly one surface ends here. */
  edge: Float32Array;
  /** Which way the side that is more like paper lies, in 256ths of a turn. */
  facing: Uint8Array;
}

/** Colour is quieter than light, and no shadow changes it much, so it counts for more. */
const COLOUR_GAIN = 2;
/** The slope at which an edge counts half. */
const FAINT_EDGE = 2.5;
/** How far to either side of an edge the surface must have become calm. */
const CALM_DISTANCE = 4;

export const COSINES = Float32Array.from({ length: 256 }, (_, i) => Math.cos((i * Math.PI) / 128));
export const SINES = Float32Array.from({ length: 256 }, (_, i) => Math.sin((i * Math.PI) / 128));

export const facingOf = (x: number, y: number) => Math.round((Math.atan2(y, x) * 128) / Math.PI) & 255;

/** The index of the pixel at a place, or -1 outside the scene. */
export const indexAt = ({ width, height }: Size, x: number, y: number) =>
  x >= 0 && y >= 0 && x < width && y < height ? (y | 0) * width + (x | 0) : -1;

/** A 1-2-1 blur in both directions. */
function softened(values: Uint8Array, width: number) {
  const result = Float32Array.from(values);
  for (let y = width; y < values.length - width; y += width) {
    for (let at = y + 1; at < y + width - 1; at++) {
      const beside = values[at - 1] + values[at + 1] + values[at - width] + values[at + width];
      const corners = values[at - width - 1] + values[at - width + 1] + values[at + width - 1] + values[at + width + 1];
      result[at] = (4 * values[at] + 2 * beside + corners) / 16;
    }
  }
  return result;
}

function measureSlopes({ width, height, light, red, blue, slope, facing }: Scene) {
  const [l, r, b] = [light, red, blue].map((values) => softened(values, width));
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      const lx = l[at + 1] - l[at - 1];
      const ly = l[at + width] - l[at - width];
      const rx = (r[at + 1] - r[at - 1]) * COLOUR_GAIN;
      const ry = (r[at + width] - r[at - width]) * COLOUR_GAIN;
      const bx = (b[at + 1] - b[at - 1]) * COLOUR_GAIN;
      const by = (b[at + width] - b[at - width]) * COLOUR_GAIN;
      // Paper is lighter than its surroundings, and bluer than wood or skin.
      const paperX = lx + 0.5 * (bx - rx);
      const paperY = ly + 0.5 * (by - ry);
      const ls = lx * paperX + ly * paperY;
      const rs = rx * paperX + ry * paperY;
      const bs = bx * paperX + by * paperY;
      slope[at] = Math.sqrt(lx * lx + ly * ly + rx * rx + ry * ry + bx * bx + by * by) / 2;
      if (slope[at] > 0.5) facing[at] = facingOf(lx * ls + rx * rs + bx * bs, ly * ls + ry * rs + by * bs);
    }
  }
}

/** A slope is an edge where at least one side of it is calm: that leaves out foliage, carpet and soft shadows. */
function markEdges(scene: Scene) {
  const { width, height, slope, facing, edge } = scene;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      if (slope[at] <= 0.5) continue;
      const dx = COSINES[facing[at]] * CALM_DISTANCE;
      const dy = SINES[facing[at]] * CALM_DISTANCE;
      const ahead = indexAt(scene, x + 0.5 + dx, y + 0.5 + dy);
      const behind = indexAt(scene, x + 0.5 - dx, y + 0.5 - dy);
      const unrest = Math.min(slope[ahead < 0 ? at : ahead], slope[behind < 0 ? at : behind]);
      const rise = Math.max(0, slope[at] - unrest - 0.3);
      edge[at] = rise / (rise + FAINT_EDGE + unrest);
    }
  }
}

export function sceneOf(small: Raster): Scene {
  const { width, height, data } = small;
  const luma = lumaOf(small);
  const light = closed(luma, 2).values;
  const [red, blue] = [createPlane(width, height).values, createPlane(width, height).values];
  const [ink, slope, edge] = [0, 0, 0].map(() => new Float32Array(light.length));
  for (let at = 0; at < light.length; at++) {
    red[at] = 128 + (((data[4 * at] - luma.values[at]) * 182) >> 8);
    blue[at] = 128 + (((data[4 * at + 2] - luma.values[at]) * 144) >> 8);
    ink[at] = (light[at] - luma.values[at]) / (light[at] + 16);
  }
  const scene = { width, height, light, red, blue, ink, slope, edge, facing: new Uint8Array(light.length) };
  measureSlopes(scene);
  markEdges(scene);
  return scene;
}

/** For each angle between an edge and a path, how far the edge bears the path out. */
export const AGREEMENT = COSINES.map((cosine) => Math.max(0, 1 - (1 - cosine * cosine) / 0.2));
