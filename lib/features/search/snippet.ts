import { intersectionOf } from '@/lib/model/geometry';
import type { PageContent } from '@/lib/model/pageContent';
import { tokenised } from './terms';

const WORDS_BEFORE = 3;
const WORDS_AFTER = 10;

/** A page's visible words, then those of its notes and fills that no redaction touches. */
export function searchableWords({ words, markups }: Pick<PageContent, 'words' | 'markups'>) {
  const boxes = markups.flatMap((markup) => (markup.kind === 'redaction' ? [markup.rect] : []));
  const typed = markups
    .filter((markup) => markup.kind === 'text' || markup.kind === 'formFill')
    .filter(({ rect }) => !boxes.some((box) => intersectionOf(box, rect)))
    .flatMap(({ content }) => content.split(/\s+/).filter(Boolean));
  return [...words.map((word) => word.text), ...typed];
}

/** The first place where the index would match the term: its word, and the text around it. */
export function findTerm(words: string[], term: string) {
  const tokens = words.flatMap((word, index) =>
    tokenised(word)
      .split(' ')
      .filter(Boolean)
      .map((text) => ({ text, index })),
  );
  const wanted = tokenised(term).split(' ');
  const last = wanted.length - 1;
  const start = tokens.findIndex((_, at) =>
    wanted.every((part, i) => (i < last ? tokens[at + i]?.text === part : tokens[at + i]?.text.startsWith(part))),
  );
  if (start < 0) return null;

  const [from, to] = [tokens[start].index, tokens[start + last].index + 1];
  const before = words.slice(Math.max(0, from - WORDS_BEFORE), from).map((word) => `${word} `);
  const after = words.slice(to, to + WORDS_AFTER).map((word) => ` ${word}`);
  return {
    word: words[from],
    snippet: {
      before: (from > WORDS_BEFORE ? '…' : '') + before.join(''),
      match: words.slice(from, to).join(' '),
      after: after.join('') + (to + WORDS_AFTER < words.length ? '…' : ''),
    },
  };
}
