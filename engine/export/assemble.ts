import { PDFDocument } from '@cantoo/pdf-lib';
import { NEEDS_PICTURES, type PagePlan } from '@/lib/model/exportPlan';
import { Problem } from '@/lib/model/problem';
import type { EngineContext } from '../runtime/context';
import { MarkupWriter } from './markup/markupWriter';
import { addPicturePage } from './picturePage';
import { savePdf } from './savePdf';

export async function assemble(pages: PagePlan[], password: string | undefined, context: EngineContext) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const writer = new MarkupWriter(pdf.context, context);
  for (const [index, plan] of pages.entries()) {
    context.signal.throwIfAborted();
    if (!plan.layers) throw new Problem(NEEDS_PICTURES);
    await addPicturePage(pdf, plan, await context.readFile(plan.layers), writer);
    context.progress((index + 1) / (pages.length + 1));
  }
  writer.embedFonts();
  return savePdf(pdf, password);
}
