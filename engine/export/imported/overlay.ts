import { type PDFDict, type PDFPageLeaf, type PDFRef } from '@cantoo/pdf-lib';
import { pageToPdf, pdfToPage, rectToPage, toPage, type Matrix } from '@/engine/pdf/pageSpace';
import { openPage } from '@/engine/pdf/openPdf';
import { readPdfText } from '@/engine/pdf/text/readPdfText';
import type { EngineContext } from '@/engine/runtime/context';
import {
  boundsOf,
  centreOf,
  contains,
  cornersOf,
  inflate,
  intersectionOf,
  scaleRect,
  unionOf,
  type Rect,
} from '@/lib/model/geometry';
import { shapesOf } from '@/lib/model/markup';
import type { Shape } from '@/lib/model/markup/shape';
import { Drawing, numbers } from '../drawing';
import type { MarkupWriter } from '../markup/markupWriter';
import { asDict, dictAt, itemsAt, key, numberAt, numbersAt, textAt } from '../objects';
import { bracketsFor, contentsOf, pageOperators } from './contents';
import { widgetOf } from './fillFields';
import type { ImportedPlan, KeptPage } from './keptPage';
import { cornersOfAnnotation } from './widgetLook';

const HIDDEN = 2;
const PRINTED_AND_LOCKED = 4 | 64 | 128;
/** These draw nothing, or only tint and underline. */
const SEE_THROUGH = ['Link', 'Popup', 'Highlight', 'Underline', 'Squiggly', 'StrikeOut'];

function pdfCorners(matrix: Matrix, rect: Rect<'page'>) {
  const { x, y, width, height } = boundsOf(cornersOf(rect).map((corner) => toPage(matrix, corner.x, corner.y)));
  return [x, y, x + width, y + height];
}

/** The recognised words, without those that the page has as text of its own. */
async function missingWords({ source, words }: ImportedPlan, context: EngineContext) {
  if (words.length === 0) return words;
  const { width, height } = source.size;
  const own = new Map<string, Rect<'page'>[]>();
  for (const { text, box } of (await readPdfText({ source }, context)).words)
    own.set(text, [...(own.get(text) ?? []), scaleRect(box, width, height)]);
  return words.filter(({ text, box }) => !own.get(text)?.some((place) => contains(place, centreOf(box))));
}

/** Draws a form after all that the page draws, in the graphics state that the page began with. */
function appendForm(page: PDFPageLeaf, form: PDFRef) {
  const { context: objects } = page;
  // Resources may be shared with other pages, so this page gets its own.
  const resources = asDict(objects.lookup(page.getInheritableAttribute(key('Resources'))))?.clone() ?? objects.obj({});
  const forms = dictAt(resources, 'XObject')?.clone() ?? objects.obj({});
  const name = forms.uniqueKey('Overlay');
  forms.set(name, form);
  resources.set(key('XObject'), forms);
  page.set(key('Resources'), resources);
  const { before, after } = bracketsFor(pageOperators(page));
  const stream = (operators: string) => objects.register(objects.stream(operators));
  const contents = [stream('q\n'.repeat(before)), ...contentsOf(page), stream(`\n${'Q\n'.repeat(after)}${name} Do\n`)];
  page.set(key('Contents'), objects.obj(contents));
}

function canCover(annotation: PDFDict) {
  const kind = textAt(annotation, 'Subtype') ?? '';
  if (numberAt(annotation, 'F') & HIDDEN || SEE_THROUGH.includes(kind)) return false;
  return kind !== 'Widget' || numbersAt(dictAt(annotation, 'MK'), 'BG').length > 0;
}

/** Readers draw annotations above the page. Markup that one could cover is drawn there again, by a last annotation. */
async function repeatAboveAnnotations(page: KeptPage, shapes: Shape[], writer: MarkupWriter, context: EngineContext) {
  const { source } = page.plan;
  const fromPdf = pdfToPage((await openPage(source, context)).page);
  const opaque = shapes.filter((shape) => shape.kind === 'text' || !shape.multiply);
  const covers = [...page.annotations.values()]
    .filter(canCover)
    .map((annotation) => rectToPage(fromPdf, cornersOfAnnotation(annotation)))
    .filter((cover) => opaque.some(({ bounds }) => intersectionOf(bounds, cover)));
  if (covers.length === 0) return;
  const covered = opaque.filter(({ bounds }) => covers.some((cover) => intersectionOf(bounds, cover)));
  const drawing = new Drawing(writer.objects);
  drawing.add(...covers.map(({ x, y, width, height }) => `${numbers(x, y, width, height)} re`), 'W n');
  await writer.drawShapes(drawing, covered, { size: source.size, redactions: [], withoutText: true });

  const matrix = await pageToPdf(source, context);
  const area = intersectionOf(unionOf(covers), inflate(unionOf(covered.map(({ bounds }) => bounds)), 1))!;
  const corners = pdfCorners(matrix, area);
  const appearance = { N: drawing.toForm(matrix, corners) };
  const stamp = { Type: 'Annot', Subtype: 'Stamp', Rect: corners, F: PRINTED_AND_LOCKED, P: page.ref, AP: appearance };
  const { objects } = writer;
  page.node.set(key('Annots'), objects.obj([...itemsAt(page.node, 'Annots'), objects.register(objects.obj(stamp))]));
}

/** Adds recognised words and markup to an imported page, and leaves all that it has as it is. */
export async function drawOverlay(page: KeptPage, writer: MarkupWriter, context: EngineContext) {
  const { source, markups } = page.plan;
  const shapes = markups.filter((markup) => !widgetOf(markup, page)).flatMap(shapesOf);
  const drawing = new Drawing(writer.objects);
  writer.drawWords(drawing, await missingWords(page.plan, context));
  await writer.drawShapes(drawing, shapes, { size: source.size, redactions: [] });
  if (drawing.isEmpty) return;
  const matrix = await pageToPdf(source, context);
  appendForm(page.node, drawing.toForm(matrix, pdfCorners(matrix, { x: 0, y: 0, ...source.size })));
  await repeatAboveAnnotations(page, shapes, writer, context);
}
