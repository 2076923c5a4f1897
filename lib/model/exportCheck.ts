import { typedLines } from './lettering';
import type { PageContent } from './pageContent';
import { squeezed } from './redaction/find';

/** All the text that a page may hold when it leaves. */
export const allowedText = ({ words, markups }: PageContent) =>
  [...words, ...typedLines(markups).flatMap(({ visible }) => visible)].map(({ text }) => text).join(' ');

/**
 * The numbers of the pages whose extracted text has a letter or digit more than it may. Counting characters does not
 * depend on the order or spacing that a reader chooses, and a redacted word that also stands elsewhere still shows up.
 */
export function pagesWithSurplus(extracted: string[], allowed: string[]) {
  return extracted.flatMap((text, i) => {
    const left = new Map<string, number>();
    for (const character of squeezed(allowed[i] ?? '')) left.set(character, (left.get(character) ?? 0) + 1);
    for (const character of squeezed(text)) left.set(character, (left.get(character) ?? 0) - 1);
    return [...left.values()].some((count) => count < 0) ? [i + 1] : [];
  });
}
