import { expect, test } from 'vitest';
import { likeness } from '@/lib/model/capture/imprint';
import { cornersOf, type Quad } from '@/lib/model/geometry';
import { invert, project, squareToQuad } from '@/lib/model/homography';
import { imprintOf } from './imprintOf';

const [WIDTH, HEIGHT, FINENESS] = [192, 256, 3];
const STRAIGHT = cornersOf<'photo'>({ x: 0.12, y: 0.1, width: 0.76, height: 0.8 });
const ASKEW: Quad<'photo'> = [
  { x: 0.22, y: 0.14 },
  { x: 0.84, y: 0.18 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.84 },
];

const chance = (...keys: number[]) => Math.abs(Math.sin(keys.reduce((sum, key) => sum * 31.7 + key, 1)) * 43758.5) % 1;

/** Forty lines of words. Pages share their margins and line spacing, as those of one contract do. */
function isInk(page: number, x: number, y: number) {
  const line = Math.floor(y * 48);
  const end = chance(page, line) < 0.25 ? 0.2 + 0.6 * chance(line, page) : 0.88;
  return (
    line >= 4 && line < 44 && (y * 48) % 1 < 0.5 && x > 0.12 && x < end && chance(page, line, Math.floor(x * 70)) > 0.2
  );
}

function imprintSeen(page: number, quad: Quad<'photo'>, { shade = 0, cornerError = 0 } = {}) {
  const toPage = invert(squareToQuad(quad));
  const rgba = new Uint8Array(WIDTH * HEIGHT * 4);
  for (let row = 0; row < HEIGHT * FINENESS; row++) {
    for (let column = 0; column < WIDTH * FINENESS; column++) {
      const { x, y } = project(toPage, { x: column / WIDTH / FINENESS, y: row / HEIGHT / FINENESS });
      const pixel = Math.floor(row / FINENESS) * WIDTH + Math.floor(column / FINENESS);
      rgba[pixel * 4 + 1] += Math.round(((isInk(page, x, y) ? 110 : 220) * (1 - shade * x)) / FINENESS ** 2);
    }
  }
  const found = quad.map(({ x, y }, i) => ({ x: x + (i % 2) * cornerError, y: y - cornerError })) as Quad<'photo'>;
  return imprintOf({ width: WIDTH, height: HEIGHT, rgba }, found);
}

test('a page is like itself from another angle and in shade, and unlike the next page in the same spot', () => {
  const first = imprintSeen(1, STRAIGHT);
  expect(likeness(first, imprintSeen(1, ASKEW, { shade: 0.4, cornerError: 0.004 }))).toBeGreaterThan(0.75);
  for (const next of [2, 3, 4]) expect(likeness(first, imprintSeen(next, STRAIGHT))).toBeLessThan(0.6);
});
