import { lumaOf, type Raster } from '@/engine/raster';
import { inflate, unionOf, type Rect, type Size } from '@/lib/model/geometry';
import type { Word } from '@/lib/model/word';

// Another program's text layer may lie beside the words of its scan. A redaction placed by it would then leave letters
// in sight, and one drawn by hand would leave the word in the text. So each line is held against the picture.
// Lengths below are shares of a line's height.

const LETTER_GAP = 0.14;
/** Less than the margin of a redaction. */
const TOLERANCE = 0.14;
const COLUMN_GAP = 2.5;
const MOST_GROWTH = 0.4;
/** How far along and across its line a stray word was seen to lie from its picture. */
const STRAYING = { along: 3, across: 0.7 };
/** Touching letters and specks make a few words of a good layer seem astray. */
const ASTRAY_SHARE = 0.15;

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

/** Grows each word over the letters that it cuts through. One that starts among letters, or lies on nothing, is astray. */
function fitRun<W extends Word>(ink: Ink, words: W[]) {
  const line = unionOf(words.map(({ box }) => box));
  const blots = blotsOf(ink, line);
  const slack = TOLERANCE * line.height;
  return words.map((word, i) => {
    const { x, width } = word.box;
    // Tesseract's layers make each word a letter too short.
    const end = Math.max(x + width, Math.min(x + width + line.height, words[i + 1]?.box.x ?? Infinity));
    const own = blots.filter(({ from, to }) => to > x + slack && from < end - slack);
    const [from, to] = [Math.min(x, own[0]?.from ?? x), Math.max(x + width, own.at(-1)?.to ?? x)];
    const isCut = x - from > slack || to - x - width > slack;
    const widened = isCut
      ? { ...word, box: { ...word.box, x: from, width: to - from }, characterEnds: undefined }
      : word;
    const isAstray = x - from > slack || (own.length === 0 && width > line.height);
    return { word: { ...widened, box: clearOfInk(ink, widened.box) }, isAstray };
  });
}

function runsOf<W extends Word>(line: W[]) {
  const runs: W[][] = [];
  line.forEach((word, i) => {
    const last = line[i - 1]?.box;
    if (last && word.box.x - last.x - last.width < COLUMN_GAP * last.height) runs[runs.length - 1].push(word);
    else runs.push([word]);
  });
  return runs;
}

/** Gives each word the whole stretch in which its picture may lie. */
function loosened<W extends Word>(words: W[]) {
  const line = unionOf(words.map(({ box }) => box));
  const box = inflate(line, STRAYING.along * line.height, STRAYING.across * line.height);
  return words.map((word) => ({ ...word, box, characterEnds: undefined, looseBox: true }));
}

/** Fits a layer's upright lines to their ink. Where the layer as a whole is astray, the words in doubt get loose boxes. */
export function fitToScan<W extends Word>(lines: W[][], scan: Raster, page: Size) {
  const ink = inkOf(scan, page);
  const fitted = lines.map((line) =>
    line.some(({ turn }) => turn)
      ? [line.map((word) => ({ word, isAstray: false }))]
      : runsOf(line).map((run) => fitRun(ink, run)),
  );
  const all = fitted.flat(2);
  const isAstray = all.filter((fit) => fit.isAstray).length > ASTRAY_SHARE * all.length;
  const settle = (run: typeof all) => {
    const words = run.map(({ word }) => word);
    return isAstray && run.some((fit) => fit.isAstray) ? loosened(words) : words;
  };
  return { lines: fitted.map((runs) => runs.flatMap(settle)), isAstray };
}
