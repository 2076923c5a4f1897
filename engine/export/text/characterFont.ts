import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';

/** A TrueType font that holds the given characters. Lengths are in thousandths of the font's size. */
export interface FontProgram {
  name: string;
  file: Uint8Array;
  glyphs: number[];

  advances: number[];
  ascent: number;
  descent: number;
  bounds: number[];
}

const ENTRIES_PER_BLOCK = 100;

const hex = (value: number) => value.toString(16).padStart(4, '0');
const utf16 = (text: string) => Array.from({ length: text.length }, (_, i) => hex(text.charCodeAt(i))).join('');

function unicodeMap(characters: string[]) {
  const entries = characters.map((character, i) => `<${hex(i + 1)}><${utf16(character)}>`);
  const blocks: string[] = [];
  for (let i = 0; i < entries.length; i += ENTRIES_PER_BLOCK) {
    const block = entries.slice(i, i + ENTRIES_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** A font that gives each character a code when it is first written, so any script can be extracted again. */
export class CharacterFont {
  private readonly codes = new Map<string, number>();
  private reference?: PDFRef;

  constructor(
    private readonly objects: PDFContext,
    private readonly programFor: (characters: string[]) => FontProgram,
  ) {}

  get ref() {
    return (this.reference ??= this.objects.nextRef());
  }

  /** The operand that shows these characters. */
  encode(characters: string[]) {
    for (const character of characters) if (!this.codes.has(character)) this.codes.set(character, this.codes.size + 1);
    return `<${characters.map((character) => hex(this.codes.get(character)!)).join('')}>`;
  }

  /** Call once, after the last text. A font that was never used is left out. */
  embed() {
    const { objects, reference } = this;
    if (!reference) return;
    const characters = [...this.codes.keys()];
    const { name, file, glyphs, advances, ascent, descent, bounds } = this.programFor(characters);
    const stream = (contents: string | Uint8Array, entries = {}) =>
      objects.register(objects.flateStream(contents, entries));
    const descriptor = objects.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: 4,
      FontBBox: bounds,
      ItalicAngle: 0,
      Ascent: ascent,
      Descent: descent,
      CapHeight: ascent,
      StemV: 80,
      FontFile2: stream(file, { Length1: file.length }),
    });
    const descendant = objects.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: objects.register(descriptor),
      CIDToGIDMap: stream(Uint8Array.from([0, ...glyphs].flatMap((glyph) => [glyph >> 8, glyph]))),
      W: [1, advances],
    });
    const font = objects.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [objects.register(descendant)],
      ToUnicode: stream(unicodeMap(characters)),
    });
    objects.assign(reference, font);
  }
}
