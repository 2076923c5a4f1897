import { bandsOver } from '@/lib/model/markup/lineBoxes';
import type { Draft } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import { boxesOver } from '@/lib/model/redaction/boxes';
import type { Word } from '@/lib/model/word';
import { patchDocument } from '../library/documents';
import { selectPageContent } from '../library/pageContent';
import { selectPages } from '../library/pages';
import { read, write } from '../storage/database';
import { created, HIGHLIGHT_COLORS, highlightOf, redactionOf } from './drafts';
import { insertRows, toRow } from './storage';

/** Stores markups that lie in their pages' current frames. */
export const addMarkups = (documentId: string, drafts: Draft[]) =>
  write(async (db) => {
    const pages = new Map((await selectPages(db, documentId)).map((page) => [page.id, page]));
    const added = drafts.filter(({ pageId }) => pages.has(pageId)).map(created);
    await insertRows(
      db,
      added.map((markup) => toRow(markup, pages.get(markup.pageId)!)),
    );
    await patchDocument(db, documentId);
    return added;
  });

export const highlightWords = (page: Page, words: Word[]) =>
  addMarkups(page.documentId, [highlightOf(page.id, bandsOver(words), HIGHLIGHT_COLORS.yellow)]);

export async function redactWords(page: Page, words: Word[]) {
  const { words: neighbours } = await read((db) => selectPageContent(db, page));
  return addMarkups(
    page.documentId,
    boxesOver(words, neighbours).map((rect) => redactionOf(page.id, rect)),
  );
}
