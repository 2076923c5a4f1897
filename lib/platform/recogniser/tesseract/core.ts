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
  OEM_LSTM_ONLY: number;
  RIL_WORD: number;
  RIL_SYMBOL: number;
}

export interface StripWord {
  text: string;
  confidence: number;
  edges: Edges;
  characters: Edges[];
}

/** The engine has found the line and made it dark on white, so Tesseract's own layout and inversion stay off. */
const SETTINGS = { tessedit_pageseg_mode: '13', tessedit_do_invert: '0', user_defined_dpi: '300' };

/** Loads a language, and returns a function that reads one strip in it. */
export function openLanguage(core: Core, code: string, model: Uint8Array) {
  const api = new core.TessBaseAPI();
  core.FS.writeFile(`/${code}.traineddata`, model);
  const status = api.Init('/', code, core.OEM_LSTM_ONLY);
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
    if (place.Empty(core.RIL_WORD)) continue;
    if (place.IsAtBeginningOf(core.RIL_WORD)) {
      words.push({
        text: place.GetUTF8Text(core.RIL_WORD).trim(),
        confidence: place.Confidence(core.RIL_WORD) / 100,
        edges: place.getBoundingBox(core.RIL_WORD),
        characters: [],
      });
    }
    words.at(-1)?.characters.push(place.getBoundingBox(core.RIL_SYMBOL));
  } while (place.Next(core.RIL_SYMBOL));
  core.destroy(place);
  return words.filter(({ text }) => text);
}
