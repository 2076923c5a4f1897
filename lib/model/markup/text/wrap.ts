import { charactersOf, IDEOGRAPH, widthOf } from './metrics';

/** Scaling a note must not push a word that just fitted onto the next line. */
const SLACK = 0.001;
const CLOSING_MARK = /[、。，．！？：；」』）]/;

const mayBreakBetween = (before: string, after: string) =>
  after !== ' ' &&
  !CLOSING_MARK.test(after) &&
  (before === ' ' || (before === '-' && !/\d/.test(after)) || IDEOGRAPH.test(before + after));

function unbreakablePieces(paragraph: string) {
  const pieces: string[] = [];
  charactersOf(paragraph).forEach((character, i, all) => {
    if (i === 0 || mayBreakBetween(all[i - 1], character)) pieces.push(character);
    else pieces[pieces.length - 1] += character;
  });
  return pieces;
}

export const paragraphsOf = (content: string) =>
  content
    .normalize('NFC')
    .replace(/\t/g, ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/);

/** The lines of a text in a box of that width. Only a word that is longer than a line is cut. */
export function wrap(content: string, fontSize: number, width: number) {
  const room = width * (1 + SLACK);
  const inkWidth = (piece: string) => widthOf(piece.trimEnd(), fontSize);
  return paragraphsOf(content).flatMap((paragraph) => {
    const lines = [''];
    let used = 0;
    for (const piece of unbreakablePieces(paragraph)) {
      const parts = inkWidth(piece) > room ? charactersOf(piece) : [piece];
      parts.forEach((part, i) => {
        const needed = inkWidth(i === 0 ? piece : part);
        if (used > 0 && needed > 0 && used + needed > room) {
          lines.push('');
          used = 0;
        }
        lines[lines.length - 1] += part;
        used += widthOf(part, fontSize);
      });
    }
    return lines.map((line) => line.trimEnd());
  });
}
