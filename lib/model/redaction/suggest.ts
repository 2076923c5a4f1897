import type { PageContent } from '../pageContent';
import { asDigits } from './find';
import { searchPassages, type Passage, type SecretKind, type Span } from './passages';

/** The countries whose IBANs have each length. */
const IBAN_COUNTRIES: Record<number, string> = {
  15: 'NO',
  16: 'BE',
  18: 'DK FI FO GL NL',
  19: 'MK SI',
  20: 'AT BA EE KZ LT LU XK',
  21: 'CH HR LI LV',
  22: 'BG BH CR DE GB GE IE ME RS VA',
  23: 'AE GI IL',
  24: 'AD CZ ES MD PK RO SA SE SK TN',
  25: 'PT',
  26: 'IS TR',
  27: 'FR GR IT MC SM',
  28: 'AL AZ CY DO GT HU LB PL SV',
  29: 'BR EG QA UA',
  30: 'JO KW MU',
  31: 'MT',
};
const IBAN_START = /(?:\b|(?<=IBAN))[A-Z] ?[A-Z] ?[\dOIl] ?[\dOIl]/gi;
const LONGEST_IBAN_TEXT = 72;

const CARD = /(?<![\w.,])(?=(\d{13,19}|\d{4}([ -])\d{6}\2\d{4,5}|\d{4}(?:[\s-]\d{4}){3}|\d(?: \d){14,15})(?!\w))/g;
const EMAIL = /[\p{L}\p{N}._%+-]{1,64} ?@ ?[\p{L}\p{N}-]{1,63}(?:\.[\p{L}\p{N}-]{1,63}){0,8}\.\p{L}{2,}/gu;
const NUMBER = /(?<![\w.,/+-])(?:\+ ?|\(\+?)?\d(?:(?:[ .\-–/]|\) ?| ?\(| [-–/] )?\d){6,40}(?![\w]|[.,]\d)/g;
const PHONE_LABEL = /\b(?:t[eé]l|phone|fon|fax|mob|m[oó]vil|handy|cel|call|portable|whatsapp)[^\d\n]{0,14}$/i;
const PHONE_SHAPE = /^(?:\(?\+|\(?0\d{1,4}[ .)/–-]|0[1-9]\d{8,9}$|\(\d{2,3}\)|(?:1[ .-])?\d{3}[ .-]\d{3}[.-]\d{4}$)/;
const DATE =
  /(?:^|\s)(?:\d\d?([./-])\d\d?\1(?:\d\d){1,2}|(?:19|20)\d\d([./-])\d\d\2\d\d|\d\d[./](?:19|20)\d\d)(?:$|\s)/;

const digitsOf = (text: string) => text.replace(/\D/g, '');
const spanOf = (start: number, text: string): Span => ({ start, end: start + text.length });

const passesMod97 = (iban: string) =>
  [...(iban.slice(4) + iban.slice(0, 4))].reduce((rest, character) => {
    const value = parseInt(character, 36);
    return (rest * (value > 9 ? 100 : 10) + value) % 97;
  }, 0) === 1;

const passesLuhn = (digits: string) =>
  [...digits].reverse().reduce((sum, digit, i) => {
    const value = Number(digit) * (1 + (i % 2));
    return sum + (value > 9 ? value - 9 : value);
  }, 0) %
    10 ===
  0;

function isIban(iban: string, mayHaveSlip: boolean) {
  const hasItsLength = IBAN_COUNTRIES[iban.length]?.includes(iban.slice(0, 2).toUpperCase());
  const digitShare = digitsOf(iban).length / iban.length;
  if (hasItsLength) return passesMod97(iban) || (mayHaveSlip && digitShare > 0.55);
  return iban.length >= 15 && iban.length <= 34 && digitShare > 0.7 && /^[A-Z]{2}/.test(iban) && passesMod97(iban);
}

/** One misread character spoils the checksum, so in recognised text, or after its label, the right shape is enough. */
function ibans({ text, recognised }: Passage) {
  return [...text.matchAll(IBAN_START)].flatMap(({ index }) => {
    const [rest] = /^(?:[A-Z\d][\s.-]?)+/i.exec(text.slice(index, index + LONGEST_IBAN_TEXT))!;
    const mayHaveSlip = recognised || /IBAN\W{0,3}$/i.test(text.slice(Math.max(0, index - 7), index));
    const written = [...rest.matchAll(/\w\b/g)].map((last) => rest.slice(0, last.index + 1));
    const iban = written.find((candidate) => isIban(candidate.replace(/\W/g, ''), mayHaveSlip));
    return iban ? [spanOf(index, iban)] : [];
  });
}

function cards({ text, recognised }: Passage) {
  const mended = recognised ? text.replace(/\b(?=\w*\d\d)\w+/g, (word) => asDigits(word.toLowerCase())) : text;
  return [...mended.matchAll(CARD)]
    .filter(([, number]) => /^[2-6]/.test(number) && passesLuhn(digitsOf(number)))
    .map((match) => spanOf(match.index, match[1]));
}

const emails = ({ text }: Passage) => [...text.matchAll(EMAIL)].map((match) => spanOf(match.index, match[0]));

/** Any digits could be a phone number, so it takes the shape of one or a label. */
const phones = ({ text }: Passage) =>
  [...text.matchAll(NUMBER)]
    .filter(({ 0: number, index }) => {
      const { length } = digitsOf(number);
      const isLabelled = PHONE_LABEL.test(text.slice(Math.max(0, index - 24), index));
      return (
        length <= (isLabelled ? 24 : 15) &&
        !DATE.test(number) &&
        (isLabelled || (length >= 9 && PHONE_SHAPE.test(number)))
      );
    })
    .map((match) => spanOf(match.index, match[0]));

/** Surest first: where two overlap, the first one stands. */
const FINDERS: Record<SecretKind, (passage: Passage) => Span[]> = {
  iban: ibans,
  card: cards,
  email: emails,
  phone: phones,
};

export const SECRET_KINDS = Object.keys(FINDERS) as SecretKind[];

function spansOf(passage: Passage) {
  const spans: Span[] = [];
  for (const kind of SECRET_KINDS) {
    for (const span of FINDERS[kind](passage)) {
      if (!spans.some(({ start, end }) => start < span.end && span.start < end)) spans.push({ ...span, kind });
    }
  }
  return spans.sort((a, b) => a.start - b.start);
}

/** The IBANs, card numbers, email addresses and phone numbers that can still be seen. */
export const suggestSecrets = (contents: readonly PageContent[]) => searchPassages(contents, spansOf);
