import type { Point, Rect, Turn } from '../geometry';
import type { Word } from '../word';

/** What a markup looks like. The screen and every export draw these, and nothing else. */
export type Shape = PathShape | TextShape;

export interface PathShape {
  kind: 'path';
  /** SVG path data in page points, with absolute M, L, Q, C and Z only, filled by the non-zero rule. */
  path: string;
  color: string;
  /** Tints what is under it and leaves dark text dark. */
  multiply?: boolean;
  opacity?: number;
  bounds: Rect<'page'>;
}

/** One run of Inter Regular, on one line, without kerning or ligatures. */
export interface TextShape {
  kind: 'text';
  text: string;
  /** Where its baseline starts. */
  origin: Point<'page'>;
  turn: Turn;
  /** Its length along the baseline. An estimate where it holds characters that Inter lacks. */
  width: number;
  fontSize: number;
  color: string;
  bounds: Rect<'page'>;
  words: Word[];
}
