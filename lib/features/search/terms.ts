import { fold } from '@/lib/model/fold';

const MAX_QUERY_LENGTH = 200;

/** Folded letters and digits, with one space for whatever stood between them. The index holds text in this form. */
export const tokenised = (text: string) =>
  fold(text)
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();

/** What was typed between spaces. A document must hold every term. */
export const termsOf = (query: string) => [
  ...new Set(fold(query.slice(0, MAX_QUERY_LENGTH)).split(/\s+/).filter(Boolean)),
];

/** A term as an FTS5 phrase whose last word may be unfinished. No quote or operator survives `tokenised`. */
export const phraseOf = (term: string) => `"${tokenised(term)}"*`;
