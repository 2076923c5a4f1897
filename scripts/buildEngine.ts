import { copyFileSync, cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { buildRecogniser } from './buildRecogniser';
import { bundle } from './bundle';
import { ENGINE_PACKS, zipPack } from './enginePacks';

/** What the web build serves beside Metro's output. Phones get only `generated/engine`, as assets. */
export const WEB_PUBLIC = 'generated/web';

/** Builds everything that runs in a worker. */
export async function buildEngine() {
  mkdirSync('generated/engine', { recursive: true });
  await Promise.all([
    bundle('engine/runtime/worker.ts', `${WEB_PUBLIC}/engine/worker.js`),
    bundle('lib/platform/database/worker.ts', `${WEB_PUBLIC}/database/worker.js`),
    buildRecogniser(`${WEB_PUBLIC}/recogniser`),
    ...Object.entries(ENGINE_PACKS).map(async ([name, paths]) =>
      writeFileSync(`generated/engine/${name}.pack`, await zipPack(paths)),
    ),
  ]);
  for (const name of Object.keys(ENGINE_PACKS)) {
    copyFileSync(`generated/engine/${name}.pack`, `${WEB_PUBLIC}/engine/${name}.pack`);
  }
  copyFileSync(`${WEB_PUBLIC}/engine/worker.js`, 'generated/engine/worker.pack');
  copyFileSync('node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm', `${WEB_PUBLIC}/database/sqlite3.wasm`);
  cpSync('web', WEB_PUBLIC, { recursive: true });
}
