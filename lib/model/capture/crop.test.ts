import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pageToPhoto, WHOLE_PHOTO } from '../frame';
import { addTurns, type Quad, type Turn } from '../geometry';
import { CROP_HANDLES, moveHandle, placeOf, soundnessOf, turnedCrop, turnedPoint } from './crop';
import { shiftBetween } from './outline';

const ASKEW: Quad<'photo'> = [
  { x: 0.2, y: 0.1 },
  { x: 0.8, y: 0.15 },
  { x: 0.9, y: 0.9 },
  { x: 0.1, y: 0.8 },
];
const reach = fc.integer({ min: -150, max: 150 }).map((percent) => percent / 100);
const drags = fc.array(fc.record({ handle: fc.constantFrom(...CROP_HANDLES), by: fc.record({ x: reach, y: reach }) }));

test('no series of drags crosses or collapses the crop, or takes it off the photo', () => {
  fc.assert(
    fc.property(fc.constantFrom(WHOLE_PHOTO, ASKEW), drags, (start, moves) => {
      const crop = moves.reduce((before, { handle, by }) => moveHandle(before, handle, by), start);
      expect(soundnessOf(crop)).toBeGreaterThanOrEqual(1);
      for (const share of crop.flatMap(({ x, y }) => [x, y])) expect(Math.abs(share - 0.5)).toBeLessThanOrEqual(0.5);
    }),
    { numRuns: 500 },
  );
});

test('a corner follows the finger, and an edge slides along the two beside it', () => {
  expect(moveHandle(ASKEW, { kind: 'corner', index: 2 }, { x: -0.15, y: 0.5 })[2]).toEqual({ x: 0.75, y: 1 });
  const top = { kind: 'edge', index: 0 } as const;
  const lowered = moveHandle(ASKEW, top, { x: 0, y: 0.2 });
  expect(placeOf(lowered, top).y).toBeCloseTo(placeOf(ASKEW, top).y + 0.2, 2);
  expect((lowered[0].x - 0.2) / (lowered[0].y - 0.1)).toBeCloseTo(-1 / 7);
  expect(lowered.slice(2)).toEqual(ASKEW.slice(2));
});

test.each<Turn>([0, 1, 2, 3])('after %i quarter turns the top left handle is the page’s top left', (turn) => {
  const topLeft = pageToPhoto({ crop: ASKEW, turn, size: { width: 100, height: 100 } })({ x: 0, y: 0 });
  const shown = turnedCrop(ASKEW, turn);
  expect(shown[0]).toEqual(turnedPoint(topLeft, turn));
  expect(Math.max(shown[0].x, shown[0].y)).toBeLessThan(0.5);
  expect(shiftBetween(turnedCrop(shown, addTurns(0, -turn)), ASKEW)).toBeCloseTo(0);
});
