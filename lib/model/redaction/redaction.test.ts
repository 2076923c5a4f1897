import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boxesOver } from './boxes';
import { splitByRedaction } from './coverage';

const word = (text: string, x: number, y: number, more = {}) => ({
  text,
  line: y,
  confidence: 1,
  box: { x, y, width: 6 * text.length, height: 10 },
  ...more,
});
const hiddenBy = (words: any[], ...rects: object[]) =>
  splitByRedaction(
    words,
    rects.map((rect): any => ({ kind: 'redaction', rect })),
  ).hidden.map(({ text }) => text);

const NUMBER = word('4471920365', 0, 0);

test('covering the first digits hides the whole number, and grazing the next line keeps it', () => {
  expect(hiddenBy([NUMBER, word('below', 0, 12)], { x: -1, y: -1, width: 8, height: 15 })).toEqual([NUMBER.text]);
});

test('overlapping boxes count together, and only once', () => {
  const band = (y: number) => ({ x: 0, y, width: 60, height: 3.5 });
  expect(hiddenBy([NUMBER], band(0), band(0), band(0))).toEqual([]);
  expect(hiddenBy([NUMBER], band(0), band(6.5))).toEqual([NUMBER.text]);
});

test('a word that only has its line’s box goes at any touch', () => {
  const onLine = ['Account', '4471920365'].map((text) =>
    word(text, 0, 0, { looseBox: true, box: { x: 0, y: 0, width: 200, height: 10 } }),
  );
  expect(hiddenBy(onLine, { x: 190, y: 9, width: 20, height: 20 })).toEqual(['Account', '4471920365']);
});

test('boxes put over any words hide exactly those', () => {
  const page = Array.from({ length: 30 }, (_, i) => word(`word${10 + i}`, 40 * (i % 6), 12 * Math.floor(i / 6)));
  fc.assert(
    fc.property(
      fc.subarray(page),
      (chosen) => void expect(hiddenBy(page, ...boxesOver(chosen, page))).toEqual(chosen.map(({ text }) => text)),
    ),
  );
});
