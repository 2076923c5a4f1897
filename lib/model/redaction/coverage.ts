import { contains, inflate, intersectionOf, type Rect } from '../geometry';
import type { Markup } from '../markup/types';
import type { Word } from '../word';
import { characterEndsOf, partOf } from './characters';

type Box = Rect<'page'>;

/** Most letters leave this much of their line empty at the top and at the bottom. */
const MARGIN = 0.2;
/** Exactly half is not "more than half", whatever rounding makes of it. */
const HALF = 0.5 + 1e-9;

/** The share of a rectangle under the boxes, counting once what several cover. */
function coveredShare(rect: Box, boxes: readonly Box[]) {
  const parts = boxes.flatMap((box) => intersectionOf(box, rect) ?? []).sort((a, b) => a.y - b.y);
  const edges = parts.flatMap(({ x, width }) => [x, x + width]).sort((a, b) => a - b);
  let area = 0;
  for (let i = 1; i < edges.length; i++) {
    const middle = (edges[i - 1] + edges[i]) / 2;
    let reached = -Infinity;
    for (const { x, y, width, height } of parts) {
      if (middle < x || middle > x + width || y + height <= reached) continue;
      area += (y + height - Math.max(y, reached)) * (edges[i] - edges[i - 1]);
      reached = y + height;
    }
  }
  return area > 0 ? area / (rect.width * rect.height) : 0;
}

function hidesACharacter(word: Word, boxes: readonly Box[]) {
  const isSideways = (word.turn ?? 0) % 2 === 1;
  return characterEndsOf(word).some((end, i, ends) => {
    const cell = partOf(word, ends[i - 1] ?? 0, end);
    const body = isSideways ? inflate(cell, -MARGIN * cell.width, 0) : inflate(cell, 0, -MARGIN * cell.height);
    return coveredShare(cell, boxes) > HALF || coveredShare(body, boxes) > HALF;
  });
}

/** More than half of the word is covered, or most of any one character; for a loose box, any of it. */
export function isHiddenBy(word: Word, boxes: readonly Box[]) {
  const { x, y, width, height } = word.box;
  const near = boxes.filter(
    (box) => box.y < y + height && y < box.y + box.height && box.x < x + width && x < box.x + box.width,
  );
  if (near.length === 0) return false;
  const hasNoArea = width * height === 0 && near.some((box) => contains(box, word.box));
  return !!word.looseBox || hasNoArea || coveredShare(word.box, near) > HALF || hidesACharacter(word, near);
}

/** Sorts words by the redactions among the markups. The former value of a form field filled anew is in neither list. */
export function splitByRedaction<W extends Word & { field?: string }>(words: readonly W[], markups: readonly Markup[]) {
  const boxes = markups.flatMap((markup) => (markup.kind === 'redaction' ? [markup.rect] : []));
  const refilled = new Set(markups.flatMap((markup) => (markup.kind === 'formFill' && markup.field?.name) || []));
  const [visible, hidden]: W[][] = [[], []];
  for (const word of words) {
    if (word.field && refilled.has(word.field)) continue;
    (isHiddenBy(word, boxes) ? hidden : visible).push(word);
  }
  return { visible, hidden };
}
