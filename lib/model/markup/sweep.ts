import { boundsOf, contains, distance, inflate, intersectionOf, unionOf, type Point, type Rect } from '../geometry';
import { linesOf, type Word } from '../word';
import { isSideways, thicknessOf } from './lineBoxes';
import { pointsBetween } from './paths';

type Path = readonly Point<'page'>[];

const flipped = ({ x, y, width, height }: Rect<'page'>) => ({ x: y, y: x, width: height, height: width });
const overlapAlong = (a: Rect<'page'>, b: Rect<'page'>) => Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
const gapTo = ({ x, y, width, height }: Rect<'page'>, point: Point<'page'>) =>
  Math.hypot(Math.max(x - point.x, 0, point.x - x - width), Math.max(y - point.y, 0, point.y - y - height));

export const resampled = (path: Path, gap: number) =>
  path.flatMap((point, i) => (i === 0 ? [point] : pointsBetween(path[i - 1], point, gap).slice(1)));

export function wordAt(words: readonly Word[], point: Point<'page'>, reach: number): Word | undefined {
  const near = words.filter(({ box }) => contains(inflate(box, reach), point));
  return near.sort((a, b) => gapTo(a.box, point) - gapTo(b.box, point))[0];
}

/** The words that a swipe ran along. Where it wandered between lines, the one that it kept nearest to wins. */
export function wordsAlong(words: readonly Word[], path: Path, reach: number): Word[] {
  const bounds = boundsOf(path);
  const isUpright = bounds.width >= bounds.height;
  const level = (rect: Rect<'page'>) => (isUpright ? rect : flipped(rect));
  const span = level(bounds);
  const samples = resampled(path, 3).map((point) => (isUpright ? point : { x: point.y, y: point.x }));
  const crossed = words.filter(
    (word) =>
      isSideways(word) !== isUpright &&
      intersectionOf(inflate(word.box, reach), inflate(bounds, 1)) &&
      overlapAlong(level(word.box), span) > Math.min(thicknessOf(word) / 3, level(word.box).width / 2, span.width / 2),
  );
  const lines = linesOf(crossed).map((line) => {
    const offsets = line.flatMap((word) => {
      const box = level(word.box);
      const over = samples.filter(({ x }) => x >= box.x && x <= box.x + box.width);
      return over.map(({ y }) => Math.abs(y - box.y - box.height / 2));
    });
    const offset = offsets.reduce((sum, each) => sum + each, 0) / offsets.length;
    return { line, offset, extent: level(unionOf(line.map(({ box }) => box))) };
  });
  const kept: typeof lines = [];
  const near = lines.filter(({ line, offset }) => offset <= Math.max(...line.map(thicknessOf)) / 2 + reach);
  // The cells of a table row count as separate lines, side by side.
  for (const candidate of near.sort((a, b) => a.offset - b.offset))
    if (kept.every(({ extent }) => overlapAlong(extent, candidate.extent) <= 0)) kept.push(candidate);
  return lines.filter((entry) => kept.includes(entry)).flatMap(({ line }) => line);
}

/** The words from one end of a straight drag to the other in reading order, or none unless both ends are on words. */
export function wordsBetween(words: readonly Word[], path: Path, reach: number): Word[] {
  const ends = [path[0], path[path.length - 1]];
  const length = path.reduce((sum, point, i) => sum + distance(point, path[Math.max(0, i - 1)]), 0);
  const [from, to] = ends.map((end) => words.indexOf(wordAt(words, end, reach)!)).sort((a, b) => a - b);
  return from < 0 || length > 1.5 * distance(ends[0], ends[1]) ? [] : words.slice(from, to + 1);
}
