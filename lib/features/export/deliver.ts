import { share } from '@/lib/platform/share';
import type { ExportedFile } from '@/lib/platform/share/types';
import { callEngine } from '../engine/callEngine';

export const hasShareSheet = share.openSheet !== null;
export const { clearTemporaryFiles } = share;

/** A share sheet takes one file, and browsers hold back a burst of downloads, so several go as one ZIP. */
async function asOneFile(files: ExportedFile[]): Promise<ExportedFile> {
  if (files.length === 1) return files[0];
  const name = files[0].name.replace(/( \d+)?\.\w+$/, '.zip');
  return { name, mimeType: 'application/zip', bytes: await callEngine('zipFiles', { files }) };
}

/** Into a folder that the user picks, or as a download. False if the user cancels. */
export const saveFiles = async (files: ExportedFile[]) => share.save(hasShareSheet ? files : [await asOneFile(files)]);

/** To the share sheet, or as a download where there is none. */
export async function shareFiles(files: ExportedFile[]) {
  if (share.openSheet) await share.openSheet(await asOneFile(files));
  else await saveFiles(files);
}
