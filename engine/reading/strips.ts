import { clamp, type Point } from '@/lib/model/geometry';
import type { Strip } from '@/lib/model/recognition';
import type { Plane } from '../raster';
import { findLines, type Line } from './findLines';
import type { Run } from './ink';
import { layoutOf } from './planes';

/** Tesseract's networks take lines 36 pixels high, and read them best with the letters placed so. */
const STRIP = { height: 36, letters: 19, baseline: 25.5, margin: 8 };
/** Pixels of a strip between two ribs. */
const RIB_STEP = 24;
const WIDEST_STRIP = 8000;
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
function ribsOf({ left, right, baseline, height }: Line) {
  const scale = height / STRIP.letters;
  const [from, to] = [left - STRIP.margin * scale, right + STRIP.margin * scale];
  const width = Math.min(WIDEST_STRIP, Math.ceil(Math.hypot(to - from, baseline(to) - baseline(from)) / scale));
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

function bilinear({ width, height, values }: Plane, x: number, y: number) {
  const u = clamp(x - 0.5, 0, width - 1.001);
  const v = clamp(y - 0.5, 0, height - 1.001);
  const across = u - (u | 0);
  const at = (v | 0) * width + (u | 0);
  const top = values[at] + (values[at + 1] - values[at]) * across;
  const bottom = values[at + width] + (values[at + width + 1] - values[at + width]) * across;
  return top + (bottom - top) * (v - (v | 0));
}

/** Makes the strip's paper white, and with it the pixels marked as another line's. */
function clean(grey: Uint8Array, foreign: Uint8Array) {
  const counts = new Uint32Array(256);
  for (let i = 0; i < grey.length; i++) counts[grey[i]]++;
  let paper = 0;
  for (let rest = 0.7 * grey.length; paper < 255 && (rest -= counts[paper]) > 0;) paper++;
  let ink = 0;
  for (let rest = 0.02 * grey.length; ink < paper && (rest -= counts[ink]) > 0;) ink++;
  const levels = Uint8ClampedArray.from(
    counts,
    (_, level) => 255 * clamp((level - ink) / Math.max(20, paper - ink), 0, 1),
  );
  for (let i = 0; i < grey.length; i++) grey[i] = foreign[i] ? 255 : levels[grey[i]];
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
    const grey = new Uint8Array(width * STRIP.height);
    const foreign = new Uint8Array(grey.length);
    // Large print is taken from the softened page, which will not alias.
    const isLarge = line.height * step > 1.7 * STRIP.letters;
    const [source, zoom, offset] = isLarge ? [layout, 1, 0] : [page, step, shift];
    const flip = line.lightOnDark ? 255 : 0;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width) * (ribs.length - 1);
      const [[topA, footA], [topB, footB]] = [ribs[along | 0], ribs[(along | 0) + 1]];
      const share = along - (along | 0);
      const topX = topA.x + (topB.x - topA.x) * share;
      const topY = topA.y + (topB.y - topA.y) * share;
      const stepX = (footA.x + (footB.x - footA.x) * share - topX) / STRIP.height;
      const stepY = (footA.y + (footB.y - footA.y) * share - topY) / STRIP.height;
      for (let row = 0, at = column; row < STRIP.height; row++, at += width) {
        const x = topX + stepX * (row + 0.5);
        const y = topY + stepY * (row + 0.5);
        grey[at] = bilinear(source, x * zoom + offset, y * zoom + offset) ^ flip;
        const isOnPage = x >= 0 && y >= 0 && x < layout.width && y < layout.height;
        const other = isOnPage ? owners[(y | 0) * layout.width + (x | 0)] : RULE;
        if (other !== 0 && other !== owner && !line.lightOnDark) foreign[at] = 1;
      }
    }
    clean(grey, foreign);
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
