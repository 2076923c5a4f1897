import { lumaOf, type Raster } from '@/engine/raster';
import { unionOf, type Rect, type Size } from '@/lib/model/geometry';
import { widthOf } from '@/lib/model/markup/text/metrics';
import { isRightToLeft } from '@/lib/model/redaction/characters';
import type { Word } from '@/lib/model/word';

// Another program's text layer may lie beside the words of its scan. A redaction placed by it would then leave letters
// in sight, so each line is held against the picture. Lengths below are shares of a line's height.

const LETTER_GAP = 0.14;
/** Less than the margin of a redaction. */
const TOLERANCE = 0.14;
const COLUMN_GAP = 2.5;
const MOST_GROWTH = 0.4;

type IsInk = (x: number, y: number) => boolean;
type Stretch = { from: number; to: number };

/** Tests places given in page points. */
function inkOf(scan: Raster, page: Size) {
  const { values, width, height } = lumaOf(scan);
  const sample = values.filter((_, i) => i % 97 === 0).sort();
  const threshold = 0.62 * sample[Math.floor(sample.length * 0.75)];
  const scale = width / page.width;
  const isInk: IsInk = (x, y) => {
    const [column, row] = [Math.floor(x * scale), Math.floor(y * scale)];
    return column >= 0 && column < width && row >= 0 && row < height && values[row * width + column] < threshold;
  };
  return { isInk, step: 1 / scale };
}

type Ink = ReturnType<typeof inkOf>;

function hasInk({ isInk, step }: Ink, { x, y, width, height }: Rect<'page'>) {
  for (let down = 0; down <= height; down += step) {
    for (let along = 0; along <= width; along += step) if (isInk(x + along, y + down)) return true;
  }
  return false;
}

/** The groups of letters that a line's box reaches, found in its middle, clear of underlines and of other lines. */
function blotsOf(ink: Ink, { x, y, width, height }: Rect<'page'>) {
  const blots: Stretch[] = [];
  for (let at = x - 2 * height; at < x + width + 2 * height; at += ink.step) {
    if (!hasInk(ink, { x: at, y: y + 0.25 * height, width: 0, height: 0.5 * height })) continue;
    const last = blots.at(-1);
    if (last && at - last.to < LETTER_GAP * height) last.to = at + ink.step;
    else blots.push({ from: at, to: at + ink.step });
  }
  return blots.filter(({ from, to }) => to > x - height / 2 && from < x + width + height / 2);
}

/** Cuts the blots at their widest gaps into one stretch a word. Null unless each is as long as its word should be. */
function sharedOut(blots: Stretch[], words: Word[], height: number) {
  if (blots.length < words.length || words.some(({ text }) => isRightToLeft(text))) return null;
  const gaps = blots.slice(1).map(({ from }, i) => ({ next: i + 1, width: from - blots[i].to }));
  const widest = gaps.sort((a, b) => b.width - a.width).slice(0, words.length - 1);
  const cuts = [0, ...widest.map(({ next }) => next).sort((a, b) => a - b), blots.length];
  const stretches = words.map((_, i) => ({ from: blots[cuts[i]].from, to: blots[cuts[i + 1] - 1].to }));
  const expected = words.map(({ text }) => widthOf(text, 1));
  const size = stretches.reduce((sum, { from, to }) => sum + to - from, 0) / expected.reduce((a, b) => a + b);
  const fits = stretches.every(
    ({ from, to }, i) => Math.abs(to - from - size * expected[i]) < size * (0.5 + 0.15 * expected[i]),
  );
  return fits && size > 0.5 * height ? stretches : null;
}

/** Moves a top or bottom edge that cuts through letters out to the blank paper, if that is near. */
function clearOfInk(ink: Ink, box: Rect<'page'>): Rect<'page'> {
  const [up, down] = [-1, 1].map((sign) => {
    const edge = sign < 0 ? box.y : box.y + box.height;
    for (let by = 0; by < MOST_GROWTH * box.height; by += ink.step) {
      if (!hasInk(ink, { ...box, y: edge + sign * by, height: 0 })) return by;
    }
    return 0;
  });
  return { ...box, y: box.y - up, height: box.height + up + down };
}

function fitRun<W extends Word>(ink: Ink, words: W[]): W[] {
  const line = unionOf(words.map(({ box }) => box));
  const blots = blotsOf(ink, line);
  if (blots.length === 0) return words;
  const moved = (word: W, { from, to }: Stretch) => ({
    ...word,
    box: { ...word.box, x: from, width: to - from },
    characterEnds: undefined,
  });
  const slack = TOLERANCE * line.height;
  const astray = words.map(({ box: { x, width } }) => {
    const own = blots.filter(({ from, to }) => to > x + slack && from < x + width - slack);
    if (own.length === 0) return width > line.height ? { from: x, to: x + width } : null;
    const reach = { from: Math.min(x, own[0].from), to: Math.max(x + width, own[own.length - 1].to) };
    return x - reach.from > slack || reach.to - x - width > slack ? reach : null;
  });
  const astrayShare = astray.filter(Boolean).length / words.length;
  if (astrayShare === 0) return words;
  const stretches = sharedOut(blots, words, line.height);
  if (stretches) return words.map((word, i) => moved(word, stretches[i]));
  if (astrayShare <= 0.4) return words.map((word, i) => (astray[i] ? moved(word, astray[i]) : word));
  const whole = { from: blots[0].from, to: blots[blots.length - 1].to };
  return words.map((word) => ({ ...moved(word, whole), looseBox: true }));
}

/** Puts the words of upright lines on their ink. Where that cannot be told, each gets its line's box, marked as loose. */
export function fitterTo(scan: Raster, page: Size) {
  const ink = inkOf(scan, page);
  return <W extends Word>(line: W[]): W[] => {
    if (line.some(({ turn }) => turn)) return line;
    const runs: W[][] = [];
    line.forEach((word, i) => {
      const last = line[i - 1]?.box;
      if (last && word.box.x - last.x - last.width < COLUMN_GAP * last.height) runs[runs.length - 1].push(word);
      else runs.push([word]);
    });
    return runs.flatMap((run) => fitRun(ink, run)).map((word) => ({ ...word, box: clearOfInk(ink, word.box) }));
  };
}
