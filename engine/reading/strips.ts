import { clamp, type Point } from '@/lib/model/geometry';
import type { Strip } from '@/lib/model/recognition';
import type { Plane } from '../raster';
import { widthOf } from './blobs';
import { findLines, type Line } from './findLines';
import type { Run } from './ink';
import { layoutOf } from './planes';
import { median } from './quantile';

/** Tesseract's networks take lines 36 pixels high, and read them best with the letters placed so. */
const STRIP = { height: 36, letters: 19, baseline: 25.5, margin: 8 };
/** Pixels of a strip between two ribs. */
const RIB_STEP = 24;
const WIDEST_STRIP = 8000;
/**
 * Letters are brought towards this share of their height. Narrow print, as a till's, would lose its points and spaces,
 * and wide print takes longer to read without reading better.
 */
const LETTER_WIDTH = { wanted: 0.56, leastChange: 0.8, mostChange: 1.15 };
/** Darkens the greys, where thin strokes and decimal points lie. */
const GAMMA = 1.6;
const RULE = 0xffff;

type Rib = [Point<'pixel'>, Point<'pixel'>];

/** Which line each pixel of ink belongs to, with a pixel's margin for its blurred edge. */
function ownersOf({ width, height }: Plane, lines: Line[], rules: Run[]) {
  const owners = new Uint16Array(width * height);
  function paint({ y, left, right }: Run, owner: number, margin: number) {
    for (let row = Math.max(0, y - margin); row <= Math.min(height - 1, y + margin); row++) {
      const end = row * width + Math.min(width, right + margin);
      for (let at = row * width + Math.max(0, left - margin); at < end; at++) owners[at] = owner;
    }
  }
  for (const run of rules) paint(run, RULE, 1);
  for (const margin of [1, 0]) {
    lines.forEach(({ blobs }, i) => blobs.forEach(({ runs }) => runs.forEach((run) => paint(run, i + 1, margin))));
  }
  return owners;
}

/** Ribs stand square on the baseline. */
function ribsOf({ left, right, baseline, height, blobs }: Line) {
  const scale = height / STRIP.letters;
  const [from, to] = [left - STRIP.margin * scale, right + STRIP.margin * scale];
  const { wanted, leastChange, mostChange } = LETTER_WIDTH;
  const widening = clamp((wanted * height) / median(blobs.map(widthOf)), leastChange, mostChange);
  const length = Math.hypot(to - from, baseline(to) - baseline(from));
  const width = Math.min(WIDEST_STRIP, Math.ceil((widening * length) / scale));
  const steps = Math.ceil(width / RIB_STEP);
  const ribs = Array.from({ length: steps + 1 }, (_, i) => {
    const x = from + ((to - from) * i) / steps;
    const angle = Math.atan2(baseline(x + 3 * height) - baseline(x - 3 * height), 6 * height);
    const at = (depth: number) => ({
      x: x - Math.sin(angle) * depth * scale,
      y: baseline(x) + Math.cos(angle) * depth * scale,
    });
    return [at(-STRIP.baseline), at(STRIP.height - STRIP.baseline)] as Rib;
  });
  return { width, ribs };
}

/** Where each of a strip's columns starts and how far each row moves on, four numbers a column, in 1/4096 pixels. */
function columnsOf(ribs: Rib[], width: number, zoom: number, offset: number) {
  const columns = new Int32Array(4 * width);
  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width) * (ribs.length - 1);
    const before = ribs[along | 0];
    const after = ribs[(along | 0) + 1];
    const share = along % 1;
    const topX = before[0].x + (after[0].x - before[0].x) * share;
    const topY = before[0].y + (after[0].y - before[0].y) * share;
    const stepX = (before[1].x + (after[1].x - before[1].x) * share - topX) / STRIP.height;
    const stepY = (before[1].y + (after[1].y - before[1].y) * share - topY) / STRIP.height;
    columns[4 * column] = 4096 * ((topX + stepX / 2) * zoom + offset);
    columns[4 * column + 1] = 4096 * ((topY + stepY / 2) * zoom + offset);
    columns[4 * column + 2] = 4096 * stepX * zoom;
    columns[4 * column + 3] = 4096 * stepY * zoom;
  }
  return columns;
}

