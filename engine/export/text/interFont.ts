import { create, type Font } from '@cantoo/fontkit';
import type { PDFContext } from '@cantoo/pdf-lib';
import type { EngineContext } from '@/engine/runtime/context';
import { readInter } from '../markup/paintShape';
import { CharacterFont } from './characterFont';

/** Marks and joiners need shaping, and a variation selector asks for a coloured emoji. */
const NEEDS_SHAPING = /[\p{M}\p{Cf}\p{Emoji_Presentation}]/u;

let parsed: Font | undefined;

/** A subset of Inter that sets glyph after glyph with its plain advance, as the screen does. */
export async function createInterFont(objects: PDFContext, context: EngineContext) {
  const inter = (parsed ??= create(await readInter(context)) as Font);
  const scaled = (units: number) => Math.round((units * 100_000) / inter.unitsPerEm) / 100;
  const font = new CharacterFont(objects, (characters) => {
    const subset = inter.createSubset();
    const glyphs = characters.map((character) => inter.glyphForCodePoint(character.codePointAt(0)!)!);
    const { minX, minY, maxX, maxY } = inter.bbox;
    return {
      name: 'MARKUP+Inter-Regular',
      glyphs: glyphs.map((glyph) => subset.includeGlyph(glyph)),
      file: subset.encode(),
      advances: glyphs.map((glyph) => scaled(glyph.advanceWidth)),
      ascent: scaled(inter.ascent),
      descent: scaled(inter.descent),
      bounds: [minX, minY, maxX, maxY].map(scaled),
    };
  });
  const canSet = (text: string) =>
    !NEEDS_SHAPING.test(text) && [...text].every((character) => inter.hasGlyphForCodePoint(character.codePointAt(0)!));
  return { font, canSet };
}
