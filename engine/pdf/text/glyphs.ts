import { boundsOf, clamp, type Point, type Rect } from '@/lib/model/geometry';
import { multiply, toPage, type Matrix } from '../pageSpace';

/** The part of a pdf.js font that places its glyphs. */
export interface Font {
  fontMatrix?: number[];
  ascent?: number;
  descent?: number;
  vertical?: boolean;
  isType3Font?: boolean;
  defaultVMetrics?: number[];
}

/** An entry of a text operator: a glyph, or a step back in thousandths of an em. */
export type Shown =
  number | { unicode: string; originalCharCode: number; width: number; isSpace: boolean; vmetric?: number[] };

export interface TextState {
  /** From user space to the page. */
  matrix: Matrix;
  textMatrix: Matrix;
  lineMatrix: Matrix;
  font?: Font;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  stretch: number;
  leading: number;
  rise: number;
  invisible: boolean;
}

export interface Glyph {
  text: string;
  /** Its code in the font. */
  code: number;
  font: Font;
  /** On the baseline. */
  start: Point<'page'>;
  /** The way that the text runs, one point long. */
  direction: Point<'page'>;
  advance: number;
  /** The font's size in page points, across the line and along it. */
  height: number;
  em: number;
  /** The gap that letter spacing leaves after it. */
  tracking: number;
  box: Rect<'page'>;
  /** As in the text layer over a scan. */
  invisible: boolean;
  /** The annotation or form widget that shows it. */
  annotation?: string;
}

const GLYPH_UNIT = 0.001;
/** Wider spacing, or spacing in a shorter run, is how some programs place the next word or cell. */
const MOST_TRACKING = 0.4;
const SHORTEST_TRACKED_RUN = 4;

/** A Type 3 font may draw at any scale, whatever its stated size, so its em is judged from its widths. */
export function emOfType3(font: Font, shown: Shown[]) {
  const widths = shown.flatMap((glyph) => (typeof glyph === 'number' || !glyph.width ? [] : [glyph.width]));
  const mean = Math.abs((widths.reduce((sum, width) => sum + width, 0) / widths.length) * (font.fontMatrix?.[0] ?? 1));
  return mean < 0.15 || mean > 1.5 ? 2 * mean : 1;
}

/** How much of the gap after each glyph is letter spacing, in ems. */
function trackingOf(shown: Shown[], spacing: number, invisible: boolean) {
  // A recogniser spaces out each word until it is as wide as its picture.
  if (invisible) return Math.max(0, spacing);
  const gaps = shown.flatMap((entry, i) => {
    const next = shown[i + 1];
    return typeof entry === 'number' ? [] : spacing - (typeof next === 'number' ? next / 1000 : 0);
  });
  if (spacing <= 0 || gaps.length < SHORTEST_TRACKED_RUN) return 0;
  return clamp(gaps.sort((a, b) => a - b)[gaps.length >> 1], 0, Math.min(spacing, MOST_TRACKING));
}

/** Places the glyphs of one text operator on the page, and moves the text matrix past them. */
export function placeGlyphs(shown: Shown[], state: TextState, emScale = 1): Glyph[] {
  const { font, fontSize, characterSpacing, wordSpacing, stretch, invisible } = state;
  if (!font || fontSize === 0) return [];
  const { vertical } = font;
  const unit = font.fontMatrix?.[0] ?? GLYPH_UNIT;
  const toEms = [fontSize * stretch, 0, 0, fontSize, 0, state.rise];
  const [a, b, c, d, e, f] = multiply(multiply(state.matrix, state.textMatrix), toEms);
  // A Type 3 font may undo a mirrored matrix in its own drawing.
  const up = font.isType3Font && a * d - b * c > 0 ? -emScale : emScale;
  // From here on x runs along the text and y across it, also where the text is written downward.
  const matrix: Matrix = vertical ? [-c, -d, a, b, e, f] : [a, b, c * up, d * up, e, f];
  const length = Math.hypot(matrix[0], matrix[1]);
  const direction = { x: matrix[0] / length, y: matrix[1] / length };
  const height = Math.abs(direction.x * matrix[3] - direction.y * matrix[2]);
  // Stated heights are often missing, or those of the one tallest glyph.
  const top = vertical ? 0.5 : clamp(font.ascent || 0, 0.8, 0.92);
  const bottom = vertical ? -0.5 : -clamp(Math.abs(font.descent || 0), 0.21, 0.26);
  const spacingUnit = (vertical ? -1 : 1) / fontSize;
  const tracking = trackingOf(shown, characterSpacing * spacingUnit, invisible) * length;

  const glyphs: Glyph[] = [];
  let at = 0;
  for (const entry of shown) {
    if (typeof entry === 'number') {
      at += (vertical ? entry : -entry) / 1000;
      continue;
    }
    const width = (vertical ? -((entry.vmetric ?? font.defaultVMetrics)?.[0] ?? -entry.width) : entry.width) * unit;
    const corners = [at, at + width].flatMap((x) => [toPage(matrix, x, top), toPage(matrix, x, bottom)]);
    glyphs.push({
      text: entry.unicode,
      code: entry.originalCharCode,
      font,
      start: toPage(matrix, at, 0),
      direction,
      advance: width * length,
      height,
      em: length * emScale,
      tracking,
      box: boundsOf(corners),
      invisible,
    });
    at += width + (characterSpacing + (entry.isSpace ? wordSpacing : 0)) * spacingUnit;
  }
  const moved = vertical ? [0, -at * fontSize] : [at * fontSize * stretch, 0];
  state.textMatrix = multiply(state.textMatrix, [1, 0, 0, 1, ...moved]);
  return height > 0 ? glyphs : [];
}
