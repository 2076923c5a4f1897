import type { Rect } from '../geometry';
import { shapesOf } from '../markup';
import { IDEOGRAPH } from '../markup/text/metrics';
import type { PageContent } from '../pageContent';
import { textOf, type Word } from '../word';
import { boxesOver } from './boxes';
import { characterEndsOf, partOf } from './characters';
import { splitByRedaction } from './coverage';

export type SecretKind = 'iban' | 'card' | 'email' | 'phone';

/** A stretch of a passage's text. */
export interface Span {
  start: number;
  end: number;
  kind?: SecretKind;
}

/** Text that reads on from word to word: a page's own, or that of one note or filled field. */
export interface Passage {
  words: Word[];
  /** The words, with one space or line break between each two. */
  text: string;
  /** A recogniser read it, so a character may be wrong. */
  recognised: boolean;
}

/** One place where something to redact can be seen. */
export interface Finding {
  id: string;
  pageId: string;
  pageNumber: number;
  /** Set for a suggestion. */
  kind?: SecretKind;
  /** What the boxes would hide, and what stands on either side of it. */
  text: string;
  before: string;
  after: string;
  rects: Rect<'page'>[];
}

const CONTEXT_WORDS = 4;
const CONTEXT_LENGTH = 32;

function passagesOf({ words, markups, recognised }: PageContent): Passage[] {
  const typed = markups
    .filter(({ kind }) => kind === 'text' || kind === 'formFill')
    .map((markup) => {
      const runs = shapesOf(markup).flatMap((shape) => (shape.kind === 'text' ? [shape] : []));
      // The cells of a comb field are runs of their own on one baseline.
      const lineOf = ({ origin, turn }: (typeof runs)[number]) => Math.round(turn % 2 === 0 ? origin.y : origin.x);
      const all = runs.flatMap((run) => run.words.map((word) => ({ ...word, line: lineOf(run) })));
      return { words: splitByRedaction(all, markups).visible, recognised: false };
    });
  const printed = { words, recognised: recognised || words.some(({ confidence }) => confidence < 1) };
  return [printed, ...typed].map((passage) => ({ ...passage, text: textOf(passage.words) }));
}

/** A word is hidden whole, except in scripts without spaces, where it is a whole phrase. */
function cutTo(word: Word, start: number, end: number): Word {
  if (!word.characterEnds || !IDEOGRAPH.test(word.text)) return word;
  const ends = characterEndsOf(word);
  const placeOf = (offset: number) => ends[[...word.text.slice(0, Math.max(0, offset))].length - 1] ?? 0;
  const text = word.text.slice(Math.max(0, start), end);
  return { ...word, text, box: partOf(word, placeOf(start), placeOf(end)), characterEnds: undefined };
}

const joined = (words: Word[]) => words.map(({ text }) => text).join(' ');

function findingsIn(passage: Passage, spans: Span[]) {
  const { words } = passage;
  let offset = 0;
  const starts = words.map(({ text }) => (offset += text.length + 1) - text.length - 1);
  const taken = new Set<string>();
  return spans.flatMap(({ start, end, kind }) => {
    const first = starts.findIndex((at, i) => at + words[i].text.length > start);
    let past = first;
    while (starts[past] < end) past++;
    const hit = words
      .slice(first, past)
      .map((word, i) => cutTo(word, start - starts[first + i], end - starts[first + i]));
    // Two matches inside one word are one place.
    const place = hit[0] === words[first] ? `${first}-${past}` : `${start}`;
    if (taken.has(place)) return [];
    taken.add(place);
    const before = joined(words.slice(Math.max(0, first - CONTEXT_WORDS), first));
    const after = joined(words.slice(past, past + CONTEXT_WORDS));
    return {
      place,
      kind,
      text: joined(hit),
      before: before.length > CONTEXT_LENGTH ? `…${before.slice(-CONTEXT_LENGTH)}` : before,
      after: after.length > CONTEXT_LENGTH ? `${after.slice(0, CONTEXT_LENGTH)}…` : after,
      rects: boxesOver(hit, words),
    };
  });
}

/** Runs a search over all the text that can still be seen in a document's pages. */
export const searchPassages = (contents: readonly PageContent[], search: (passage: Passage) => Span[]): Finding[] =>
  contents.flatMap((content, pageIndex) =>
    passagesOf(content).flatMap((passage, passageIndex) =>
      findingsIn(passage, search(passage)).map(({ place, ...finding }) => ({
        ...finding,
        id: `${content.page.id}/${passageIndex}/${place}`,
        pageId: content.page.id,
        pageNumber: pageIndex + 1,
      })),
    ),
  );

/** The numbers of the pages whose text is missing, wholly or in part. */
export const unsearchedPages = (contents: readonly PageContent[]) =>
  contents.flatMap(({ page, words, hiddenWords }, i) =>
    page.textState !== 'done' || words.length + hiddenWords.length === 0 ? [i + 1] : [],
  );
