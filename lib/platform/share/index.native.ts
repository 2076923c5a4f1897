import { shareAsync } from 'expo-sharing';
import { clearTemporaryFiles, pickFolder, temporaryFile, writeInto } from './folders';
import type { Share } from './types';

/** The receiving app may read the file well after the sheet has closed, above all on Android. */
const KEEP_MS = 10 * 60_000;

export const share: Share = {
  async openSheet(file) {
    const copy = temporaryFile(file);
    try {
      await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
    } finally {
      setTimeout(() => copy.exists && copy.parentDirectory.delete(), KEEP_MS);
    }
  },
  async save(files) {
    const folder = await pickFolder();
    if (folder) writeInto(folder, files);
    return folder !== null;
  },
  clearTemporaryFiles,
};
