import { Directory, File, Paths } from 'expo-file-system';
import { Problem } from '@/lib/model/problem';
import { newId } from '../ids';
import type { ExportedFile } from './types';

// Phones only.

const outbox = () => new Directory(Paths.cache, 'exports');

/** A copy for another app to read, under its own name in a folder of its own. */
export function temporaryFile({ name, bytes }: ExportedFile) {
  if (Paths.availableDiskSpace < bytes.length) throw new Problem('common.notEnoughSpace');
  const folder = new Directory(outbox(), newId());
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  file.write(bytes);
  return file;
}

export function clearTemporaryFiles() {
  if (outbox().exists) outbox().delete();
}

/** Null if the user cancels, which the two systems report as errors with different codes. */
export const pickFolder = () =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code?.endsWith('CANCELLED') ? null : Promise.reject(error),
  );

/** A name that is taken gets a number. */
export function writeInto(folder: Directory, files: ExportedFile[]) {
  // iCloud lists a file that is not downloaded as `.name.icloud`.
  const plain = (name: string) =>
    name
      .replace(/^\.(.+)\.icloud$/, '$1')
      .normalize('NFC')
      .toLowerCase();
  const taken = new Set(folder.list().map((entry) => plain(entry.name)));
  for (const { name, mimeType, bytes } of files) {
    let free = name;
    for (let copy = 2; taken.has(plain(free)); copy++) free = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
    taken.add(plain(free));
    const file = folder.createFile(free, mimeType);
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
  }
}
