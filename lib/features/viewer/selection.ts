import type { StoreApi } from 'zustand';
import { clamp, unionOf, type Point } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import { linesOf, textOf, type Word } from '@/lib/model/word';
import { copyText } from '@/lib/platform/clipboard';

/** A run of a page's words in reading order, from where the selection began to where it has been dragged. */
export interface Selection {
  page: Page;
  words: Word[];
  anchor: number;
  focus: number;
  /** Fingers need handles; a mouse does not. */
  hasHandles: boolean;
}

export type SelectionStore = StoreApi<Selection | null>;

/** Leaving a line costs more than moving along it, so a drag past a line's end stays on that line. */
const ACROSS_LINES = 4;

function gapTo({ box, turn = 0 }: Word, { x, y }: Point<'page'>, across: number) {
  const [dx, dy] = [x - clamp(x, box.x, box.x + box.width), y - clamp(y, box.y, box.y + box.height)];
  return turn % 2 === 0 ? Math.hypot(dx, dy * across) : Math.hypot(dx * across, dy);
}

/** The index of the word nearest to a point, or -1 if there is none within `reach`. */
export function wordNear(words: Word[], point: Point<'page'>, reach = Infinity) {
  const gaps = words.map((word) => gapTo(word, point, reach === Infinity ? ACROSS_LINES : 1));
  const nearest = gaps.reduce((best, gap, i) => (gap < gaps[best] ? i : best), 0);
  return gaps[nearest] <= reach ? nearest : -1;
}

export const selectedWords = ({ words, anchor, focus }: Selection) =>
  words.slice(Math.min(anchor, focus), Math.max(anchor, focus) + 1);

export const copySelection = (selection: Selection) => copyText(textOf(selectedWords(selection)));

export const selectedLines = (selection: Selection) =>
  linesOf(selectedWords(selection)).map((line) => unionOf(line.map((word) => word.box)));

/** Where the two handles hang: under the first word's start and the last word's end. */
export function handlesOf(selection: Selection): [Point<'page'>, Point<'page'>] {
  const words = selectedWords(selection);
  const [first, last] = [words[0].box, words[words.length - 1].box];
  return [
    { x: first.x, y: first.y + first.height },
    { x: last.x + last.width, y: last.y + last.height },
  ];
}
