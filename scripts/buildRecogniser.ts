import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { CORES, TESSERACT_CODES } from '@/lib/platform/recogniser/tesseract/protocol';
import { bundle } from './bundle';

/** Puts the desktop's recogniser and its languages where the app serves them. */
export async function buildRecogniser(folder: string) {
  mkdirSync(folder, { recursive: true });
  for (const file of Object.values(CORES).flatMap((core) => [`${core}.js`, `${core}.wasm`])) {
    copyFileSync(`node_modules/tesseract.js-core/${file}`, `${folder}/${file}`);
  }
  for (const code of Object.values(TESSERACT_CODES)) {
    const packed = readFileSync(`node_modules/@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`);
    writeFileSync(`${folder}/${code}.traineddata`, gunzipSync(packed));
  }
  await bundle('lib/platform/recogniser/tesseract/worker.ts', `${folder}/worker.js`);
}
