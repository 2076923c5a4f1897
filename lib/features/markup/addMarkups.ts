import { bandsOver } from '@/lib/model/markup/lineBoxes';
import type { Draft } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import type { Word } from '@/lib/model/word';
import { patchDocument } from '../library/documents';
import { selectPages } from '../library/pages';
import { write } from '../storage/database';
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

export const redactWords = (page: Page, words: Word[]) =>
  addMarkups(
    page.documentId,
    bandsOver(words).map((rect) => redactionOf(page.id, rect)),
  );
