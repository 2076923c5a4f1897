import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cornersOf, type Quad } from '../geometry';
import { afterShot, HOLD_MS, newShutter, watchPage } from './autoShutter';
import { BLANK, IMPRINT_SIDE, turnedImprint, type SeenPage } from './imprint';

const FRAME_MS = 66;
const SPOT = cornersOf<'photo'>({ x: 0.15, y: 0.1, width: 0.7, height: 0.8 });
const shifted = (by: number) => SPOT.map(({ x, y }) => ({ x: x + by, y })) as Quad<'photo'>;

function printOf(seed: number) {
  let state = seed + 1;
  return Uint8Array.from({ length: IMPRINT_SIDE ** 2 }, () => (state = (state * 48271) % 2147483647) % 256);
}

const PRINTS = Array.from({ length: 40 }, (_, i) => printOf(i));
const sheet = (number: number, changes: Partial<SeenPage> = {}): SeenPage => ({
  quad: SPOT,
  sharpness: 0.8,
  imprint: PRINTS[number],
  ...changes,
});
const during = (ms: number, frame: (i: number) => SeenPage | null) =>
  Array.from({ length: Math.ceil(ms / FRAME_MS) }, (_, i) => frame(i));
const still = (page: SeenPage) => during(2 * HOLD_MS + 5 * FRAME_MS + 300, () => page);

/** The frames on which the shutter fires. */
function shotsOf(frames: (SeenPage | null)[], shutter = newShutter()) {
  return frames.flatMap((page, i) => {
    const watched = watchPage(shutter, page, i * FRAME_MS);
    shutter = watched.fire ? afterShot(watched.shutter, page!) : watched.shutter;
    return watched.fire ? [page!] : [];
  });
}

const ms = fc.integer({ min: 0, max: 2500 });

/** What can happen between two rests without another page being laid down. */
const mishap = (number: number) =>
  fc.oneof(
    ms.map((time) => during(time, () => null)),
    ms.map((time) => during(time, () => sheet(number, { sharpness: 0.05 }))),
    ms.map((time) => during(time, (i) => sheet(number, { quad: shifted(0.1 * Math.sin(i)) }))),
    ms.map((time) =>
      during(time, () => sheet(number, { quad: shifted(0.13), imprint: turnedImprint(PRINTS[number]) })),
    ),
    // A hand that keeps moving over the page.
    fc.integer({ min: 0, max: 1900 }).map((time) => during(time, (i) => sheet(10 + i))),
  );

test('each page of a pile is taken exactly once, whatever happens in between', () => {
  const pile = fc.tuple(...[0, 1, 2, 3].map((number) => fc.array(mishap(number), { maxLength: 3 })));
  fc.assert(
    fc.property(pile, (mishaps) => {
      const frames = mishaps.flatMap((events, number) =>
        [[], ...events].flatMap((event) => [...event, ...still(sheet(number))]),
      );
      expect(shotsOf(frames).map(({ imprint }) => PRINTS.indexOf(imprint))).toEqual([0, 1, 2, 3]);
    }),
    { numRuns: 40 },
  );
});

test('a page that is blurred, moving or out of view is never taken', () => {
  const unfit = fc.oneof(
    ms.map((time) => during(time, () => sheet(0, { sharpness: 0.1 }))),
    ms.map((time) => during(time, (i) => sheet(0, { quad: shifted(i * 0.004) }))),
    fc.integer({ min: 0, max: HOLD_MS - FRAME_MS }).map((time) => during(time, () => sheet(0))),
  );
  fc.assert(
    fc.property(fc.array(unfit), (spells) => {
      expect(shotsOf(spells.flatMap((spell) => [...spell, ...during(500, () => null)]))).toEqual([]);
    }),
  );
});

test('a steady hand’s sway and the odd missed frame do not hold the shot up', () => {
  const frames = during(HOLD_MS + 3 * FRAME_MS, (i) =>
    i % 4 === 3 ? null : sheet(0, { quad: shifted(0.01 * Math.sin(i)) }),
  );
  expect(shotsOf(frames)).toHaveLength(1);
});

test('a page taken by hand is not taken again', () => {
  expect(shotsOf(still(sheet(0)), afterShot(newShutter(), sheet(0)))).toEqual([]);
});

test('a blank page is taken once, though its noise never repeats', () => {
  const blank = (i: number) => sheet(0, { imprint: PRINTS[i % 40].map((value) => BLANK - 4 + (value % 9)) });
  expect(shotsOf(during(6000, blank))).toHaveLength(1);
});
