import { decodePDFRawStream, PDFArray, PDFRawStream, type PDFDict, type PDFObject } from '@cantoo/pdf-lib';
import { key } from '../objects';

/** A page's content streams, references unresolved. */
export function contentsOf(page: PDFDict): PDFObject[] {
  const contents = page.lookup(key('Contents'));
  return contents instanceof PDFArray ? contents.asArray() : contents ? [page.get(key('Contents'))!] : [];
}

const latin1 = new TextDecoder('latin1');

export const operatorsIn = (streams: (PDFObject | undefined)[]) =>
  streams
    .map((stream) => (stream instanceof PDFRawStream ? latin1.decode(decodePDFRawStream(stream).decode()) : ''))
    .join('\n');

export const pageOperators = (page: PDFDict) => operatorsIn(contentsOf(page).map((item) => page.context.lookup(item)));

/** Where the string that opens at `start` ends. Brackets nest within it. */
function endOfString(operators: string, start: number) {
  let at = start;
  for (let open = 0; at < operators.length; at++) {
    if (operators[at] === '\\') at++;
    else if (operators[at] === '(') open++;
    else if (operators[at] === ')' && --open === 0) break;
  }
  return at + 1;
}

/**
 * How many `q` must go before the operators and how many `Q` after them, for the graphics state to end as it began.
 * Many producers leave theirs unbalanced.
 */
export function bracketsFor(operators: string) {
  const tokens = /\(|%[^\r\n]*|ID\s[^]*?\sEI(?=\s|$)|\/?[^\s()<>[\]/%]+/g;
  let [depth, lowest] = [0, 0];
  for (let token = tokens.exec(operators); token; token = tokens.exec(operators)) {
    if (token[0] === '(') tokens.lastIndex = endOfString(operators, token.index);
    else if (token[0] === 'q') depth++;
    else if (token[0] === 'Q') lowest = Math.min(lowest, --depth);
  }
  return { before: 1 - lowest, after: 1 - lowest + depth };
}
