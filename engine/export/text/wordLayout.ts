import { boundsOf, clamp, cornersOf, type Point, type Turn } from '@/lib/model/geometry';
import { linesOf, type Word } from '@/lib/model/word';
import { BLANK_METRICS } from './blankFont';

/** A word as it is written into the text layer. */
export interface SetWord {
  /** Left to right, as readers expect of every script. */
  characters: string[];
  /** Where its baseline starts. */
  origin: Point<'page'>;
  turn: Turn;
  size: number;
  length: number;
}

// Readers judge by distances, whatever spaces the text holds. Both are shares of the font's size.
/** Poppler joins words that are closer than 0.15. */
const WORD_GAP = 0.18;
/** Poppler takes characters that are closer than 0.1 for one that is printed twice. */
const LEAST_ADVANCE = 0.13;

const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}]/u;
const LEFT_TO_RIGHT_RUN = /[\p{N}\p{Script=Latin}]+(?:[.,:/-][\p{N}\p{Script=Latin}]+)*|./gsu;

/** Turns a point about the origin by quarters, clockwise. */
export function turnPoint({ x, y }: Point<'page'>, quarters: number): Point<'page'> {
  return [
    { x, y },
    { x: -y, y: x },
    { x: -x, y: -y },
    { x: y, y: -x },
  ][(quarters + 4) % 4];
}

function asDrawn(text: string) {
  const composed = text.normalize('NFC');
  return [...(RIGHT_TO_LEFT.test(composed) ? composed.match(LEFT_TO_RIGHT_RUN)!.reverse().join('') : composed)];
}

function splitAtSpaces(word: Word): Word[] {
  const parts = word.text.match(/[^\s\p{Cc}]+/gu) ?? [];
  return parts.map((text) => ({ ...word, text, looseBox: word.looseBox || parts.length > 1 }));
}

/** Words that were all given their line's box share it out by their lengths. */
function spread(words: Word[]) {
  const sameBox = (a: Word, b: Word) => a.box.x === b.box.x && a.box.width === b.box.width;
  const lengthOf = (some: Word[]) => some.reduce((sum, word) => sum + word.text.length + 1, 0);
  return words.map((word) => {
    const sharers = word.looseBox ? words.filter((other) => sameBox(word, other)) : [word];
    const unit = word.box.width / (lengthOf(sharers) - 1);
    const x = word.box.x + unit * lengthOf(sharers.slice(0, sharers.indexOf(word)));
    return { ...word, box: { ...word.box, x, width: unit * word.text.length } };
  });
}

/** Sets words of one line and one turn, working in the space in which they are upright. */
function setRun(run: Word[], turn: Turn): SetWord[] {
  const upright = (word: Word) => boundsOf(cornersOf(word.box).map((corner) => turnPoint(corner, -turn)));
  const words = spread(run.map((word) => ({ ...word, box: upright(word) })));
  if (words.some(({ text }) => RIGHT_TO_LEFT.test(text))) words.sort((a, b) => a.box.x - b.box.x);
  const heights = words.map(({ box }) => box.height).sort((a, b) => a - b);
  const lineSize = Math.min(heights[heights.length - 1], 1.5 * heights[heights.length >> 1]);
  const tallest = words.find(({ box }) => box.height >= heights[heights.length >> 1])!.box;
  let top = tallest.y;

  return words.map(({ text, box }, i) => {
    const characters = asDrawn(text);
    const next = words[i + 1]?.box;
    const height = Math.max(lineSize, box.height);
    // The line keeps its level for as long as its words fit, so readers see one line and not a stair.
    top = clamp(top, box.y + box.height - height, box.y);
    const room = next && next.x > box.x ? next.x - box.x : Infinity;
    const size = Math.min(
      height,
      box.width / (LEAST_ADVANCE * characters.length),
      room / (LEAST_ADVANCE * characters.length + WORD_GAP),
    );
    const baseline = top + height / 2 + ((BLANK_METRICS.ascent + BLANK_METRICS.descent) / 2000) * size;
    const length = Math.min(box.width, room - WORD_GAP * size);
    return { characters, origin: turnPoint({ x: box.x, y: baseline }, turn), turn, size, length };
  });
}

/** Lays each word over its box, so that readers find the same words, spaces and lines. */
export function setWords(words: Word[]): SetWord[] {
  const writable = words.filter(({ box }) => box.width > 0 && box.height > 0).flatMap(splitAtSpaces);
  return linesOf(writable).flatMap((line) =>
    [...new Set(line.map((word) => word.turn ?? 0))].flatMap((turn) =>
      setRun(
        line.filter((word) => (word.turn ?? 0) === turn),
        turn,
      ),
    ),
  );
}
