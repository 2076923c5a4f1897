import { expect, test } from 'vitest';
import type { Language } from '@/lib/i18n/languages';
import type { Strip } from '@/lib/model/recognition';
import { readLines } from './readLines';

const box = { x: 0, y: 0, width: 1, height: 1 };
const strips = (count: number) => Array.from({ length: count }, (_, i) => ({ width: 1000 - i }) as Strip);

test('a page is read in one language, and only a doubtful line in the other', async () => {
  const englishLine = 990;
  const asked: Language[] = [];
  const lines = await readLines(strips(20), ['en', 'de'], async ({ width }, language) => {
    asked.push(language);
    return [{ text: `in-${language}`, box, confidence: (language === 'en') === (width === englishLine) ? 0.95 : 0.6 }];
  });
  expect(lines.flat().filter(({ text }) => text === 'in-de')).toHaveLength(19);
  expect(lines[10][0].text).toBe('in-en');
  expect(asked.filter((language) => language === 'en')).toHaveLength(5);
});

test('specks are dropped, but never a long number', async () => {
  const found = ['ee', '4471920365', 'faint'].map((text, i) => [{ text, box, confidence: [0.4, 0.05, 0.4][i] }]);
  const lines = await readLines(strips(3), ['en'], async ({ width }) => found[1000 - width]);
  expect(lines.flat().map(({ text }) => text)).toEqual(['4471920365', 'faint']);
});
