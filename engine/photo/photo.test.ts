import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flattened } from '@/lib/model/curve';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import { distance } from '@/lib/model/geometry';
import { invert, project, squareToQuad } from '@/lib/model/homography';
import { createRaster } from '../raster';
import { fitDrops } from './findCurve';
import { findPage } from './outline/findPage';

/** A sheet with lines of print and a boxed table, on a desk, under light that falls off to one side. */
function scene(corners: any, desk: number[], paper: number, falloff: number) {
  const photo = createRaster(600, 800);
  const toSheet = invert(squareToQuad(corners));
  for (let i = 0; i < 600 * 800; i++) {
    const at = { x: (i % 600) / 600, y: Math.floor(i / 600) / 800 };
    const { x, y } = project(toSheet, at);
    const within = (inset: number) => Math.min(x, y, 1 - x, 1 - y) > inset;
    const isPrint = (within(0.12) && (y * 40) % 1 < 0.3 && (x * 90) % 1 < 0.5) || (within(0.25) && !within(0.254));
    const colour = !within(0) ? desk : Array(3).fill(isPrint ? 60 : paper);
    photo.data.set([...colour.map((level) => level * (1 - falloff * at.x)), 255], 4 * i);
  }
  return photo;
}

test('a sheet’s corners are found on dark and pale desks', () => {
  const insets = fc.array(fc.integer({ min: 8, max: 22 }), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(insets, fc.constantFrom([90, 60, 35], [30, 30, 34], [190, 180, 160]), (by, desk) => {
      const corners = WHOLE_PHOTO.map(({ x, y }, i) => ({
        x: Math.abs(x - by[2 * i] / 100),
        y: Math.abs(y - by[2 * i + 1] / 100),
      }));
      findPage(scene(corners, desk, 232, 0.25))!.forEach((found, i) =>
        expect(distance(found, corners[i])).toBeLessThan(0.01),
      );
    }),
    { numRuns: 8 },
  );
});

test('a flatbed scan and a close-up are not cropped to the box printed on them', () => {
  const beyond = WHOLE_PHOTO.map(({ x, y }) => ({ x: 1.02 * x - 0.01, y: 1.02 * y - 0.01 }));
  expect([findPage(scene(beyond, [], 255, 0)), findPage(scene(beyond, [], 215, 0.3))]).toEqual([null, null]);
});

test('lines that sag towards a book’s spine come out level', () => {
  const lines = Array.from({ length: 20 }, (_, row) =>
    Array.from({ length: 33 }, (_, i) => ({
      x: 0.1 + i / 40,
      y: 0.1 + row / 25 + (0.06 - row / 200) * (1 - i / 32) ** 3,
    })),
  );
  const curve = { turn: 0 as const, drops: fitDrops(lines)! };
  for (const line of lines) {
    const levels = line.map((point) => flattened(curve, point).y);
    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(0.006);
  }
  expect(fitDrops(lines.slice(0, 2))).toBeNull();
});
