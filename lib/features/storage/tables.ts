import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Category } from '@/lib/model/document';
import type { Frame } from '@/lib/model/frame';
import type { PageSource, TextState } from '@/lib/model/page';
import type { PhotoRequest } from '@/lib/model/photoRequest';
import type { Word } from '@/lib/model/word';

// The tables that every feature reads. One that belongs to a single feature is declared in that feature's folder.

export const flag = () => integer({ mode: 'boolean' }).notNull();
export const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();

export const documents = sqliteTable('documents', {
  id: text().primaryKey(),
  title: text().notNull(),
  titleIsOwn: flag(),
  category: text().$type<Category>().notNull(),
  categoryIsOwn: flag(),
  vendor: text(),
  docDate: text(),
  needsReview: flag(),
  passwordProtected: flag(),
  isDraft: flag(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
  deletedAt: integer(),
});

export const pages = sqliteTable('pages', {
  id: text().primaryKey(),
  documentId: text().notNull(),
  position: real().notNull(),
  source: json<PageSource>(),
  revision: text().notNull(),
  textState: text().$type<TextState>().notNull(),
});

/** Photos that are stored, and are not pages yet. */
export const waitingPhotos = sqliteTable('waiting_photos', {
  file: text().primaryKey(),
  request: json<PhotoRequest>(),
});

export interface PageText {
  /** All of them, redacted or not. */
  words: Word<'fraction'>[];
  /** The frame that they were read in. */
  frame: Frame | null;
  recognised: boolean;
}

export const pageTexts = sqliteTable('page_texts', {
  /** The page's id. */
  id: text().primaryKey(),
  text: json<PageText>(),
});

export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text().notNull(),
});
