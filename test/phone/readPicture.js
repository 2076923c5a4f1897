// Prints Tesseract's blocks for the picture on stdin. WebAssembly workers cannot run inside Jest's sandbox.
const { buffer } = require('node:stream/consumers');
const { createWorker } = require('tesseract.js');

async function main() {
  const langPath = 'node_modules/@tesseract.js-data/eng/4.0.0_best_int';
  const worker = await createWorker('eng', 1, { langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: '3', user_defined_dpi: '200', tessedit_do_invert: '0' });
  const { data } = await worker.recognize(await buffer(process.stdin), {}, { text: false, blocks: true });
  await worker.terminate();
  process.stdout.write(JSON.stringify(data.blocks ?? []));
}

void main();
