import { centreOf, distance, scaleRect } from '@/lib/model/geometry';
import type { PdfSource } from '@/lib/model/page';
import { textOf, type Word } from '@/lib/model/word';
import type { EngineContext } from '@/engine/runtime/context';
import { widgetsOf } from '../fields';
import { openPage } from '../openPdf';
import { pdfPageRaster } from '../render';
import { fitToScan } from './fitToScan';
import { legibleGlyphs, needsRecognition } from './legibility';
import { readMarks } from './pageMarks';
import { linesOfGlyphs, type PdfWord } from './words';

const FITTING_DPI = 144;

const liesOverScan = (line: PdfWord[]) => line.every(({ invisible }) => invisible);

/** The recognisers read no other, so a layer in another script is kept however it lies. */
function isInLatinScript(lines: PdfWord[][]) {
  const letters = textOf(lines.flat()).replace(/\P{L}/gu, '');
  return letters.replace(/\p{Script=Latin}/gu, '').length < 0.1 * letters.length;
}

/** Drops a word that is drawn again on top of itself, for a shadow or for bold type. */
function withoutDoubles(lines: PdfWord[][]) {
  const seen = new Map<string, PdfWord[]>();
  function isFirst(word: PdfWord) {
    const alike = seen.get(word.text) ?? [];
    if (alike.some(({ box }) => distance(box, word.box) < 0.2 * Math.min(box.width, box.height))) return false;
    seen.set(word.text, alike);
    return alike.push(word) > 0;
  }
  return lines.map((line) => line.filter(isFirst)).filter((line) => line.length > 0);
}

/** A file draws its form values and notes last. Each is read after the nearest line that starts before it. */
function withAnnotationsInPlace(lines: PdfWord[][]) {
  const printed = lines.filter(([first]) => !first.annotation);
  const followers = new Map<PdfWord[] | undefined, PdfWord[][]>();
  const anchors = new Map<string, PdfWord[] | undefined>();
  for (const line of lines) {
    const [{ annotation, box }] = line;
    if (!annotation) continue;
    if (!anchors.has(annotation)) {
      const gapTo = ([first]: PdfWord[]) =>
        box.x - first.box.x + 20 * Math.abs(centreOf(box).y - centreOf(first.box).y);
      const before = printed.filter(([first]) => first.box.y < box.y + box.height && first.box.x < box.x + box.height);
      anchors.set(annotation, before.sort((a, b) => gapTo(a) - gapTo(b))[0]);
    }
    const anchor = anchors.get(annotation);
    followers.set(anchor, [...(followers.get(anchor) ?? []), line]);
  }
  return [...(followers.get(undefined) ?? []), ...printed.flatMap((line) => [line, ...(followers.get(line) ?? [])])];
}

/** The words that a page shows, with those of its form values and notes, and any text layer over a scan. */
export async function readPdfText({ source }: { source: PdfSource }, context: EngineContext) {
  const { pdf, page } = await openPage(source, context);
  const marks = await readMarks(pdf, page);
  const widgets = new Map((await widgetsOf(page)).map((widget) => [widget.id, widget]));
  // A tick is a glyph of a symbol font, not a word.
  const isTick = (id = '') => widgets.get(id)?.checkBox || widgets.get(id)?.radioButton;
  marks.glyphs = marks.glyphs.filter(({ annotation }) => !isTick(annotation));
  const legible = legibleGlyphs(marks.glyphs);
  const { width, height } = source.size;
  const lines = withAnnotationsInPlace(withoutDoubles(linesOfGlyphs(legible)));
  const layer = marks.images.length > 0 ? lines.filter(liesOverScan) : [];
  const fit =
    layer.length > 0 && fitToScan(layer, await pdfPageRaster(source, context, { dpi: FITTING_DPI }), source.size);
  const stored = (chosen: PdfWord[][]) =>
    chosen.flatMap((words, line) =>
      words.map(({ annotation = '', invisible, ...word }): Word<'fraction'> => ({
        ...word,
        line,
        box: scaleRect(word.box, 1 / width, 1 / height),
        ...(widgets.has(annotation) && { field: widgets.get(annotation)?.fieldName }),
      })),
    );
  const replacesLayer = fit && fit.isAstray && isInLatinScript(layer);
  return {
    words: stored(lines.map((line) => (fit && fit.lines[layer.indexOf(line)]) || line)),
    needsRecognition: replacesLayer || needsRecognition(marks, legible, source.size),
    /** Where recognition is to replace a stray text layer, the page's other words. */
    besideLayer: replacesLayer ? stored(lines.filter((line) => !liesOverScan(line))) : null,
  };
}
