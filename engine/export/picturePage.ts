import { drawObject, type PDFPage } from '@cantoo/pdf-lib';
import type { Bytes } from '@/lib/model/bytes';
import type { PagePlan } from '@/lib/model/exportPlan';
import { shapesOf } from '@/lib/model/markup';
import { drawLayers } from '../picture/drawLayers';
import { Drawing } from './drawing';
import type { MarkupWriter } from './markup/markupWriter';

/** Fills a blank page with its picture, its words and its markup. */
export async function drawPicturePage(page: PDFPage, plan: PagePlan, layers: Bytes, writer: MarkupWriter) {
  const size = page.getSize();
  drawLayers(page.doc, page, layers);

  const redactions = plan.markups.filter(({ kind }) => kind === 'redaction');
  const others = plan.markups.filter(({ kind }) => kind !== 'redaction');
  const drawing = new Drawing(writer.objects);
  writer.drawWords(drawing, plan.words);
  await writer.drawShapes(drawing, others.flatMap(shapesOf), { size, redactions });
  await writer.drawShapes(drawing, redactions.flatMap(shapesOf), { size, redactions: [] });
  if (drawing.isEmpty) return;
  const form = drawing.toForm([1, 0, 0, -1, 0, size.height], [0, 0, size.width, size.height]);
  page.pushOperators(drawObject(page.node.newXObject('Overlay', form)));
}
