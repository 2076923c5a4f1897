import type { Rect, Space, Turn } from './geometry';

/** One word. A page's words are kept in reading order. */
export interface Word<S extends Space = 'page'> {
  text: string;
  box: Rect<S>;
  /** Words on one line share a number; numbers rise in reading order. */
  line: number;
  /** From 0 to 1. */
  confidence: number;
  /** How the text is turned within its box, where it is not upright. */
  turn?: Turn;
  /** Where each character ends along the word, from 0 to 1, where the source tells. */
  characterEnds?: number[];
  /** The box is only known to hold the word: it may be its whole line's. */
  looseBox?: boolean;
}

/** Words grouped into their lines, in reading order. */
export function linesOf<W extends Word<Space>>(words: readonly W[]): W[][] {
  const lines: W[][] = [];
  words.forEach((word, i) => {
    if (word.line === words[i - 1]?.line) lines[lines.length - 1].push(word);
    else lines.push([word]);
  });
  return lines;
}

export const textOf = (words: readonly Word<Space>[]) =>
  linesOf(words)
    .map((line) => line.map((word) => word.text).join(' '))
    .join('\n');
