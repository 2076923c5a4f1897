import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Phrase } from './recognition';
import { arrange, mergedWords, turnedBox } from './textDirection';
import { textOf } from './word';

const PAGE = { width: 600, height: 600 };
const LETTER_WIDTH = 0.008;

function phrase(text: string, x: number, row: number): Phrase {
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    confidence: 1,
    box: { x: x + index * LETTER_WIDTH, y: 0.1 + row * 0.025, width: word.length * LETTER_WIDTH, height: 0.016 },
  }));
}

const column = (name: string) => [1, 2, 3, 4, 5].map((row) => `the ${name} column goes on here ${row}`);

test('columns are read one after the other, in whatever order their lines arrive', () => {
  const [heading, closing] = [
    'A heading that runs across both columns of it',
    'A closing line that runs across both as well',
  ];
  const phrases = [
    phrase(heading, 0.1, 0),
    ...column('first').map((text, i) => phrase(text, 0.1, i + 1)),
    ...column('other').map((text, i) => phrase(text, 0.38, i + 1)),
    phrase(closing, 0.1, 6),
  ];
  const expected = [heading, ...column('first'), ...column('other'), closing].join('\n');
  const shuffled = fc.shuffledSubarray(phrases, { minLength: phrases.length });
  fc.assert(
    fc.property(shuffled, (some) => void expect(textOf(arrange(some, PAGE))).toBe(expected)),
    { seed: 1 },
  );
});

test('lines that were read across a gutter are parted at it', () => {
  const phrases = column('first').map((text, i) => phrase(`${text}    ${column('other')[i]}`, 0.1, i));
  expect(textOf(arrange(phrases, PAGE))).toBe([...column('first'), ...column('other')].join('\n'));
});

test('a receipt keeps each price beside its item', () => {
  const items = ['fresh whole milk', 'brown rye bread', 'large farm eggs', 'salted dairy butter', 'green leaf tea'];
  const phrases = items.flatMap((item, i) => [phrase(`${i}.50`, 0.7, i), phrase(item, 0.1, i)]);
  expect(textOf(arrange(phrases, PAGE))).toBe(items.map((item, i) => `${item} ${i}.50`).join('\n'));
});

test('a sideways note follows the upright text, and says how it lies', () => {
  const note = phrase('margin note', 0.05, 0).map((word) => ({ ...word, box: turnedBox(word.box, 1) }));
  const words = arrange([note, phrase('main text', 0.1, 9)], PAGE);
  expect(textOf(words)).toBe('main text\nmargin note');
  expect(words.map(({ turn }) => turn)).toEqual([undefined, undefined, 1, 1]);
  expect(words[2].box.x).toBeCloseTo(note[0].box.x);
});

test('a scanned area takes its place between the lines of a PDF’s own text', () => {
  const own = arrange([phrase('own header', 0.1, 0), phrase('own footer', 0.1, 9)], PAGE);
  const scanned = arrange([phrase('scanned body', 0.1, 4)], PAGE);
  expect(textOf(mergedWords(own, scanned))).toBe('own header\nscanned body\nown footer');
  expect(mergedWords(own, [])).toEqual(own);
});
