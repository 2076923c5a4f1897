import { inflate, unionOf, type Rect } from '../geometry';
import { linesOf, type Word } from '../word';

export const isSideways = (word: Word) => (word.turn ?? 0) % 2 === 1;
export const thicknessOf = (word: Word) => (isSideways(word) ? word.box.width : word.box.height);

/** One band for each line that the words lie on, a little larger than their letters. */
export const bandsOver = (words: readonly Word[]): Rect<'page'>[] =>
  linesOf(words).map((line) => inflate(unionOf(line.map(({ box }) => box)), Math.max(...line.map(thicknessOf)) * 0.12));
