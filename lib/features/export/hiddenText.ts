import { allowedText } from '@/lib/model/exportCheck';
import { blackoutsOf } from '@/lib/model/exportPlan';
import { inflate, intersectionOf, type Size } from '@/lib/model/geometry';
import { typedLines } from '@/lib/model/lettering';
import type { PageContent } from '@/lib/model/pageContent';
import { asDigits, findSecrets, squeezed } from '@/lib/model/redaction/find';
import { linesOf, type Word } from '@/lib/model/word';

/** A box that words fill less than this lies mostly over something that was not read. */
const LEAST_KNOWN_SHARE = 0.2;
const TELLING_LETTERS = 4;
const TELLING_DIGITS = 3;
/** Numbers and addresses identify on their own, without the words around them. */
const IDENTIFIER = /@|(?:\d\D?){5}/;

const areaOf = (size: Size | null) => (size ? size.width * size.height : 0);

const hiddenLines = ({ hiddenWords, markups }: PageContent) => [
  ...linesOf(hiddenWords),
  ...typedLines(markups).flatMap(({ hidden }) => (hidden.length > 0 ? [hidden] : [])),
];

/** Some box hides a picture, handwriting, or print that was not recognised. */
function hidesTheUnknown(content: PageContent) {
  const words = hiddenLines(content).flat();
  return blackoutsOf(content.markups).some((box) => {
    const known = words.reduce((area, word) => area + areaOf(intersectionOf(word.box, box)), 0);
    return known < LEAST_KNOWN_SHARE * areaOf(box);
  });
}

const piecesOf = (text: string, length: number) =>
  Array.from({ length: text.length - length + 1 }, (_, at) => text.slice(at, at + length));

/** Every spelling of a word with one letter left out. Two words that share one differ by a single slip. */
const slipsOf = (word: string) => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];

/** True unless the title is sure to share nothing with what the redactions hide, however it is spaced or misread. */
export function mayGiveAway(title: string, contents: PageContent[]) {
  if (contents.some(hidesTheUnknown)) return true;
  const lines = contents.flatMap(hiddenLines).map((line) => line.map(({ text }) => squeezed(text)));
  const whole = squeezed(title);
  const parts = title.split(/[^\p{L}\p{M}\p{N}]+/u).map(squeezed);
  const pieces = [
    ...piecesOf(whole, TELLING_LETTERS),
    ...(whole.match(/\d+/g) ?? []).flatMap((digits) => piecesOf(digits, TELLING_DIGITS)),
  ].map(asDigits);
  const slips = new Set(parts.filter(({ length }) => length > TELLING_LETTERS).flatMap(slipsOf));
  const isNamed = (word: string) =>
    parts.includes(word) ||
    // Two ideographs make a name, and such scripts put no space around it.
    (word.match(/[\u2E80-\uD7AF]{2,}/g) ?? []).some((run) => piecesOf(run, 2).some((pair) => whole.includes(pair))) ||
    (word.length >= TELLING_DIGITS && whole.includes(word)) ||
    slipsOf(word).some((slip) => slips.has(slip));
  return lines.some((words) => {
    const line = asDigits(words.join(''));
    return pieces.some((piece) => line.includes(piece)) || words.filter(Boolean).some(isNamed);
  });
}

/** Words of one line that stand side by side. */
function phrasesOf(line: Word[]) {
  const phrases: Word[][] = [];
  line.forEach((word, i) => {
    const reach = inflate(word.box, Math.min(word.box.width, word.box.height) * 1.5);
    if (i > 0 && intersectionOf(reach, line[i - 1].box)) phrases[phrases.length - 1].push(word);
    else phrases.push([word]);
  });
  return phrases;
}

/** The redacted phrases, numbers and addresses that can still be read somewhere in the document. */
export function stillVisible(contents: PageContent[]) {
  const phrases = contents
    .flatMap(hiddenLines)
    .flatMap(phrasesOf)
    .map((words) => words.map(({ text }) => text).join(' '));
  const identifiers = phrases.flatMap((phrase) => phrase.match(/\S*@\S+|\S*\d(?:\S*\d| \S*\d)*\S*/g) ?? []);
  const candidates = [...identifiers.filter((text) => IDENTIFIER.test(text)), ...phrases].map((text) =>
    text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu, ''),
  );
  const everything = asDigits(squeezed(contents.map(allowedText).join(' ')));
  const likely = new Map(candidates.map((text) => [squeezed(text), text]));
  return [...likely]
    .filter(([letters]) => letters.length >= TELLING_LETTERS || /^[\u2E80-\uD7AF]{2}/.test(letters))
    .filter(([letters]) => everything.includes(asDigits(letters)))
    .map(([, text]) => text)
    .filter((text) => findSecrets(contents, text).length > 0);
}
