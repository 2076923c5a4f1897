import type { Rect } from '@/lib/model/geometry';
import type { PhotoPage } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { callEngine, type CallOptions } from '../engine/callEngine';
import { derivedFile } from '../storage/storedFiles';

const making = new Map<string, Promise<void>>();

/** Two 32-bit multiplicative hashes: a clash would export the layers of other boxes. */
function fingerprint(blackouts: Rect<'page'>[]) {
  const text = blackouts.map(({ x, y, width, height }) => [x, y, width, height]).join(';');
  return [0x01000193, 0x5bd1e995]
    .map((factor) => {
      let hash = text.length;
      for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ (hash >>> 15) ^ text.charCodeAt(i), factor);
      return (hash >>> 0).toString(36);
    })
    .join('-');
}

/** The name of a derived file that holds the page's layers, with these boxes blacked out. It is made if missing. */
export async function storedLayers(page: PhotoPage, blackouts: Rect<'page'>[], options: CallOptions = {}) {
  const { source } = page;
  const name = derivedFile(page, `${fingerprint(blackouts)}.layers`);
  async function make() {
    if (await files.has(name)) return;
    const layers = await callEngine('encodePhotoPage', { source, blackouts }, { affinity: source.file, ...options });
    await files.write(name, layers);
  }
  // Another caller's attempt may be cancelled, so each waits for it and then looks for itself.
  const attempt = (making.get(name) ?? Promise.resolve()).then(make, make);
  making.set(name, attempt);
  try {
    await attempt;
  } finally {
    if (making.get(name) === attempt) making.delete(name);
  }
  return name;
}
