import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { inflate, intersectionOf, type Rect } from '@/lib/model/geometry';
import { IDENTITY, multiply, pdfToPage, rectToPage } from '../pageSpace';
import { loadPdfjs } from '../pdfjs';
import { emOfType3, placeGlyphs, type Font, type Glyph, type Shown, type TextState } from './glyphs';

/** What a page paints, as far as it bears on its text. */
export interface PageMarks {
  glyphs: Glyph[];
  images: Rect<'page'>[];
  /** Small, intricate filled shapes, as letters are once they have been turned into outlines. */
  letterShapes: number;
}

interface State extends TextState {
  /** The bounds of the clip, or null where nothing can show. */
  clip: Rect<'page'> | null;
}

/** Marked content: a layer, or glyphs with the text that they stand for. */
interface Span {
  shows: boolean;
  firstGlyph: number;
  actualText?: string;
}

const LONGEST_LIGATURE = 4;
const UNIT_SQUARE = [0, 0, 1, 1];
const INVISIBLE_MODE = 3;
const LETTER_PATH_NUMBERS = 40;
const TALLEST_LETTER = 30;

const startingState = (page: PDFPageProxy): State => ({
  matrix: pdfToPage(page),
  clip: rectToPage(pdfToPage(page), page.view),
  textMatrix: IDENTITY,
  lineMatrix: IDENTITY,
  fontSize: 0,
  characterSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  invisible: false,
});

/**
 * Follows the operators that pdf.js draws the page with. Its own text extraction gives only whole runs, without the
 * width of each glyph, and leaves out form values and annotations.
 */
export async function readMarks(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<PageMarks> {
  const { OPS } = await loadPdfjs();
  const { fnArray, argsArray } = await page.getOperatorList();
  const layers = await pdf.getOptionalContentConfig();
  const marks: PageMarks = { glyphs: [], images: [], letterShapes: 0 };
  const saved: State[] = [];
  const spans: Span[] = [];
  const type3Ems = new Map<Font, number>();
  let state = startingState(page);
  let annotation: string | undefined;
  let clipsNextPath = false;

  const shownPart = (rect: Rect<'page'>) =>
    state.clip && spans.every(({ shows }) => shows) ? intersectionOf(rect, state.clip) : null;
  const save = () => saved.push({ ...state });
  const restore = () => (state = saved.pop() ?? state);
  const transform = (matrix?: ArrayLike<number> | null) => (state.matrix = multiply(state.matrix, matrix ?? IDENTITY));
  const clipTo = (corners?: ArrayLike<number> | null) =>
    corners && (state.clip &&= intersectionOf(state.clip, rectToPage(state.matrix, corners)));
  const startLine = (matrix: ArrayLike<number>) => (state.textMatrix = state.lineMatrix = multiply(IDENTITY, matrix));
  const moveLine = (x: number, y: number) => startLine(multiply(state.lineMatrix, [1, 0, 0, 1, x, y]));

  async function setFont(name: string, fontSize: number) {
    const font = await new Promise<Font>((resolve) => page.commonObjs.get(name, resolve));
    Object.assign(state, { font, fontSize });
  }

  function showText(shown: Shown[]) {
    const { font } = state;
    if (font?.isType3Font && !type3Ems.has(font)) type3Ems.set(font, emOfType3(font, shown));
    for (const glyph of placeGlyphs(shown, state, font && type3Ems.get(font))) {
      if (shownPart(inflate(glyph.box, 0.01))) marks.glyphs.push(Object.assign(glyph, { annotation }));
    }
  }

  function paintImage() {
    const shown = shownPart(rectToPage(state.matrix, UNIT_SQUARE));
    if (shown) marks.images.push(shown);
  }

  const handlers: Record<number, (...args: never[]) => unknown> = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix: number[]) => transform(matrix),
    [OPS.paintFormXObjectBegin](matrix: number[] | null, bounds: number[] | null) {
      save();
      transform(matrix);
      clipTo(bounds);
    },
    [OPS.paintFormXObjectEnd]: restore,
    [OPS.beginGroup]({ smask }: { smask: unknown }) {
      save();
      if (smask) state.clip = null;
    },
    [OPS.endGroup]: restore,
    [OPS.beginAnnotation](id: string, bounds: number[], placement: number[], matrix: number[]) {
      [annotation, state] = [id, startingState(page)];
      clipTo(bounds);
      transform(placement);
      transform(matrix);
    },
    [OPS.beginMarkedContent]: () => spans.push({ shows: true, firstGlyph: marks.glyphs.length }),
    [OPS.beginMarkedContentProps]: (tag: string, layer: object, actualText?: string) =>
      spans.push({ shows: tag !== 'OC' || layers.isVisible(layer), firstGlyph: marks.glyphs.length, actualText }),
    [OPS.endMarkedContent]() {
      const { firstGlyph, actualText } = spans.pop() ?? {};
      // Browsers name a font's alternates and ligatures so. Text that stands for more than one glyph has no place of its own.
      if (actualText && actualText.length <= LONGEST_LIGATURE && firstGlyph === marks.glyphs.length - 1)
        marks.glyphs[firstGlyph].text = actualText;
    },
    [OPS.clip]: () => (clipsNextPath = true),
    [OPS.eoClip]: () => (clipsNextPath = true),
    [OPS.constructPath](paint: number, [path]: [unknown], bounds: number[] | null) {
      if (clipsNextPath) clipTo(bounds);
      clipsNextPath = false;
      if (!bounds || (paint !== OPS.fill && paint !== OPS.eoFill) || !(path instanceof Float32Array)) return;
      const { width, height } = rectToPage(state.matrix, bounds);
      if (path.length >= LETTER_PATH_NUMBERS && Math.min(width, height) < TALLEST_LETTER) marks.letterShapes++;
    },
    [OPS.paintImageXObject]: paintImage,
    [OPS.paintInlineImageXObject]: paintImage,
    [OPS.paintImageMaskXObject]: paintImage,
    [OPS.beginText]: () => startLine(IDENTITY),
    [OPS.setTextMatrix]: startLine,
    [OPS.moveText]: moveLine,
    [OPS.setLeadingMoveText](x: number, y: number) {
      state.leading = -y;
      moveLine(x, y);
    },
    [OPS.nextLine]: () => moveLine(0, -state.leading),
    [OPS.setLeading]: (leading: number) => (state.leading = leading),
    [OPS.setCharSpacing]: (spacing: number) => (state.characterSpacing = spacing),
    [OPS.setWordSpacing]: (spacing: number) => (state.wordSpacing = spacing),
    [OPS.setHScale]: (percent: number) => (state.stretch = percent / 100),
    [OPS.setTextRise]: (rise: number) => (state.rise = rise),
    [OPS.setTextRenderingMode]: (mode: number) => (state.invisible = mode === INVISIBLE_MODE),
    [OPS.setFont]: setFont,
    [OPS.setGState](entries: [string, [string, number]][]) {
      const font = entries.find(([key]) => key === 'Font');
      return font && setFont(...font[1]);
    },
    [OPS.showText]: showText,
  };

  for (const [i, operator] of fnArray.entries()) {
    const result = handlers[operator]?.(...((argsArray[i] ?? []) as never[]));
    if (result instanceof Promise) await result;
  }
  return marks;
}
