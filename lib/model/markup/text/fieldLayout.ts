import type { FilledField, FormFill } from '../types';
import { ASCENT, CAP_HEIGHT, charactersOf, LINE_HEIGHT, widthOf } from './metrics';
import type { Run } from './textShapes';
import { innerSize } from './turnedBox';
import { paragraphsOf, wrap } from './wrap';

export const FIELD_PADDING = 2;
const SMALLEST = 2;
const SHRINK = 0.95;
const INDENT = { left: 0, centre: 0.5, right: 1 };

/** A field's text, made smaller where it would not fit: nothing that was typed is cut off. */
export function layOutField(fill: FormFill, { cells, multiline, align = 'left' }: FilledField) {
  const { width, height } = innerSize(fill);
  const room = Math.max(1, width - 2 * FIELD_PADDING);
  const oneLine = paragraphsOf(fill.content).join(' ');
  const characters = charactersOf(oneLine);
  const indent = (text: string, size: number) => FIELD_PADDING + (room - widthOf(text, size)) * INDENT[align];
  const centred = (size: number) => (height + size * CAP_HEIGHT) / 2 - size * ASCENT;
  let fontSize = Math.min(fill.fontSize, height * 0.85);
  let runs: Run[];

  if (cells && characters.length <= cells) {
    const cell = width / cells;
    fontSize = Math.min(fontSize, cell * 1.1);
    const first = Math.floor((cells - characters.length) * INDENT[align]);
    runs = characters.map((text, i) => ({
      text,
      along: (first + i + 0.5) * cell - widthOf(text, fontSize) / 2,
      down: centred(fontSize),
    }));
  } else if (multiline) {
    const isTooTall = () => wrap(fill.content, fontSize, room).length * fontSize * LINE_HEIGHT > height - 1;
    while (fontSize > SMALLEST && isTooTall()) fontSize *= SHRINK;
    runs = wrap(fill.content, fontSize, room).map((text, i) => ({
      text,
      along: indent(text, fontSize),
      down: 1 + i * fontSize * LINE_HEIGHT,
    }));
  } else {
    fontSize = Math.min(fontSize, room / widthOf(oneLine, 1));
    runs = [{ text: oneLine, along: indent(oneLine, fontSize), down: centred(fontSize) }];
  }
  return { fontSize, runs };
}
