import { loadLanguages, readStrip } from './tesseract/pool';
import { readLines } from './tesseract/readLines';
import type { Recogniser } from './types';

export const recogniser = {
  async read(page, languages, signal) {
    const [strips] = await Promise.all([page.strips(), loadLanguages(languages)]);
    return readLines(strips, languages, (strip, language) => readStrip(strip, language, signal));
  },
  // A failure here comes again, and is shown, when a page is read.
  warm: (languages) => void loadLanguages(languages).catch(() => {}),
} satisfies Recogniser;
