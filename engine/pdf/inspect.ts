import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { Size } from '@/lib/model/geometry';
import type { PdfSource } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import type { EngineContext } from '../runtime/context';
import { widgetsOf } from './fields';
import { hasPdfHeader, isCutOff, isDigitallySigned, largestPicture } from './fileMarks';
import { keepOpen } from './openPdf';
import { MOST_IMAGE_PIXELS, parsePdf } from './pdfjs';

const MOST_PAGES = 5000;
/** 200 inches, the longest side that the PDF standard expects readers to handle. */
const LONGEST_SIDE = 14_400;
const METRES_PER_POINT = 0.0254 / 72;

/** Such a form holds one page that asks for Adobe Reader, and XML from which only that program lays out the rest. */
async function isDynamicXfa(pdf: PDFDocumentProxy) {
  const info: { IsXFAPresent?: boolean } = (await pdf.getMetadata()).info;
  if (!info.IsXFAPresent || pdf.numPages > 1 || (await widgetsOf(await pdf.getPage(1))).length > 0) return false;
  const { PDFDocument, PDFName, PDFBool } = await import('@cantoo/pdf-lib');
  const { catalog } = await PDFDocument.load(await pdf.getData(), { password: '', preserveXFA: true });
  return catalog.lookup(PDFName.of('NeedsRendering')) === PDFBool.True;
}

async function pageSizes(pdf: PDFDocumentProxy) {
  if (pdf.numPages < 1) throw new Problem('pdf.corrupt');
  if (pdf.numPages > MOST_PAGES) throw new Problem('pdf.tooManyPages', { most: MOST_PAGES });
  const sizes: Size[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { width, height } = (await pdf.getPage(number)).getViewport({ scale: 1 });
    if (!(Math.max(width, height) <= LONGEST_SIDE)) {
      throw new Problem('pdf.pageTooLarge', { page: number, metres: Math.floor(LONGEST_SIDE * METRES_PER_POINT) });
    }
    sizes.push({ width, height });
  }
  return sizes;
}

/** The pages of a stored file, or the reason why it cannot be a document. The file stays open for its first page. */
export async function inspectPdf({ file }: { file: string }, context: EngineContext): Promise<PdfSource[]> {
  const bytes = await context.readFile(file);
  if (!hasPdfHeader(bytes)) throw new Problem('pdf.notPdf');
  if (isCutOff(bytes)) throw new Problem('pdf.cutOff');
  // pdf.js would draw its page without it.
  if (largestPicture(bytes) > MOST_IMAGE_PIXELS)
    throw new Problem('pdf.pictureTooLarge', { megapixels: MOST_IMAGE_PIXELS / 1e6 });
  const [size, digitallySigned] = [bytes.length, isDigitallySigned(bytes)];
  const pdf = await parsePdf(bytes, context);
  try {
    const sizes = await pageSizes(pdf);
    if (await isDynamicXfa(pdf)) throw new Problem('pdf.dynamicXfa');
    await keepOpen(file, { pdf, size, pagesUsed: 0 });
    const common = { kind: 'pdf', file, pageCount: sizes.length, digitallySigned } as const;
    return sizes.map((size, pageIndex) => ({ ...common, pageIndex, size }));
  } catch (error) {
    await pdf.destroy();
    throw error instanceof Problem ? error : new Problem('pdf.corrupt');
  }
}
