import { centreOf, contains, type Size } from '@/lib/model/geometry';
import { isRightToLeft } from '@/lib/model/redaction/characters';
import type { Font, Glyph } from './glyphs';
import type { PageMarks } from './pageMarks';

const NO_CHARACTER = /[\p{Cc}\p{Co}\p{Cn}\p{Cs}\uFFFD]/u;
/** Fewer unreadable glyphs than this are bullets and symbols. */
const FEWEST_LOST_GLYPHS = 20;
const FEWEST_LETTER_SHAPES = 60;
/** The share of the page from which pictures without text are worth reading. An ID card on A4 is 7%. */
const SIZEABLE = 0.06;
/** A picture with less of itself under text has none of its own: a stamp or a page number is that much. */
const HAS_TEXT = 0.02;

const areaOf = ({ width, height }: Size) => width * height;
const isUnmapped = (text: string) => NO_CHARACTER.test(text.replace(/[\t\n\r]/g, ''));

/** A font that does not say which characters it draws yields control codes, or codes counted up from "!". */
function isGarbled(texts: string[]) {
  const share = (test: (text: string) => boolean) => texts.filter(test).length / texts.length;
  const countsUp = [...'!"#$%&'].every((sign) => texts.includes(sign)) && share((text) => /[!-/]/.test(text)) > 0.3;
  return countsUp || share(isUnmapped) > 0.1;
}

/**
 * Some programs give a whole Arabic word to one of its glyphs and nothing to the rest, for which pdf.js then repeats
 * their codes. The others still take up room in the word.
 */
function withClustersMended(glyphs: Glyph[]) {
  const clusters = glyphs.filter(({ text }) => text.length > 4 && isRightToLeft(text));
  const fonts = new Set(clusters.map(({ font }) => font));
  return glyphs.map((glyph) => {
    const { font, text, code } = glyph;
    if (!fonts.has(font) || text.trim() === '') return glyph;
    const isMute = text === String.fromCharCode(code) && (code < 0x20 || code > 0x7e);
    return { ...glyph, text: isMute ? '' : text.trim().split(' ').at(-1)! };
  });
}

/** The glyphs whose text can be trusted. One that a good font leaves unnamed, such as a ligature, keeps its place. */
export function legibleGlyphs(drawn: Glyph[]) {
  const glyphs = withClustersMended(drawn);
  const texts = new Map<Font, string[]>(glyphs.map(({ font }) => [font, []]));
  for (const { font, text } of glyphs) texts.get(font)!.push(text);
  const garbled = new Set([...texts.keys()].filter((font) => isGarbled(texts.get(font)!)));
  return glyphs
    .filter(({ font }) => !garbled.has(font))
    .map((glyph) => (isUnmapped(glyph.text) ? { ...glyph, text: '' } : glyph));
}

/** Whether the page may show words that are not among its legible glyphs. */
export function needsRecognition({ glyphs, images, letterShapes }: PageMarks, legible: Glyph[], page: Size) {
  const letters = legible.filter(({ text }) => text.trim() !== '');
  if (letters.length === 0) return glyphs.length > legible.length || images.length > 0 || letterShapes > 0;
  if (glyphs.length - legible.length >= FEWEST_LOST_GLYPHS) return true;
  if (letterShapes >= Math.max(FEWEST_LETTER_SHAPES, letters.length / 4)) return true;
  const wasRecognised = letters.filter(({ invisible }) => invisible).length > letters.length / 2;
  const unread = images
    .filter((image) => areaOf(image) > 0.002 * areaOf(page))
    .filter((image) => {
      const over = letters.filter(({ box }) => contains(image, centreOf(box)));
      return over.reduce((sum, { box }) => sum + areaOf(box), 0) < HAS_TEXT * areaOf(image);
    });
  return !wasRecognised && unread.reduce((sum, image) => sum + areaOf(image), 0) >= SIZEABLE * areaOf(page);
}
