import type { Language } from '@/lib/i18n/languages';
import { confidenceOf, type Phrase, type Strip } from '@/lib/model/recognition';

const TRIAL_LINES = 4;
/** Under this, a line may be in another language than its page. */
const DOUBTFUL = 0.8;

/** Confidence under which a phrase is dropped. A long number or an email address never is: Find and redact must reach it. */
const JUNK = { phrase: 0.2, shortPhrase: 0.6 };

type ReadStrip = (strip: Strip, language: Language) => Promise<Phrase>;

const surest = (readings: Phrase[]) =>
  readings.reduce((best, next) => (confidenceOf(next) > confidenceOf(best) ? next : best));

/** Tesseract makes letters of anything: specks, a logo, the grain of a photograph. It is seldom sure of them. */
function withoutJunk(phrase: Phrase) {
  const isShort = phrase.every(({ text }) => text.length <= 2);
  if (
    confidenceOf(phrase) < (isShort ? JUNK.shortPhrase : JUNK.phrase) &&
    !phrase.some(({ text }) => /\d{4}|\w\w@\w\w/.test(text))
  )
    return [];
  return phrase.filter(({ text }) => !/^[|_~]+$/.test(text));
}

/**
 * Each language is a network of its own, so reading everything in all of them would multiply the time. The longest
 * lines choose the page's language, and the others get only the lines that it is unsure of.
 */
export async function readLines(strips: Strip[], languages: Language[], read: ReadStrip) {
  const longestFirst = [...strips].sort((a, b) => b.width - a.width);
  const trial = languages.length > 1 ? longestFirst.splice(0, TRIAL_LINES) : [];
  const trials = await Promise.all(
    languages.map(async (language) => {
      const lines = await Promise.all(trial.map((strip) => read(strip, language)));
      return { language, lines, confidence: confidenceOf(lines.flat()) };
    }),
  );
  const [main, ...others] = trials.sort((a, b) => b.confidence - a.confidence);
  const rest = await Promise.all(
    longestFirst.map(async (strip) => {
      const first = await read(strip, main.language);
      if (first.length === 0 || confidenceOf(first) >= DOUBTFUL) return first;
      return surest([first, ...(await Promise.all(others.map(({ language }) => read(strip, language))))]);
    }),
  );
  return [...trial.map((_, i) => surest(trials.map(({ lines }) => lines[i]))), ...rest].map(withoutJunk);
}
