import type { Bytes } from '@/lib/model/bytes';

/** In thousandths of the font's size. The em is exactly the box that a reader highlights. */
export const BLANK_METRICS = { advance: 500, ascent: 800, descent: -200 };

const { advance, ascent, descent } = BLANK_METRICS;
const zeros = (count: number) => Array<number>(count).fill(0);
const long = (value: number) => [value >>> 16, value & 0xffff];
const checksum = (words: number[]) =>
  words.reduce((sum, word, i) => (sum + (word & 0xffff) * (i % 2 === 0 ? 0x10000 : 1)) >>> 0, 0);

// Two points in opposite corners enclose nothing, yet give the glyph the extent that some readers select by.
const GLYPH = [1, 0, descent, advance, ascent, 1, 0, 0x0101, 0, advance, descent, ascent - descent];

/** The tables that a TrueType font inside a PDF needs, as 16-bit words, in the order of their tags. */
const TABLES = {
  glyf: GLYPH,
  head: [1, 0, 1, 0, 0, 0, 0x5f0f, 0x3cf5, 3, 1000, ...zeros(8), 0, descent, advance, ascent, 0, 8, 2, 0, 0],
  hhea: [1, 0, ascent, descent, 0, advance, 0, 0, advance, 1, ...zeros(7), 2],
  hmtx: [advance, 0, advance, 0],
  loca: [0, 0, GLYPH.length],
  maxp: [1, 0, 2, 2, 1, 0, 0, 1, ...zeros(8)],
};

/** A TrueType font whose glyph 1 draws nothing. */
export function blankFontFile(): Bytes {
  const tables = Object.entries(TABLES);
  const directory = [1, 0, tables.length, 64, 2, tables.length * 16 - 64];
  const body: number[] = [];
  for (const [tag, words] of tables) {
    const offset = 12 + 16 * tables.length + 2 * body.length;
    const name = [0, 2].map((at) => (tag.charCodeAt(at) << 8) | tag.charCodeAt(at + 1));
    directory.push(...name, ...long(checksum(words)), ...long(offset), ...long(2 * words.length));
    body.push(...words, ...zeros(words.length % 2));
  }
  const words = [...directory, ...body];
  const adjustmentAt = directory.length + GLYPH.length + 4;
  words.splice(adjustmentAt, 2, ...long((0xb1b0afba - checksum(words)) >>> 0));
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}
