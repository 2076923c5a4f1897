import type { PageContent } from '../pageContent';
import { searchPassages, type Passage, type Span } from './passages';

/** Letters that Unicode does not take apart into a plain letter and an accent. */
const PLAIN: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const DIGIT_LOOKALIKES: Record<string, string> = { o: '0', i: '1', l: '1', z: '2', s: '5', b: '8' };
const FEWEST_DIGITS_OF_A_NUMBER = 4;
/** Shorter text runs across a word break by chance too often, as "an" does in "a note". */
const SHORTEST_ACROSS_WORDS = 6;

const folded = new Map<string, string>();

function foldCharacter(character: string) {
  if (!folded.has(character)) {
    const bare = character
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]/gu, '');
    folded.set(character, [...bare].map((letter) => PLAIN[letter] ?? letter).join(''));
  }
  return folded.get(character)!;
}

/** Only the letters and digits, without case or accents: what two writings of the same thing share. */
export const squeezed = (text: string) => [...text].map(foldCharacter).join('');

/** Lower-case text with the letters that a recogniser mistakes digits for turned into those digits. */
export const asDigits = (text: string) => text.replace(/[oilzsb]/g, (letter) => DIGIT_LOOKALIKES[letter]);

function spansOf(query: string, { text, recognised }: Passage): Span[] {
  let letters = '';
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    letters += foldCharacter(character);
    while (offsets.length < letters.length) offsets.push(offset);
    offset += character.length;
  }
  const allowsSlips = recognised && query.replace(/\D/g, '').length >= FEWEST_DIGITS_OF_A_NUMBER;
  const [haystack, needle] = [letters, squeezed(query)].map((part) => (allowsSlips ? asDigits(part) : part));
  const isBreak = (at: number) => !foldCharacter(text[at] ?? '');
  const spans: Span[] = [];
  for (let at = haystack.indexOf(needle); at >= 0;) {
    const [start, end] = [offsets[at], offsets[at + needle.length - 1] + 1];
    const isChance =
      needle.length < SHORTEST_ACROSS_WORDS &&
      !/[\s\u2E80-\uD7AF]/.test(query.trim()) &&
      /\s/.test(text.slice(start, end)) &&
      !(isBreak(start - 1) && isBreak(end));
    if (!isChance) spans.push({ start, end });
    at = haystack.indexOf(needle, at + (isChance ? 1 : needle.length));
  }
  return spans;
}

/** Every place where the text can still be seen, whatever its case, accents, spacing and punctuation. */
export const findSecrets = (contents: readonly PageContent[], query: string) =>
  squeezed(query) ? searchPassages(contents, (passage) => spansOf(query, passage)) : [];
