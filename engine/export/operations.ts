import JSZip from 'jszip';
import type { Bytes } from '@/lib/model/bytes';
import type { PagePlan } from '@/lib/model/exportPlan';
import { pagesWithSurplus } from '@/lib/model/exportCheck';
import { extractText } from '../pdf/extractText';
import type { EngineContext } from '../runtime/context';

export { encodePdfPage, writeJpeg } from './pagePictures';

// pdf-lib is set up on first use, so that it does not delay the start of every worker.
export async function writePdf({ pages, password }: { pages: PagePlan[]; password?: string }, context: EngineContext) {
  return (await import('./assemble')).assemble(pages, password, context);
}

/** Reads a finished PDF as a recipient would, and returns the numbers of the pages with more text than is allowed. */
export async function checkPdf(
  { bytes, password, allowed }: { bytes: Bytes; password?: string; allowed: string[] },
  context: EngineContext,
) {
  return pagesWithSurplus(await extractText(bytes, context, password?.normalize('NFC')), allowed);
}

export function zipFiles({ files }: { files: { name: string; bytes: Bytes }[] }) {
  const archive = new JSZip();
  for (const { name, bytes } of files) archive.file(name, bytes);
  return archive.generateAsync({ type: 'uint8array' }) as Promise<Bytes>;
}
