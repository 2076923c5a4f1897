import { sql } from 'drizzle-orm';
import { selectPageContent } from '../library/pageContent';
import { selectPage } from '../library/pages';
import { isPro } from '../pro/limits';
import { read, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { documents } from '../storage/tables';
import { selectCatalogue, selectJson, type Listing } from './catalogue';
import { catchUpIndex, SOURCES_OF_WORDS } from './searchIndex';
import { findTerm, searchableWords } from './snippet';
import { phraseOf, termsOf, tokenised } from './terms';

/** Where a document's text holds one of the terms. */
export interface Match {
  pageId: string;
  term: string;
}

export interface SearchResult {
  documentId: string;
  /** Absent where the title alone holds every term. */
  match?: Match;
}

const entriesWith = (db: Database, term: string) =>
  selectJson<number[]>(db, sql`SELECT json_group_array(rowid) FROM search_index(${phraseOf(term)})`);

function resultFor({ id, foldedTitle, pages }: Listing, terms: string[], entries: Map<string, Set<number>>) {
  const result: SearchResult = { documentId: id };
  for (const term of terms) {
    if (foldedTitle.includes(term)) continue;
    const holders = entries.get(term);
    // Punctuation on its own is not indexed, so beside real words it rules nothing out.
    if (!holders && entries.size > 0) continue;
    const page = holders && pages.find(({ entry }) => holders.has(entry));
    if (!page) return null;
    result.match ??= { pageId: page.id, term };
  }
  return result;
}

/** Documents that hold every term, in the title or, for Pro, on any page. Title matches come first, then the newest. */
export async function search(text: string): Promise<SearchResult[]> {
  const terms = termsOf(text);
  const textTerms = isPro() ? terms.filter((term) => tokenised(term) !== '') : [];
  if (textTerms.length > 0) await catchUpIndex();
  return read(async (db) => {
    const entries = new Map<string, Set<number>>();
    for (const term of textTerms) entries.set(term, new Set(await entriesWith(db, term)));
    const results = (await selectCatalogue(db)).flatMap((listing) => resultFor(listing, terms, entries) ?? []);
    return [...results.filter(({ match }) => !match), ...results.filter(({ match }) => match)];
  });
}

/** The tier is in the key so that results follow a purchase or an expiry. It grants nothing. */
export const searchQuery = (text: string, pro = isPro()) =>
  liveQuery(['search', text, pro], [documents, ...SOURCES_OF_WORDS], () => search(text));

/** The matched word with its snippet. Only the rows on screen ask, and they read the page as it is now. */
export const readHit = ({ pageId, term }: Match) =>
  read(async (db) => {
    const page = await selectPage(db, pageId);
    const found = page && findTerm(searchableWords(await selectPageContent(db, page)), term);
    return found && { pageId, ...found };
  });

export const hitQuery = (match?: Match) =>
  liveQuery(['hit', match], match ? SOURCES_OF_WORDS : [], async () => (match ? readHit(match) : null));
