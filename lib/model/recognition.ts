import type { Bytes } from './bytes';
import type { Point, Size } from './geometry';
import type { Word } from './word';

/** A word as a recogniser finds it, before the page is put in reading order. */
export type FoundWord = Omit<Word<'fraction'>, 'line' | 'turn'>;

/** Words that follow one another on a baseline. It may be part of a line, or run across two columns. */
export type Phrase = FoundWord[];

/** A whole page, for a recogniser that finds the lines itself. */
export interface Sheet extends Size {
  jpeg: Bytes;
}

/** One line of text, cut out and straightened: dark on white, one byte a pixel. */
export interface Strip extends Size {
  grey: Bytes;
  /** Where the strip's top and bottom lie on the page, at even steps from its left end to its right. */
  ribs: [top: Point<'fraction'>, bottom: Point<'fraction'>][];
}

/** How sure the recogniser is of these words, counting each by its length. */
export function confidenceOf(words: readonly Pick<Word, 'text' | 'confidence'>[]) {
  const characters = words.reduce((sum, { text }) => sum + text.length, 0);
  return words.reduce((sum, { text, confidence }) => sum + text.length * confidence, 0) / (characters || 1);
}
