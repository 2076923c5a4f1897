import { blackoutsOf, type PagePlan } from '@/lib/model/exportPlan';
import { isPhotoPage } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import type { ExportedFile } from '@/lib/platform/share/types';
import { callEngine } from '../engine/callEngine';
import { readDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { storedLayers } from '../pictures/layers';
import { safeFileName } from './fileName';

export async function exportPdf(documentId: string, { password }: { password?: string } = {}): Promise<ExportedFile> {
  const document = await readDocument(documentId);
  if (!document) throw new Problem('export.gone');
  if (document.passwordProtected && !password) throw new Problem('export.passwordNeeded');
  const pages = await Promise.all(
    (await readDocumentContent(documentId)).map(async ({ page, markups, words }): Promise<PagePlan> => ({
      source: page.source,
      layers: isPhotoPage(page) ? await storedLayers(page, blackoutsOf(markups)) : null,
      markups,
      words,
    })),
  );
  const bytes = await callEngine('writePdf', { pages, password });
  return { name: safeFileName(document.title, '.pdf'), mimeType: 'application/pdf', bytes };
}
