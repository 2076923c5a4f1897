import { addTurns, type Rect } from '../geometry';
import { advanceOf } from '../markup/text/metrics';
import type { Word } from '../word';

// Hebrew and Arabic letters. Their digits run from left to right.
const RIGHT_TO_LEFT = /[\u0590-\u065F\u066E-\u06EF\u06FA-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const isRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** Where each code point ends, from 0 to 1 in the order of reading. Estimated if the source does not tell. */
export function characterEndsOf({ text, characterEnds }: Word) {
  const characters = [...text];
  if (characterEnds?.length === characters.length) return characterEnds;
  let width = 0;
  const ends = characters.map((character) => (width += advanceOf(character)));
  return ends.map((end) => end / (width || 1));
}

/** The part of a word's box between two places along its text, each from 0 to 1. */
export function partOf({ box, text, turn = 0 }: Word, from: number, to: number): Rect<'page'> {
  const direction = addTurns(turn, isRightToLeft(text) ? 2 : 0);
  const start = direction < 2 ? from : 1 - to;
  return direction % 2 === 0
    ? { ...box, x: box.x + start * box.width, width: (to - from) * box.width }
    : { ...box, y: box.y + start * box.height, height: (to - from) * box.height };
}
