import type { Size } from './geometry';
import type { FoundWord, Phrase } from './recognition';
import type { Word } from './word';

/** Words with no wide space between them, in units that are equal across and down, with the page's skew taken out. */
interface Piece {
  words: FoundWord[];
  left: number;
  right: number;
  /** The centre line's y at each end. */
  startY: number;
  endY: number;
  height: number;
}

interface Gutter {
  x: number;
  top: number;
  bottom: number;
}

// In text heights.
const LEAST_GUTTER = 0.8;
const LEAST_COLUMN = 7;

const middle = (values: number[], share = 0.5) =>
  [...values].sort((a, b) => a - b)[Math.floor(share * values.length)] ?? 0;
const centreY = ({ startY, endY }: Piece) => (startY + endY) / 2;

function piecesOf(phrases: Phrase[], { width, height }: Size) {
  const centre = ({ box }: FoundWord) => ({ x: (box.x + box.width / 2) * width, y: (box.y + box.height / 2) * height });
  const slopes = phrases
    .filter((phrase) => phrase.length > 3)
    .map((phrase) => {
      const [from, to] = [centre(phrase[0]), centre(phrase[phrase.length - 1])];
      return to.x > from.x ? (to.y - from.y) / (to.x - from.x) : 0;
    });
  const slope = middle(slopes);
  const pieces: Piece[] = [];
  for (const phrase of phrases) {
    const size = height * middle(phrase.map(({ box }) => box.height));
    phrase.forEach((word, i) => {
      const { x, y } = centre(word);
      const [left, right] = [-0.5, 0.5].map((side) => x + side * word.box.width * width + slope * y);
      const level = y - slope * x;
      const last = pieces[pieces.length - 1];
      if (i > 0 && left - last.right < LEAST_GUTTER * size) {
        last.words.push(word);
        Object.assign(last, { right: Math.max(right, last.right), endY: level });
      } else pieces.push({ words: [word], left, right, startY: level, endY: level, height: size });
    });
  }
  return pieces;
}

/** Pieces that continue one another from left to right, top row first. */
function rowsOf(pieces: Piece[]) {
  const rows: Piece[][] = [];
  for (const piece of [...pieces].sort((a, b) => a.left - b.left)) {
    let best: Piece[] | undefined;
    let least = 0.6;
    for (const row of rows) {
      const last = row[row.length - 1];
      const lower = Math.min(last.height, piece.height);
      const step = Math.abs(piece.startY - last.endY) / ((Math.max(last.height, piece.height) + lower) / 2);
      if (step < least && piece.left > last.right - lower) [best, least] = [row, step];
    }
    if (best) best.push(piece);
    else rows.push([piece]);
  }
  const levelOf = (row: Piece[]) => row.reduce((sum, piece) => sum + centreY(piece), 0) / row.length;
  return rows.sort((a, b) => levelOf(a) - levelOf(b));
}

/** The white band through a point, as far up and down as no text crosses it. */
function gutterThrough(pieces: Piece[], x: number, y: number, size: number): Gutter {
  const gutter = { x, top: -Infinity, bottom: Infinity };
  for (const piece of pieces) {
    if (piece.left > x + 0.25 * size || piece.right < x - 0.25 * size) continue;
    const level = centreY(piece);
    if (level < y) gutter.top = Math.max(gutter.top, level + piece.height / 2);
    else gutter.bottom = Math.min(gutter.bottom, level - piece.height / 2);
  }
  return gutter;
}

function divide(pieces: Piece[], { x, top, bottom }: Gutter) {
  const [above, left, right, below]: Piece[][] = [[], [], [], []];
  for (const piece of pieces) {
    const y = centreY(piece);
    (y < top ? above : y > bottom ? below : piece.left < x ? left : right).push(piece);
  }
  return [above, left, right, below];
}

const spanOf = (pieces: Piece[]) =>
  Math.max(...pieces.map(({ right }) => right)) - Math.min(...pieces.map(({ left }) => left));

/** Running text, as opposed to the cells of a table or a receipt: most of it stands in long pieces of real words. */
function isProse(pieces: Piece[]) {
  const count = (some: Piece[]) => some.reduce((sum, { words }) => sum + words.length, 0);
  const running = pieces.filter(({ words }) => words.filter(({ text }) => /\p{Ll}{2}/u.test(text)).length >= 3);
  return running.length >= 4 && count(running) > 0.5 * count(pieces);
}

/** The parts above, left of, right of and below the longest gutter between columns of text. Tables stay in rows. */
function splitAtGutter(pieces: Piece[]) {
  const size = middle(pieces.map(({ height }) => height));
  const tried = new Set<string>();
  let best: Piece[][] | undefined;
  let most = 2;
  for (const piece of pieces) {
    const x = piece.left - (LEAST_GUTTER / 2) * size;
    const gutter = gutterThrough(pieces, x, centreY(piece), size);
    const key = `${Math.round(x / size)} ${gutter.top} ${gutter.bottom}`;
    if (tried.has(key)) continue;
    tried.add(key);
    const parts = divide(pieces, gutter);
    const sides = parts.slice(1, 3);
    const count = Math.min(...sides.map((side) => side.length));
    if (count <= most || sides.some((side) => spanOf(side) < LEAST_COLUMN * size) || !sides.some(isProse)) continue;
    if (!sides.every(isProse) && sharesRows(sides[0], sides[1])) continue;
    [best, most] = [parts, count];
  }
  return best;
}

/** A table's cells stand level with one another. A sidebar keeps its own spacing. */
function sharesRows(left: Piece[], right: Piece[]) {
  const [fewer, more] = left.length < right.length ? [left, right] : [right, left];
  const level = fewer.filter((a) => more.some((b) => Math.abs(centreY(a) - centreY(b)) < 0.3 * a.height));
  return level.length > 0.8 * fewer.length;
}

function linesIn(pieces: Piece[]): Piece[][] {
  return splitAtGutter(pieces)?.flatMap(linesIn) ?? rowsOf(pieces);
}

/** Puts upright text in reading order: column by column where it runs in columns, otherwise row by row. */
export function inReadingOrder(phrases: Phrase[], page: Size): Word<'fraction'>[] {
  return linesIn(piecesOf(phrases, page)).flatMap((row, line) =>
    row.flatMap(({ words }) => words.map((word) => ({ ...word, line }))),
  );
}
