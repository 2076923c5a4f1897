import { createBirpc } from 'birpc';
import { relaxedSimd } from 'wasm-feature-detect';
import type { Language } from '@/lib/i18n/languages';
import { settle } from '@/lib/model/outcome';
import { openLanguage, type Core } from './core';
import { placeWord } from './placeWord';
import { CORES, TESSERACT_CODES, type LineReader } from './protocol';

declare function importScripts(address: string): void;
declare function TesseractCore(options: object): Promise<Core>;

const core = relaxedSimd().then((supported) => {
  importScripts(`${supported ? CORES.relaxedSimd : CORES.simd}.js`);
  return TesseractCore({ print() {}, printErr() {} });
});

const languages = new Map<Language, Promise<ReturnType<typeof openLanguage>>>();

async function open(code: string) {
  const model = await (await fetch(`${code}.traineddata`)).arrayBuffer();
  return openLanguage(await core, code, new Uint8Array(model));
}

function readerOf(language: Language) {
  const reader = languages.get(language) ?? open(TESSERACT_CODES[language]);
  languages.set(language, reader);
  return reader;
}

createBirpc<object, LineReader>(
  {
    load: (language) => settle(async () => void (await readerOf(language))),
    read: (strip, language) =>
      settle(async () => (await readerOf(language))(strip).map((word) => placeWord(word, strip))),
  },
  {
    post: (message) => self.postMessage(message),
    on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
  },
);
