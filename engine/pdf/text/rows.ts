import type { Point } from '@/lib/model/geometry';
import { isRightToLeft } from '@/lib/model/redaction/characters';
import type { Glyph } from './glyphs';

/** In ems. */
const SAME_BASELINE = 0.5;
/** Wider than a space, and narrower than the gutter between two columns. */
const ADJOINING = 0.6;
const SAME_DIRECTION = 0.995;
const COMPATIBILITY_FORMS = /[\uFB00-\uFDFF\uFE70-\uFEFF\u2F00-\u2FDF]/g;

/** A glyph with its place measured along and across its own direction. */
export interface Placed {
  glyph: Glyph;
  text: string;
  from: number;
  to: number;
  baseline: number;
}

/** Glyphs that follow each other both in the file and on the page. */
type Piece = Placed[];

const along = (direction: Point<'page'>, { x, y }: Point<'page'>) => direction.x * x + direction.y * y;

function place(glyph: Glyph, direction: Point<'page'>): Placed {
  const from = along(direction, glyph.start);
  const text = glyph.text.replace(COMPATIBILITY_FORMS, (form) => form.normalize('NFKC'));
  const baseline = direction.x * glyph.start.y - direction.y * glyph.start.x;
  return { glyph, text, from, to: from + glyph.advance, baseline };
}

const shareBaseline = (a: Placed, b: Placed) =>
  Math.abs(a.baseline - b.baseline) < SAME_BASELINE * Math.max(a.glyph.height, b.glyph.height) &&
  a.glyph.annotation === b.glyph.annotation &&
  along(a.glyph.direction, b.glyph.direction) > SAME_DIRECTION;

const adjoins = (a: Placed, b: Placed) =>
  shareBaseline(a, b) && Math.abs(b.from - a.to - a.glyph.tracking) < ADJOINING * a.glyph.em;

function piecesOf(glyphs: Glyph[]) {
  const pieces: Piece[] = [];
  let direction = { x: 0, y: 0 };
  for (const glyph of glyphs) {
    // Nearly parallel text is measured along one axis, or its places could not be compared.
    if (along(direction, glyph.direction) <= SAME_DIRECTION) direction = glyph.direction;
    const [next, piece] = [place(glyph, direction), pieces.at(-1)];
    if (piece && adjoins(piece.at(-1)!, next)) piece.push(next);
    else pieces.push([next]);
  }
  return pieces;
}

/**
 * The lines of a page in the order that the file begins them, which follows its columns, each from left to right. A
 * piece that the file draws later, such as the bold words of a sentence, joins the line that it touches.
 */
export function rowsOf(glyphs: Glyph[]): Placed[][] {
  const rows: Piece[][] = [];
  const byBaseline = new Map<number, { piece: Piece; row: Piece[] }[]>();
  let current: Piece[] | undefined;
  for (const piece of piecesOf(glyphs)) {
    const [first, last] = [piece[0], piece.at(-1)!];
    const level = Math.round(first.baseline);
    const touched = [level, level - 1, level + 1]
      .flatMap((near) => byBaseline.get(near) ?? [])
      .find((other) => adjoins(other.piece.at(-1)!, first) || adjoins(last, other.piece[0]));
    current = touched?.row ?? (current && shareBaseline(current.at(-1)!.at(-1)!, first) ? current : []);
    if (current.push(piece) === 1) rows.push(current);
    byBaseline.set(level, [...(byBaseline.get(level) ?? []), { piece, row: current }]);
  }
  return rows.map((pieces) => {
    const row = pieces.sort((a, b) => a[0].from - b[0].from).flat();
    // Right-to-left text is drawn in either order.
    return row.some(({ text }) => isRightToLeft(text)) ? row.sort((a, b) => a.from - b.from) : row;
  });
}
