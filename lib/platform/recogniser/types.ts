import type { Language } from '@/lib/i18n/languages';
import type { Phrase, Sheet, Strip } from '@/lib/model/recognition';

/** A page in the forms that recognisers take. Each makes its picture only when asked. */
export interface PagePictures {
  sheet(): Promise<Sheet>;
  strips(): Promise<Strip[]>;
}

export interface Recogniser {
  /** The page's text, in no particular order. */
  read(page: PagePictures, languages: Language[], signal: AbortSignal): Promise<Phrase[]>;
  /** Gets ready for a page that is about to come. */
  warm(languages: Language[]): void;
}
