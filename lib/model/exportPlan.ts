import type { Markup } from './markup/types';
import type { PageSource } from './page';
import type { Word } from './word';

/** One page of a PDF that is to be written. */
export interface PagePlan {
  source: PageSource;
  /** The stored file with the page's picture. Null keeps an imported page as it is. */
  layers: string | null;
  markups: Markup[];
  /** The invisible text to add. */
  words: Word[];
}

/** Thrown where an imported PDF's own pages cannot be carried over, so that pictures of them are used. */
export const NEEDS_PICTURES = 'export.needsPictures';

export const blackoutsOf = (markups: Markup[]) =>
  markups.flatMap((markup) => (markup.kind === 'redaction' ? [markup.rect] : []));

/** The fields whose own values the user has replaced. */
export const refilledFields = (markups: Markup[]) =>
  markups.flatMap((markup) => (markup.kind === 'formFill' && markup.field ? [markup.field.name] : []));

/** The pages are all those of one imported PDF, in its order. */
export const isWholeFile = (sources: PageSource[]) =>
  sources.every(
    (source, i) =>
      source.kind === 'pdf' &&
      source.file === sources[0].file &&
      source.pageIndex === i &&
      source.pageCount === sources.length,
  );
