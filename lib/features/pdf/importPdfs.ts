import pLimit from 'p-limit';
import type { PdfFile } from '@/lib/platform/documentPicker/types';
import { reportRefusals } from '../notices/refusals';
import { checkPdfSize, importPdf } from './importPdf';

async function importFile(file: PdfFile) {
  try {
    checkPdfSize(file.size);
    return await importPdf(await file.read(), file.name);
  } finally {
    file.release?.();
  }
}

/** Imports each file that can be, tells the user about the others, and returns the new documents' ids. */
export async function importPdfs(pdfs: PdfFile[]) {
  // Only one file is in memory at a time.
  const inTurn = pLimit(1);
  const outcomes = await Promise.allSettled(pdfs.map((file) => inTurn(importFile, file)));
  reportRefusals(pdfs, outcomes);
  return outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
}
