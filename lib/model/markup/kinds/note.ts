import { carryLettering } from '../motion';
import { LINE_HEIGHT, widthOf } from '../text/metrics';
import { textShapes } from '../text/textShapes';
import { innerSize, rectIn } from '../text/turnedBox';
import { wrap } from '../text/wrap';
import type { FormFill, Markup, TextNote } from '../types';
import type { Kind } from './kind';

/** Text that the user typed. */
export type Note = TextNote | FormFill;

export const isNote = (markup: Markup): markup is Note =>
  markup.kind === 'text' || (markup.kind === 'formFill' && markup.look === 'text');

export function noteShapes(note: Note) {
  const lines = wrap(note.content, note.fontSize, innerSize(note).width);
  return textShapes(
    note,
    lines.map((text, i) => ({ text, along: 0, down: i * note.fontSize * LINE_HEIGHT })),
  );
}

/** Wraps the note at that width and shrinks its box onto the lines. Where its text starts stays put. */
export function fitted<N extends Note>(note: N, wrapWidth: number): N {
  const lines = wrap(note.content, note.fontSize, wrapWidth);
  const width = lines.reduce((widest, line) => Math.max(widest, widthOf(line, note.fontSize)), note.fontSize / 4);
  return { ...note, rect: rectIn(note, { x: 0, y: 0, width, height: lines.length * note.fontSize * LINE_HEIGHT }) };
}

export const note: Kind<TextNote> = {
  layer: 'lettering',
  resizing: 'proportional',
  shapes: noteShapes,
  follow: carryLettering,
  box: ({ rect }) => rect,
};
