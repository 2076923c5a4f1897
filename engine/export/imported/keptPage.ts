import { PDFRef, type PDFDict, type PDFObject, type PDFPageLeaf } from '@cantoo/pdf-lib';
import type { PagePlan } from '@/lib/model/exportPlan';
import type { PdfSource } from '@/lib/model/page';
import { asDict, itemsAt } from '../objects';

export type ImportedPlan = PagePlan & { source: PdfSource };

/** An imported page within the PDF that is being written. */
export interface KeptPage {
  plan: ImportedPlan;
  node: PDFPageLeaf;
  ref: PDFRef;
  /** By the ids that pdf.js gave them in the imported file. */
  annotations: Map<string, PDFDict>;
}

export function annotationsOf(page: PDFDict) {
  return itemsAt(page, 'Annots').flatMap((item: PDFObject, i) => {
    const dict = asDict(page.context.lookup(item));
    const id = item instanceof PDFRef ? `${item.objectNumber}R${item.generationNumber || ''}` : `direct ${i}`;
    return dict ? [{ id, dict }] : [];
  });
}
