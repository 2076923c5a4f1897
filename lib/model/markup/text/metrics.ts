import runs from './interAdvances.json';

const UNITS_PER_EM = 2048;
export const ASCENT = 1984 / UNITS_PER_EM;
export const CAP_HEIGHT = 1490 / UNITS_PER_EM;
export const LINE_HEIGHT = ASCENT + 494 / UNITS_PER_EM;

const advances = new Map<number, number>();
for (const [first, run] of Object.entries(runs))
  run.split(' ').forEach((advance, i) => advances.set(Number(first) + i, Number(advance) / UNITS_PER_EM));

const CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;
const EMOJI = /[\u{1F000}-\u{1FAFF}]|\uFE0F/u;
const SYMBOL = /[\u2300-\u2BFF]/;
export const IDEOGRAPH = /[\u1100-\u11FF\u2E80-\uA4CF\uAC00-\uD7AF\uF900-\uFAFF\uFF00-\uFF60\u{20000}-\u{3FFFF}]/u;

/** What a reader takes for single characters: a letter with its accents, or a whole emoji. */
export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

/** In ems. Other fonts draw what Inter lacks, so those characters get the usual width of their kind. */
export function advanceOf(character: string) {
  if (character.length > 1 && EMOJI.test(character)) return 1.25;
  const known = advances.get(character.codePointAt(0)!);
  if (known !== undefined) return known;
  if (SYMBOL.test(character)) return 1.25;
  return IDEOGRAPH.test(character) ? 1 : 0.65;
}

export const widthOf = (text: string, fontSize: number) =>
  charactersOf(text).reduce((width, character) => width + advanceOf(character), 0) * fontSize;
