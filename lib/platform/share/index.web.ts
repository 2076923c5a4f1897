import { download } from './download';
import type { Share } from './types';

export const share: Share = {
  openSheet: null,
  async save(files) {
    for (const { name, mimeType, bytes } of files) download(new Blob([bytes], { type: mimeType }), name);
    return true;
  },
  clearTemporaryFiles() {},
};
