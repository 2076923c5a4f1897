import { inflate, intersectionOf, unionOf, type Rect } from '../geometry';
import { thicknessOf } from '../markup/lineBoxes';
import { linesOf, type Word } from '../word';
import { isHiddenBy } from './coverage';

/** Shares of the line's height, best first. Accents and italics reach past a word's box. */
const PADDINGS = [0.15, 0.08, 0.02];
/** In line heights. Words further apart, as in a table, get a box each. */
const WIDEST_GAP = 1.5;

function runsOf(line: Word[]) {
  const runs: Word[][] = [];
  line.forEach((word, i) => {
    const isNear = i > 0 && intersectionOf(inflate(word.box, WIDEST_GAP * thicknessOf(word)), line[i - 1].box);
    if (isNear) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs;
}

/** Boxes that hide the words with a margin, which shrinks where it would take one of `neighbours` along. */
export function boxesOver(words: readonly Word[], neighbours: readonly Word[] = []): Rect<'page'>[] {
  return linesOf(words)
    .flatMap(runsOf)
    .map((run) => {
      const [bounds, thickness] = [unionOf(run.map(({ box }) => box)), Math.max(...run.map(thicknessOf))];
      const boxes = PADDINGS.map((padding) => inflate(bounds, padding * thickness));
      const atRisk = neighbours.filter(
        (word) => intersectionOf(word.box, boxes[0]) && !isHiddenBy(word, [boxes[boxes.length - 1]]),
      );
      return boxes.find((box) => !atRisk.some((word) => isHiddenBy(word, [box])))!;
    });
}
