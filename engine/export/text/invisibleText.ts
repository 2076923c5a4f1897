import type { PDFContext } from '@cantoo/pdf-lib';
import type { Word } from '@/lib/model/word';
import { numbers, textMatrix, type Drawing } from '../drawing';
import { BLANK_METRICS, blankFontFile } from './blankFont';
import { CharacterFont } from './characterFont';
import { setWords } from './wordLayout';

const { advance, ascent, descent } = BLANK_METRICS;
/** Narrow enough to end before the next word begins. */
const SPACE_ADVANCE = 100;

export const createBlankFont = (objects: PDFContext) =>
  new CharacterFont(objects, (characters) => ({
    name: 'Blank',
    file: blankFontFile(),
    glyphs: characters.map(() => 1),
    advances: characters.map((character) => (character === ' ' ? SPACE_ADVANCE : advance)),
    ascent,
    descent,
    bounds: [0, descent, advance, ascent],
  }));

/** Writes words that can be found and selected but not seen, each stretched over its box and followed by a space. */
export function drawInvisibleText(drawing: Drawing, font: CharacterFont, words: Word[]) {
  const set = setWords(words);
  if (set.length === 0) return;
  const name = drawing.use('Font', font.ref);
  let currentSize = 0;
  drawing.add('q BT 3 Tr');
  for (const { characters, origin, turn, size, length } of set) {
    if (size !== currentSize) drawing.add(`${name} ${numbers((currentSize = size))} Tf`);
    const stretch = Math.floor((100 * length) / ((characters.length * size * advance) / 1000));
    drawing.add(`${textMatrix(origin, turn)} ${stretch} Tz${font.encode([...characters, ' '])}Tj`);
  }
  drawing.add('ET Q');
}
