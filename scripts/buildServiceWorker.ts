import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { bundle } from './bundle';

/** Adds the worker that keeps every file of the built app on the device. */
export function buildServiceWorker(folder: string) {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .sort()
    .map((path) => ({
      url: `/${relative(folder, path).replaceAll(sep, '/')}`,
      revision: createHash('md5').update(readFileSync(path)).digest('hex'),
    }));
  const define = { APP_FILES: JSON.stringify(files) };
  return bundle('lib/platform/installation/serviceWorker.ts', join(folder, 'service-worker.js'), { define });
}
