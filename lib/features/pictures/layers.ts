import type { Bytes } from '@/lib/model/bytes';
import type { Rect } from '@/lib/model/geometry';
import type { Page, PhotoPage } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { callEngine, type CallOptions } from '../engine/callEngine';
import { derivedFile } from '../storage/storedFiles';

const making = new Map<string, Promise<void>>();

/** Two 32-bit multiplicative hashes: a clash would export the layers of other boxes. */
function fingerprint(recipe: object) {
  const text = JSON.stringify(recipe);
  return [0x01000193, 0x5bd1e995]
    .map((factor) => {
      let hash = text.length;
      for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ (hash >>> 15) ^ text.charCodeAt(i), factor);
      return (hash >>> 0).toString(36);
    })
    .join('-');
}

/** The name of a file derived from the page by this recipe, such as the boxes to black out. It is made if missing. */
export async function storedOnce(page: Page, recipe: object, what: string, make: () => Promise<Bytes>) {
  const name = derivedFile(page, `${fingerprint(recipe)}.${what}`);
  async function store() {
    if (!(await files.has(name))) await files.write(name, await make());
  }
  // Another caller's attempt may be cancelled, so each waits for it and then looks for itself.
  const attempt = (making.get(name) ?? Promise.resolve()).then(store, store);
  making.set(name, attempt);
  try {
    await attempt;
  } finally {
    if (making.get(name) === attempt) making.delete(name);
  }
  return name;
}

/** The name of the file that holds the page's layers, ready for a PDF. */
export function storedLayers(page: PhotoPage, blackouts: Rect<'page'>[], options: CallOptions = {}) {
  const { source } = page;
  return storedOnce(page, blackouts, 'layers', async () =>
    callEngine('encodePhotoPage', { source, blackouts }, { affinity: source.file, ...options }),
  );
}