function sampleGrey({ width, height, values }: Plane, columns: Int32Array, flip: number) {
  const grey = new Uint8Array((columns.length / 4) * STRIP.height);
  const lastX = (width - 1) * 256 - 1;
  const lastY = (height - 1) * 256 - 1;
  for (let row = 0, i = 0; row < STRIP.height; row++) {
    for (let c = 0; c < columns.length; c += 4) {
      const x = Math.max(0, Math.min(lastX, (columns[c] + row * columns[c + 2]) >> 4));
      const y = Math.max(0, Math.min(lastY, (columns[c + 1] + row * columns[c + 3]) >> 4));
      const at = (y >> 8) * width + (x >> 8);
      const top = (values[at] << 8) + (values[at + 1] - values[at]) * (x & 255);
      const bottom = (values[at + width] << 8) + (values[at + width + 1] - values[at + width]) * (x & 255);
      grey[i++] = (((top << 8) + (bottom - top) * (y & 255)) >> 16) ^ flip;
    }
  }
  return grey;
}

/** Whitens what belongs to another line or a rule, or lies off the page. */
function eraseForeign(
  grey: Uint8Array,
  columns: Int32Array,
  { width, height }: Plane,
  owners: Uint16Array,
  own: number,
) {
  for (let row = 0, i = 0; row < STRIP.height; row++) {
    for (let c = 0; c < columns.length; c += 4, i++) {
      if (grey[i] === 255) continue;
      const x = (columns[c] + row * columns[c + 2]) >> 12;
      const y = (columns[c + 1] + row * columns[c + 3]) >> 12;
      const owner = x >= 0 && y >= 0 && x < width && y < height ? owners[y * width + x] : RULE;
      if (owner !== 0 && owner !== own) grey[i] = 255;
    }
  }
}

/** Makes the strip's paper white and its ink black, by its own levels. */
function stretch(grey: Uint8Array) {
  const counts = new Uint32Array(256);
  for (let i = 0; i < grey.length; i++) counts[grey[i]]++;
  let paper = 0;
  for (let rest = 0.7 * grey.length; paper < 255 && (rest -= counts[paper]) > 0;) paper++;
  let ink = 0;
  for (let rest = 0.02 * grey.length; ink < paper && (rest -= counts[ink]) > 0;) ink++;
  const levels = Uint8ClampedArray.from(
    counts,
    (_, level) => 255 * clamp((level - ink) / Math.max(20, paper - ink), 0, 1) ** GAMMA,
  );
  for (let i = 0; i < grey.length; i++) grey[i] = levels[grey[i]];
}

/** Cuts the page into straightened lines, each scaled by its own letters. `most` keeps only the longest. */
export function cutStrips(page: Plane, most = Infinity): Strip[] {
  const { layout, step } = layoutOf(page);
  const { lines, rules } = findLines(layout);
  const owners = ownersOf(layout, lines, rules);
  // Softening with a step of 1 moves the picture by half a pixel.
  const shift = step === 1 ? 0.5 : 0;

  function cut(line: Line, owner: number): Strip {
    const { width, ribs } = ribsOf(line);
    // Large print is taken from the softened page, which will not alias.
    const isLarge = line.height * step > 1.7 * STRIP.letters;
    const [source, zoom, offset] = isLarge ? [layout, 1, 0] : [page, step, shift];
    const grey = sampleGrey(source, columnsOf(ribs, width, zoom, offset - 0.5), line.lightOnDark ? 255 : 0);
    stretch(grey);
    if (!line.lightOnDark) eraseForeign(grey, columnsOf(ribs, width, 1, 0), layout, owners, owner);
    const toFraction = ({ x, y }: Point<'pixel'>) => ({
      x: (x * step + shift) / page.width,
      y: (y * step + shift) / page.height,
    });
    return { width, height: STRIP.height, grey, ribs: ribs.map(([top, foot]) => [toFraction(top), toFraction(foot)]) };
  }

  return lines
    .map((line, i) => ({ line, owner: i + 1 }))
    .sort((a, b) => (b.line.right - b.line.left) / b.line.height - (a.line.right - a.line.left) / a.line.height)
    .slice(0, most)
    .map(({ line, owner }) => cut(line, owner));
}
