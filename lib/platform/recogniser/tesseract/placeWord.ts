import { boundsOf, clamp, type Point } from '@/lib/model/geometry';
import type { FoundWord, Strip } from '@/lib/model/recognition';
import type { StripWord } from './core';

const between = (a: Point<'fraction'>, b: Point<'fraction'>, share: number): Point<'fraction'> => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

function onPage({ ribs, width, height }: Strip, x: number, y: number) {
  const along = (x / width) * (ribs.length - 1);
  const first = clamp(Math.floor(along), 0, ribs.length - 2);
  const [left, right] = [ribs[first], ribs[first + 1]].map(([top, bottom]) => between(top, bottom, y / height));
  const point = between(left, right, along - first);
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

/** Tesseract's character boxes go astray where letters touch, so they count only if each follows the last. */
function characterEndsOf({ text, edges, characters }: StripWord) {
  const inOrder = characters.every(({ x0, x1 }, i) => x1 > x0 && (i === 0 || x0 >= characters[i - 1].x1 - 1));
  if (!inOrder || characters.length !== [...text].length) return undefined;
  return characters.map(({ x1 }, i) => {
    const end = i + 1 < characters.length ? (x1 + characters[i + 1].x0) / 2 : edges.x1;
    return Math.round((100 * (end - edges.x0)) / (edges.x1 - edges.x0)) / 100;
  });
}

/** Carries a word from its strip back onto the page. */
export function placeWord(word: StripWord, strip: Strip): FoundWord {
  const { x0, y0, x1, y1 } = word.edges;
  const box = boundsOf<'fraction'>([x0, x1].flatMap((x) => [y0, y1].map((y) => onPage(strip, x, y))));
  return { text: word.text, confidence: word.confidence, box, characterEnds: characterEndsOf(word) };
}
