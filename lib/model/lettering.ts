import { inflate } from './geometry';
import { shapesOf } from './markup';
import type { TextShape } from './markup/shape';
import type { Markup } from './markup/types';
import { splitByRedaction } from './redaction/coverage';

/** Beyond Latin, Greek and Cyrillic the system's fonts decide how wide a line is, and in which direction it runs. */
const SET_BY_THE_SYSTEM = /[^\u0020-\u024F\u0370-\u04FF\u1E00-\u1EFF\u2010-\u2027\u20AC]/;

/** All of the page that a line's letters can be on. */
export function reachOf({ text, bounds, turn, width, fontSize }: TextShape) {
  const [along, across] = SET_BY_THE_SYSTEM.test(text) ? [width, fontSize / 3] : [fontSize / 10, 0];
  return turn % 2 === 0 ? inflate(bounds, along, across) : inflate(bounds, across, along);
}

/** The words of a typed line that redactions leave and hide. Where their places are estimates, any touch hides all. */
export function splitLine(line: TextShape, markups: Markup[]) {
  if (!SET_BY_THE_SYSTEM.test(line.text)) return splitByRedaction(line.words, markups);
  const whole = { text: line.text, box: reachOf(line), line: 0, confidence: 1, looseBox: true };
  const isHidden = splitByRedaction([whole], markups).hidden.length > 0;
  return isHidden ? { visible: [], hidden: line.words } : { visible: line.words, hidden: [] };
}

/** Each line of the notes and fills, split into its visible and hidden words. */
export const typedLines = (markups: Markup[]) =>
  markups
    .filter(({ kind }) => kind === 'text' || kind === 'formFill')
    .flatMap(shapesOf)
    .flatMap((shape) => (shape.kind === 'text' ? [splitLine(shape, markups)] : []));
