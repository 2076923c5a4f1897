import type { PDFDocument } from '@cantoo/pdf-lib';
import { dictAt, key, textAt } from '../objects';
import { holderOf } from './fieldTree';
import type { KeptPage } from './keptPage';

/** Rewriting a file breaks its digital signatures and usage rights. Left in, they would make readers cry forgery. */
export function dropDigitalSignatures({ catalog }: PDFDocument, pages: KeptPage[]) {
  for (const entry of ['Perms', 'DSS']) catalog.delete(key(entry));
  dictAt(catalog, 'AcroForm')?.delete(key('SigFlags'));
  for (const widget of pages.flatMap(({ annotations }) => [...annotations.values()]))
    if (textAt(holderOf(widget, 'FT'), 'FT') === 'Sig') holderOf(widget, 'V')?.delete(key('V'));
}
