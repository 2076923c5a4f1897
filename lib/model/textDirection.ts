import { turnedSize } from './frame';
import { addTurns, centreOf, type Rect, type Size, type Turn } from './geometry';
import { inReadingOrder } from './readingOrder';
import type { Phrase } from './recognition';
import { linesOf, type Word } from './word';

/** Where a box lies once its page has been turned clockwise. */
export function turnedBox(box: Rect<'fraction'>, quarters: Turn): Rect<'fraction'> {
  if (quarters === 0) return box;
  const once = { x: 1 - box.y - box.height, y: box.x, width: box.height, height: box.width };
  return turnedBox(once, addTurns(quarters, -1));
}

/** Upright words as they lie once their page has been turned clockwise. */
export const turnedWords = (words: Word<'fraction'>[], quarters: Turn) =>
  words.map((word): Word<'fraction'> => {
    const turn = addTurns(word.turn ?? 0, quarters);
    return { ...word, box: turnedBox(word.box, quarters), turn: turn || undefined };
  });

/**
 * How a phrase is turned, told by the way its words run: the phones' recognisers read sideways text without saying
 * so. Null for a single word that could lie either way.
 */
export function turnOf(phrase: Phrase, { width, height }: Size): Turn | null {
  const placed = phrase.filter((word) => !word.looseBox);
  if (placed.length < 2) return null;
  const [from, to] = [placed[0], placed[placed.length - 1]].map(({ box }) => centreOf(box));
  const [across, down] = [(to.x - from.x) * width, (to.y - from.y) * height];
  if (Math.abs(across) >= Math.abs(down)) return across >= 0 ? 0 : 2;
  return down > 0 ? 1 : 3;
}

/** Several runs of words as one, with their lines numbered through. */
function joinedWords(runs: Word<'fraction'>[][]) {
  return runs.flatMap((run) => linesOf(run)).flatMap((words, line) => words.map((word) => ({ ...word, line })));
}

/** A PDF's own text keeps its order. What was recognised on its page goes before the first of its lines that lies lower. */
export function mergedWords(own: Word<'fraction'>[], recognised: Word<'fraction'>[]) {
  const top = Math.min(...recognised.map(({ box }) => box.y));
  const lines = linesOf(own);
  const lower = lines.findIndex(([{ box }]) => box.y > top);
  const after = lower < 0 ? [] : lines.splice(lower);
  return joinedWords([lines.flat(), recognised, after.flat()]);
}

/** A page's words in reading order: the upright ones, then any that run another way, such as a note in the margin. */
export function arrange(phrases: Phrase[], page: Size) {
  return joinedWords(
    ([0, 1, 2, 3] as const).map((turn) => {
      const upright = phrases
        .filter((phrase) => (turnOf(phrase, page) ?? 0) === turn)
        .map((phrase) => phrase.map((word) => ({ ...word, box: turnedBox(word.box, addTurns(0, -turn)) })));
      return turnedWords(inReadingOrder(upright, turnedSize(page, turn)), turn);
    }),
  );
}
