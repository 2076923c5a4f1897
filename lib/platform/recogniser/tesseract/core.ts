import type { Strip } from '@/lib/model/recognition';

// tesseract.js-core ships no types. These cover what is used of it.

interface Api {
  Init(folder: string, language: string, mode: number): number;
  SetVariable(name: string, value: string): boolean;
  SetImageFile(exifTurn: number, angle: number): number;
  Recognize(monitor: null): number;
  GetIterator(): WordIterator;
}

export interface Edges {
  x0: number;
  y0: number;
  x1: number;
  y1: number;
}

interface WordIterator {
  Empty(level: number): boolean;
  Next(level: number): boolean;
  IsAtBeginningOf(level: number): boolean;
  GetUTF8Text(level: number): string;
  Confidence(level: number): number;
  getBoundingBox(level: number): Edges;
}

export interface Core {
  TessBaseAPI: new () => Api;
  FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
  getPointer(object: object): number;
  destroy(object: object): void;
}

export interface StripWord {
  text: string;
  confidence: number;
  edges: Edges;
  characters: Edges[];
}

// Tesseract's own enums. The module does not always set its copies of them.
const LSTM_ONLY = 1;
const [WORD, SYMBOL] = [3, 4];

/** The engine has found the line and made it dark on white. Mode 7 is one line; the raw mode, 13, gives wrong boxes. */
const SETTINGS = { tessedit_pageseg_mode: '7', tessedit_do_invert: '0', user_defined_dpi: '300' };

/** Loads a language, and returns a function that reads one strip in it. */
export function openLanguage(core: Core, code: string, model: Uint8Array) {
  const api = new core.TessBaseAPI();
  core.FS.writeFile(`/${code}.traineddata`, model);
  const status = api.Init('/', code, LSTM_ONLY);
  core.FS.unlink(`/${code}.traineddata`);
  if (status !== 0) throw new Error(`Tesseract could not load ${code}`);
  for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);

  return (strip: Strip) => {
    core.FS.writeFile('/input', asPgm(strip));
    if (api.SetImageFile(1, 0) !== 0 || api.Recognize(null) !== 0) throw new Error('Tesseract could not read a line');
    return wordsOf(core, api.GetIterator());
  };
}

function asPgm({ width, height, grey }: Strip) {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const file = new Uint8Array(header.length + grey.length);
  file.set(header);
  file.set(grey, header.length);
  return file;
}

function wordsOf(core: Core, place: WordIterator) {
  const words: StripWord[] = [];
  if (core.getPointer(place) === 0) return words;
  do {
    if (place.Empty(WORD)) continue;
    if (place.IsAtBeginningOf(WORD)) {
      words.push({
        text: place.GetUTF8Text(WORD).trim(),
        confidence: place.Confidence(WORD) / 100,
        edges: place.getBoundingBox(WORD),
        characters: [],
      });
    }
    words.at(-1)?.characters.push(place.getBoundingBox(SYMBOL));
  } while (place.Next(SYMBOL));
  core.destroy(place);
  return words.filter(({ text }) => text);
}
