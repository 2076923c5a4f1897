import type { Markup } from './markup/types';
import type { Page } from './page';
import type { Word } from './word';

/** A page with all that lies on it, in its current frame. */
export interface PageContent {
  page: Page;
  /** Bottom to top. */
  markups: Markup[];
  /** The words that no redaction covers: the only ones to show, copy, index or export. */
  words: Word[];
  hiddenWords: Word[];
  /** Some of the words came from a recogniser, and the page's source has no text for them. */
  recognised: boolean;
}
