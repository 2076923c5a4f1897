import { isErased } from '@/lib/model/cleanup';
import type { Page } from '@/lib/model/page';
import type { PageContent } from '@/lib/model/pageContent';
import { splitByRedaction } from '@/lib/model/redaction/coverage';
import { markups as markupsTable, selectMarkups } from '../markup/storage';
import { onWrite, read, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { pageTexts } from '../storage/tables';
import { selectPages } from './pages';
import { selectAllWords } from './pageText';

export async function selectPageContent(db: Database, page: Page): Promise<PageContent> {
  const markups = await selectMarkups(db, page);
  const { words, recognised } = await selectAllWords(db, page);
  const { source } = page;
  const onPaper = source.kind === 'photo' ? words.filter((word) => !isErased(word, source)) : words;
  const { visible, hidden } = splitByRedaction(onPaper, markups);
  return { page, markups, words: visible, hiddenWords: hidden, recognised };
}

export async function selectDocumentContent(db: Database, documentId: string) {
  const contents: PageContent[] = [];
  for (const page of await selectPages(db, documentId)) contents.push(await selectPageContent(db, page));
  return contents;
}

export const readDocumentContent = (documentId: string) => read((db) => selectDocumentContent(db, documentId));

export const pageContentQuery = (page: Page) =>
  liveQuery(['pageContent', page.id, page.revision], [markupsTable, pageTexts], () =>
    read((db) => selectPageContent(db, page)),
  );

/** For a picture of the page, which need not load again whenever any page's words arrive. */
export const pageMarkupsQuery = (page: Page) =>
  liveQuery(['pageMarkups', page.id, page.revision], [markupsTable], () => read((db) => selectMarkups(db, page)));

export const onMarkupChange = (listener: () => void) => onWrite((tables) => tables.has('markups') && listener());
