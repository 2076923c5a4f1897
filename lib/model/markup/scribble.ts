import { contains, distance, inflate, intersectionOf } from '../geometry';
import type { Word } from '../word';
import { boxOf } from '.';
import { thicknessOf } from './lineBoxes';
import { resampled } from './sweep';
import type { Ink } from './types';

/** Striking a word through runs its length once. Hiding it takes several passes, or a broad pen. */
const PASSES = 2.5;
const COVERED = 0.6;

function isDark(color: string) {
  const [red, green, blue] = [1, 3, 5].map((i) => parseInt(color.slice(i, i + 2), 16));
  return 0.299 * red + 0.587 * green + 0.114 * blue < 100;
}

/** The words under the last stroke that dark ink now seems meant to hide. */
export function scribbledWords(words: readonly Word[], strokes: Ink[]) {
  const last = strokes[strokes.length - 1];
  const touched = isDark(last.color) ? words.filter(({ box }) => intersectionOf(box, boxOf(last))) : [];
  if (touched.length === 0) return [];
  const trails = strokes
    .filter((ink) => isDark(ink.color) && intersectionOf(inflate(boxOf(ink), 20), boxOf(last)))
    .map((ink) => ({ width: ink.width, points: resampled(ink.points, 2) }));
  return touched.filter((word) => {
    const area = word.box.width * word.box.height;
    let [length, inked] = [0, 0];
    for (const { width, points } of trails)
      for (let i = 1; i < points.length; i++) {
        if (!contains(word.box, points[i])) continue;
        length += distance(points[i - 1], points[i]);
        inked += distance(points[i - 1], points[i]) * width;
      }
    return length >= (PASSES * area) / thicknessOf(word) || inked >= COVERED * area;
  });
}
