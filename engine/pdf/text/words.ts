import { addTurns, unionOf, type Point } from '@/lib/model/geometry';
import { isRightToLeft } from '@/lib/model/redaction/characters';
import type { Word } from '@/lib/model/word';
import type { Glyph } from './glyphs';

/** In ems. Kerning stays below it, and the tightest space of justified text above. */
const WORD_GAP = 0.14;
/** A recogniser's layer only roughly matches the widths of the letters under it. */
const WORD_GAP_OVER_SCAN = 0.3;
const MOST_OVERLAP = 0.6;
const SAME_BASELINE = 0.5;
const SAME_DIRECTION = 0.995;

const COMPATIBILITY_FORMS = /[\uFB00-\uFDFF\uFE70-\uFEFF\u2F00-\u2FDF]/g;
/** Scripts without spaces are cut at their punctuation, so that one redaction does not take a whole line's text. */
const ENDS_PHRASE = /[、。，；：！？]/;
/** TeX draws an accent as a glyph of its own, over the letter that follows. */
const ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¨': '\u0308',
  '˚': '\u030A',
  ˇ: '\u030C',
  '¸': '\u0327',
};

/** A glyph with where it starts and ends along its line. */
interface Placed {
  glyph: Glyph;
  text: string;
  from: number;
  to: number;
}

const along = (direction: Point<'page'>, { x, y }: Point<'page'>) => direction.x * x + direction.y * y;
const across = (direction: Point<'page'>, { x, y }: Point<'page'>) => direction.x * y - direction.y * x;
const isBlank = ({ text }: { text: string }) => text.trim() === '';

/** Glyphs that follow each other in the file on one baseline. */
function rowsOf(glyphs: Glyph[]) {
  const rows: Glyph[][] = [];
  let last: Glyph | undefined;
  for (const glyph of glyphs) {
    const continues =
      last &&
      last.annotation === glyph.annotation &&
      along(last.direction, glyph.direction) > SAME_DIRECTION &&
      Math.abs(across(last.direction, glyph.start) - across(last.direction, last.start)) <
        SAME_BASELINE * Math.max(last.height, glyph.height);
    if (continues) rows[rows.length - 1].push(glyph);
    else rows.push([glyph]);
    last = glyph;
  }
  return rows;
}

function isApart(last: Placed, next: Placed, spaceBetween: boolean) {
  const em = Math.max(last.glyph.em, next.glyph.em);
  const gap = (next.from - last.to - last.glyph.tracking) / em;
  const unlikeSizes = Math.abs(Math.log2(last.glyph.height / next.glyph.height)) > 0.8;
  if (unlikeSizes || gap < -MOST_OVERLAP - (last.to - last.from) / em || ENDS_PHRASE.test(last.text)) return true;
  return spaceBetween || gap > (next.glyph.invisible ? WORD_GAP_OVER_SCAN : WORD_GAP);
}

/** Folds an accent into its letter, or a glyph into its double, with which some programs fake bold type. */
function absorbs(last: Placed, next: Placed) {
  const overlap = Math.min(last.to, next.to) - Math.max(last.from, next.from);
  if (overlap <= 0.7 * Math.min(last.to - last.from, next.to - next.from)) return false;
  const [letter, accent] = ACCENTS[last.text] ? [next.text, ACCENTS[last.text]] : [last.text, ACCENTS[next.text]];
  if (!accent) return last.text === next.text && !next.glyph.invisible;
  Object.assign(last, ACCENTS[last.text] && next, { text: (letter.replace('ı', 'i') + accent).normalize() });
  return true;
}

function splitIntoWords(row: Glyph[]) {
  const placed = row.map((glyph): Placed => {
    const from = along(row[0].direction, glyph.start);
    const text = glyph.text.replace(COMPATIBILITY_FORMS, (form) => form.normalize('NFKC'));
    return { glyph, text, from, to: from + glyph.advance };
  });
  // Right-to-left text is drawn in either order.
  if (row.some(({ text }) => isRightToLeft(text))) placed.sort((a, b) => a.from - b.from);
  const words: Placed[][] = [];
  let spaceBetween = false;
  for (const next of placed) {
    const last = words.at(-1)?.at(-1);
    if (isBlank(next)) spaceBetween = true;
    else {
      if (!last || isApart(last, next, spaceBetween)) words.push([next]);
      else if (!absorbs(last, next)) words[words.length - 1].push(next);
      spaceBetween = false;
    }
  }
  return words.sort((a, b) => a[0].from - b[0].from);
}

/** From left-to-right order to the order of reading: all reversed, except for runs of Latin letters and digits. */
function readFromRight<T>(items: T[], textOf: (item: T) => string) {
  const runs: T[][] = [];
  let inRun = false;
  for (const item of items) {
    const readsFromLeft = /[\p{L}\p{N}]/u.test(textOf(item)) && !isRightToLeft(textOf(item));
    if (readsFromLeft && inRun) runs[0].push(item);
    else runs.unshift([item]);
    inRun = readsFromLeft;
  }
  return runs.flat();
}

function wordOf(placed: Placed[]): PdfWord {
  const { direction, annotation } = placed[0].glyph;
  const fromRight = placed.some(({ text }) => isRightToLeft(text));
  const ordered = fromRight ? readFromRight(placed, ({ text }) => text) : placed;
  const from = Math.min(...placed.map((glyph) => glyph.from));
  const length = Math.max(...placed.map((glyph) => glyph.to)) - from || 1;
  const characterEnds: number[] = [];
  let text = '';
  for (const glyph of ordered) {
    const characters = [...glyph.text.replace(/\s/g, '')];
    const start = characterEnds.at(-1) ?? 0;
    const end = Math.max(start, fromRight ? 1 - (glyph.from - from) / length : (glyph.to - from) / length);
    // A ligature's letters share its width.
    characters.forEach((_, i) => characterEnds.push(start + ((end - start) * (i + 1)) / characters.length));
    text += characters.join('');
  }
  const turn = addTurns(0, Math.round(Math.atan2(direction.y, direction.x) / (Math.PI / 2)));
  return {
    text,
    box: unionOf(placed.map(({ glyph }) => glyph.box)),
    line: 0,
    confidence: 1,
    characterEnds: characterEnds.map((end) => Math.round(end * 1000) / 1000),
    ...(turn !== 0 && { turn }),
    annotation,
  };
}

export type PdfWord = Word & { annotation?: string };

/** Lines of words, in the order that the file draws them. */
export const linesOfGlyphs = (glyphs: Glyph[]): PdfWord[][] =>
  rowsOf(glyphs)
    .map((row) => {
      const words = splitIntoWords(row).map(wordOf);
      return words.some(({ text }) => isRightToLeft(text)) ? readFromRight(words, ({ text }) => text) : words;
    })
    .filter((words) => words.length > 0);
