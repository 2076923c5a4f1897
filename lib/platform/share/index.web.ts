import type { Share } from './types';

/** The browser reads the file after the click has returned. */
const KEEP_MS = 60_000;

export const share: Share = {
  openSheet: null,
  async save(files) {
    for (const { name, mimeType, bytes } of files) {
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
    }
    return true;
  },
  clearTemporaryFiles() {},
};
