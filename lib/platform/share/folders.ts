import { Directory, File, Paths } from 'expo-file-system';
import { freeName } from '@/lib/model/freeName';
import { Problem } from '@/lib/model/problem';
import { newId } from '../ids';
import type { ExportedFile } from './types';

// Phones only.

const outbox = () => new Directory(Paths.cache, 'exports');

/** The place for a file, in a folder of its own. Whatever is left there is cleared at the next launch. */
export function temporaryPlace(name: string) {
  const folder = new Directory(outbox(), newId());
  folder.create({ intermediates: true });
  return new File(folder, name);
}

/** A copy for another app to read, under its own name. */
export function temporaryFile({ name, bytes }: ExportedFile) {
  if (Paths.availableDiskSpace < bytes.length) throw new Problem('common.notEnoughSpace');
  const file = temporaryPlace(name);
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
  for (const { name, mimeType, bytes } of files) {
    const taken = folder.list().map((entry) => entry.name);
    const file = folder.createFile(freeName(name, taken), mimeType);
    try {
      file.write(bytes);
    } catch (error) {
      file.delete();
      throw error;
    }
  }
}
