import { addTurns, unionOf } from '@/lib/model/geometry';
import { isRightToLeft } from '@/lib/model/redaction/characters';
import type { Word } from '@/lib/model/word';
import type { Glyph } from './glyphs';
import { rowsOf, type Placed } from './rows';

/** In ems. Kerning stays below it, and the tightest space of justified text above. */
const WORD_GAP = 0.14;
/** A recogniser's layer only roughly matches the widths of the letters under it. */
const WORD_GAP_OVER_SCAN = 0.3;
const MOST_OVERLAP = 0.6;
const RAISED = 0.2;
/** Invisible text is another recogniser's reading, so a character may be wrong. */
const LAYER_CONFIDENCE = 0.9;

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

const isBlank = ({ text }: Placed) => /^\s+$/.test(text);

const mayBeRightToLeft = ({ text }: Placed) => text === '' || isRightToLeft(text);

function isApart(last: Placed, next: Placed, spaceBetween: boolean) {
  const em = Math.max(last.glyph.em, next.glyph.em);
  const gap = (next.from - last.to - last.glyph.tracking) / em;
  const sizeRatio = Math.abs(Math.log2(last.glyph.height / next.glyph.height));
  const isFootnoteMark = sizeRatio > 0.3 && Math.abs(next.baseline - last.baseline) > RAISED * em;
  const changesScript = last.glyph.font !== next.glyph.font && mayBeRightToLeft(last) !== mayBeRightToLeft(next);
  const stepsBack = gap < -MOST_OVERLAP - (last.to - last.from + last.glyph.tracking) / em;
  if (sizeRatio > 1 || isFootnoteMark || changesScript || stepsBack || ENDS_PHRASE.test(last.text)) return true;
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

function splitIntoWords(row: Placed[]) {
  const words: Placed[][] = [];
  let spaceBetween = false;
  for (const next of row) {
    const last = words.at(-1)?.at(-1);
    if (isBlank(next)) spaceBetween = true;
    else {
      if (!last || isApart(last, next, spaceBetween)) words.push([next]);
      else if (!absorbs(last, next)) words[words.length - 1].push(next);
      spaceBetween = false;
    }
  }
  return words;
}

/** Things placed from left to right, as runs from right to left. Each run is in the order that its script reads. */
function runsFromRight<T extends { text: string }>(items: T[]) {
  const runs: T[][] = [];
  let lastReadsFromLeft: boolean | undefined;
  for (const item of items) {
    const readsFromLeft = /[\p{L}\p{N}]/u.test(item.text) && !isRightToLeft(item.text);
    if (readsFromLeft !== lastReadsFromLeft) runs.unshift([]);
    runs[0][readsFromLeft ? 'push' : 'unshift'](item);
    lastReadsFromLeft = readsFromLeft;
  }
  return runs;
}

function wordOf(placed: Placed[]): PdfWord {
  const { direction, annotation, invisible } = placed[0].glyph;
  const fromRight = placed.some(({ text }) => isRightToLeft(text));
  const ordered = fromRight ? runsFromRight(placed).flat() : placed;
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
    confidence: invisible ? LAYER_CONFIDENCE : 1,
    characterEnds: characterEnds.map((end) => Math.round(end * 1000) / 1000),
    ...(turn !== 0 && { turn }),
    annotation,
    invisible,
  };
}

export type PdfWord = Word & Pick<Glyph, 'annotation' | 'invisible'>;

/** A line reads in the direction of most of its words, and each run of the other script against it. */
function inReadingOrder(words: PdfWord[]) {
  const fromRight = words.filter(({ text }) => isRightToLeft(text));
  if (fromRight.length === 0) return words;
  const fromLeft = words.filter(({ text }) => /\p{L}/u.test(text) && !isRightToLeft(text));
  const runs = runsFromRight(words);
  return (fromRight.length >= fromLeft.length ? runs : runs.reverse()).flat();
}

export const linesOfGlyphs = (glyphs: Glyph[]): PdfWord[][] =>
  rowsOf(glyphs)
    .map((row) =>
      inReadingOrder(
        splitIntoWords(row)
          .map(wordOf)
          .filter(({ text }) => text !== ''),
      ),
    )
    .filter((words) => words.length > 0);
