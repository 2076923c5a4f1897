import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { PdfSource } from '@/lib/model/page';
import type { EngineContext } from '../runtime/context';
import { parsePdf } from './pdfjs';

const MOST_OPEN_FILES = 4;
/** The file in use stays open whatever its size. */
const MOST_OPEN_BYTES = 40_000_000;
/** pdf.js keeps every font and shared image that it meets until it is told to let go. */
const PAGES_BETWEEN_CLEANUPS = 100;

interface OpenPdf {
  pdf: PDFDocumentProxy;
  size: number;
  pagesUsed: number;
}

/** Least recently used first. */
const openFiles = new Map<string, OpenPdf>();
/** Keeps its decoded images, since zooming and reading ask for the same page again. */
let lastPage: PDFPageProxy | undefined;

export async function keepOpen(file: string, entry: OpenPdf) {
  openFiles.delete(file);
  openFiles.set(file, entry);
  for (const [name, { pdf }] of openFiles) {
    const bytes = [...openFiles.values()].reduce((sum, { size }) => sum + size, 0);
    if (name === file || (openFiles.size <= MOST_OPEN_FILES && bytes <= MOST_OPEN_BYTES)) break;
    openFiles.delete(name);
    await pdf.destroy();
  }
}

async function open(file: string, context: EngineContext): Promise<OpenPdf> {
  const bytes = await context.readFile(file);
  return { size: bytes.length, pagesUsed: 0, pdf: await parsePdf(bytes, context) };
}

/** Only the page last opened is safe to use: work on one at a time. */
export async function openPage({ file, pageIndex }: PdfSource, context: EngineContext) {
  const entry = openFiles.get(file) ?? (await open(file, context));
  await keepOpen(file, entry);
  const page = await entry.pdf.getPage(pageIndex + 1);
  if (page !== lastPage) {
    lastPage?.cleanup();
    lastPage = page;
    if (++entry.pagesUsed % PAGES_BETWEEN_CLEANUPS === 0) await entry.pdf.cleanup();
  }
  return { pdf: entry.pdf, page };
}
