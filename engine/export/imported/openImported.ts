import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import type { EngineContext } from '@/engine/runtime/context';
import { NEEDS_PICTURES } from '@/lib/model/exportPlan';
import type { PdfSource } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import { key } from '../objects';

/** The file for editing. The empty password opens one that only its owner has locked. */
export async function openImported({ file, pageCount }: PdfSource, context: EngineContext) {
  const options = { password: '', updateMetadata: false, preserveXFA: true, parseSpeed: ParseSpeeds.Fastest };
  const pdf = await PDFDocument.load(await context.readFile(file), options);
  // pdf.js showed the pages, and repairs more than pdf-lib does. Where they disagree, page numbers mean nothing.
  if (pdf.getPageCount() !== pageCount) throw new Problem(NEEDS_PICTURES);
  // pdf-lib decrypts XMP even where the file left it plain.
  if (pdf.context.isDecrypted) pdf.catalog.delete(key('Metadata'));
  return pdf;
}
