import { intersectionOf } from '../geometry';
import type { Markup } from '../markup/types';
import type { Word } from '../word';

export function splitByRedaction(words: Word[], markups: Markup[]) {
  const boxes = markups.flatMap((markup) => (markup.kind === 'redaction' ? [markup.rect] : []));
  const isHidden = (word: Word) => boxes.some((box) => intersectionOf(box, word.box));
  return { visible: words.filter((word) => !isHidden(word)), hidden: words.filter(isHidden) };
}
