import { fold } from '../fold';
import { centreOf, unionOf, type Rect } from '../geometry';

import { linesOf, type Word } from '../word';

/** Words that stand level across the page, left to right, whatever their reading order. */
export interface Row {
  words: Word[];
  box: Rect<'page'>;
  text: string;
  /** Without case or accents, for the rules to match. */
  plain: string;
}

export const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;

/** Clockwise about the origin: only where boxes lie among each other matters here. */
const turnedRect = (box: Rect<'page'>, quarters: number): Rect<'page'> =>
  quarters % 4 === 0
    ? box
    : turnedRect({ x: -box.y - box.height, y: box.x, width: box.height, height: box.width }, quarters - 1);

/** The words that run the way most do, as if the page were turned to read them. */
function upright(words: Word[]) {
  const turn = median(words.map((word) => word.turn ?? 0));
  return words
    .filter((word) => (word.turn ?? 0) === turn)
    .map((word) => ({ ...word, box: turnedRect(word.box, 4 - turn) }));
}

const levelOf = (words: Word[]) => median(words.map(({ box }) => centreOf(box).y));
export const heightOf = (words: Word[]) => median(words.map(({ box }) => box.height));

/** Top row first. */
export function rowsOf(words: Word[]): Row[] {
  const rows: Word[][] = [];
  for (const line of linesOf(upright(words)).sort((a, b) => levelOf(a) - levelOf(b))) {
    const last = rows.at(-1);
    if (last && levelOf(line) - levelOf(last) < 0.5 * Math.min(heightOf(line), heightOf(last))) last.push(...line);
    else rows.push([...line]);
  }
  return rows.map((row) => {
    const ordered = row.sort((a, b) => a.box.x - b.box.x);
    const text = ordered.map((word) => word.text).join(' ');
    return { words: ordered, box: unionOf(ordered.map(({ box }) => box)), text, plain: fold(text) };
  });
}

export interface Cell {
  text: string;
  box: Rect<'page'>;
}

/** A row cut at every space wider than this many letter heights. */
export function cellsOf({ words }: Row, widestSpace: number): Cell[] {
  const limit = widestSpace * heightOf(words);
  const groups: Word[][] = [];
  words.forEach((word, i) => {
    const before = words[i - 1]?.box;
    if (before && word.box.x - before.x - before.width <= limit) groups[groups.length - 1].push(word);
    else groups.push([word]);
  });
  return groups.map((group) => ({
    text: group.map(({ text }) => text).join(' '),
    box: unionOf(group.map(({ box }) => box)),
  }));
}
