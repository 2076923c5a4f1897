import { drawObject, PDFDocument } from '@cantoo/pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import type { Turn } from '@/lib/model/geometry';
import type { Word } from '@/lib/model/word';
import { pdfPicture, pdfText, pdfWords, qpdf } from '@/test/poppler';
import { Drawing } from '../drawing';
import { createBlankFont, drawInvisibleText } from './invisibleText';

async function pdfWith(words: Word[]) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  const [drawing, font] = [new Drawing(pdf.context), createBlankFont(pdf.context)];
  drawInvisibleText(drawing, font, words);
  font.embed();
  page.pushOperators(drawObject(page.node.newXObject('Text', drawing.toForm([1, 0, 0, -1, 0, 800], [0, 0, 600, 800]))));
  return pdf.save();
}

async function pdfJsLines(pdf: Uint8Array) {
  const document = await getDocument({ data: pdf.slice() }).promise;
  const { items } = await (await document.getPage(1)).getTextContent();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  return text.split('\n').map((line) => line.trim());
}

/** Words of uneven heights that slope a little, as a recogniser gives them. */
function lineOf(text: string, line: number, gap = 4): Word[] {
  let x = 40;
  return text.split(' ').map((word, i) => {
    const box = { x, y: 50 + 20 * line + (i % 2) * 3 + i / 2, width: 6 * word.length, height: i % 2 ? 7 : 12 };
    x += box.width + gap;
    return { text: word, box, line, confidence: 1 };
  });
}

const LINES = [
  'Grüße à São Paulo, señor Œuvre (50%) \\ €5',
  'Счёт Ελλάδα 請求書 𠮷野家 ใบเสร็จ',
  'words that touch stay apart',
];

test('both readers find every word with its accents, spaces and order, and each lies on its box', async () => {
  const words = LINES.flatMap((text, line) => lineOf(text, line, line === 2 ? 0 : 4));
  const pdf = await pdfWith(words);
  expect(pdfText(pdf)).toBe(LINES.join(' '));
  expect(await pdfJsLines(pdf)).toEqual(LINES);
  const found = pdfWords(pdf);
  for (const { text, box } of words) {
    const { x, y, width, height } = found.find((word) => word.text === text)!;
    expect(Math.abs(x - box.x)).toBeLessThan(0.1);
    expect(Math.abs(width - box.width)).toBeLessThan(2.5);
    expect(Math.abs(y + height / 2 - box.y - box.height / 2)).toBeLessThan(3);
  }
  expect(pdfPicture(pdf).rgb.every((channel) => channel === 255)).toBe(true);
  expect(qpdf(pdf, ['--check'])).toContain('No syntax or stream encoding errors');
});

test.each([1, 2, 3] as Turn[])('words turned by %i quarters read along their line', async (turn) => {
  const words = ['first', 'second', 'third'].map((text, i): Word => {
    const along = 300 + (turn === 1 ? 50 : -50) * i;
    const box = turn === 2 ? { x: along, y: 100, width: 44, height: 12 } : { x: 100, y: along, width: 12, height: 44 };
    return { text, box, turn, line: 0, confidence: 1 };
  });
  const pdf = await pdfWith(words);
  expect(pdfText(pdf)).toBe('first second third');
  expect(await pdfJsLines(pdf)).toEqual(['first second third']);
  const { x, y, width, height } = words[1].box;
  const near = (value: number) => expect.closeTo(value, -0.3);
  expect(pdfWords(pdf)).toContainEqual({
    text: 'second',
    x: near(x),
    y: near(y),
    width: near(width),
    height: near(height),
  });
});

test('right-to-left words come back in the order in which they are read', async () => {
  const words = lineOf('2024 עולם שלום', 0).reverse();
  const pdf = await pdfWith(words);
  expect(await pdfJsLines(pdf)).toEqual(['שלום עולם 2024']);
  expect(pdfText(pdf)).toContain('שלום');
});

test("words that share their line's box follow one another along it", async () => {
  const box = { x: 40, y: 40, width: 200, height: 12 };
  const pdf = await pdfWith(
    ['one', 'shared', 'box'].map((text) => ({ text, box, line: 0, confidence: 1, looseBox: true })),
  );
  expect(pdfText(pdf)).toBe('one shared box');
  expect(pdfWords(pdf).map(({ x }) => Math.round(x))).toEqual([40, 97, 197]);
});
