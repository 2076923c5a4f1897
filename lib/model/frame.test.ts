import fc from 'fast-check';
import { expect, test } from 'vitest';
import { betweenFrames, pageToPhoto, photoToPage, turnedSize, WHOLE_PHOTO } from './frame';
import { contains, distance, inflate } from './geometry';
import { reframing } from './markup/motion';
import { paperSize } from './paper';

const share = (least: number, most: number) => fc.integer({ min: least * 1000, max: most * 1000 }).map((n) => n / 1000);
const turn = fc.constantFrom(0, 1, 2, 3);
const curve = fc.record({ turn, sag: share(-0.05, 0.05) }).map(({ turn: at, sag }) => ({
  turn: at,
  drops: [
    [sag, 0, 0, 2 * sag],
    [0, sag, sag, -sag],
  ],
}));
const frame: fc.Arbitrary<any> = fc
  .record({
    insets: fc.array(share(0, 0.2), { minLength: 8, maxLength: 8 }),
    turn,
    curve: fc.option(curve, { nil: undefined }),
  })
  .map(({ insets, ...rest }) => ({
    ...rest,
    crop: WHOLE_PHOTO.map(({ x, y }, i) => ({ x: Math.abs(x - insets[2 * i]), y: Math.abs(y - insets[2 * i + 1]) })),
    size: turnedSize({ width: 595, height: 842 }, rest.turn),
  }));
const point = fc.record({ x: share(0, 400), y: share(0, 400) });

test('a point comes back from the photo to where it was on the page', () => {
  fc.assert(
    fc.property(
      frame,
      point,
      (cut, at) => void expect(distance(photoToPage(cut)(pageToPhoto(cut)(at)), at)).toBeLessThan(0.01),
    ),
  );
});

test('after any re-crop, turn or change of curve, a box still covers all that it covered', () => {
  fc.assert(
    fc.property(frame, frame, point, share(0, 1), share(0, 1), (from, to, corner, across, down) => {
      const box = { ...corner, width: 190, height: 20 };
      const covered = { x: box.x + across * box.width, y: box.y + down * box.height };
      const moved = reframing(from, to)?.cover(box) ?? box;
      expect(contains(inflate(moved, 0.2), betweenFrames(from, to)?.(covered) ?? covered)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test('a tilted A4 sheet gets its true size, and a long strip the width of a till roll', () => {
  const seen = (x: number, y: number) => {
    const depth = 420 - y * Math.sin(0.5);
    return { x: 0.5 + (3500 * x) / depth / 3000, y: 0.5 + (3500 * y * Math.cos(0.5)) / depth / 4000 };
  };
  const sheet = (x: number, y: number): any => [seen(-x, -y), seen(x, -y), seen(x, y), seen(-x, y)];
  const photo = { width: 3000, height: 4000 };
  expect(paperSize(sheet(105, 148.5), photo, 'document')).toEqual({ width: 595.28, height: 841.89 });
  expect(paperSize(sheet(40, 140), photo, 'document').width).toBeCloseTo(226.8, 0);
});
