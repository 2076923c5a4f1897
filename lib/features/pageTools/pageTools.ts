import { eq, sql } from 'drizzle-orm';
import { i18n } from '@/lib/i18n';
import type { Document } from '@/lib/model/document';
import type { Page } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import { insertDocument, patchDocument, selectDocument } from '../library/documents';
import { selectPages } from '../library/pages';
import { requirePro } from '../pro/limits';
import { write, type Database } from '../storage/database';
import { pages as pagesTable } from '../storage/tables';
import { copyPage } from './copyPage';

/** Each tool is one transaction, for Pro. */
async function runTool<T>(tool: (db: Database) => Promise<T>) {
  requirePro();
  return write(tool);
}

async function load(db: Database, documentId: string) {
  const document = await selectDocument(db, documentId);
  if (!document || document.deletedAt !== null) throw new Problem('pageTools.gone');
  return { document, pages: await selectPages(db, documentId) };
}

/** A document for pages that come from others. It is protected if any of them is. */
async function insertDerived(db: Database, origins: Document[], naming: 'merged' | 'extracted' | 'split') {
  const [{ title, category, categoryIsOwn, vendor, docDate }] = origins;
  const derived = await insertDocument(db, {
    title: i18n.t(`pageTools.titles.${naming}`, { title }),
    titleIsOwn: true,
    passwordProtected: origins.some((origin) => origin.passwordProtected),
    category,
    categoryIsOwn,
    vendor,
    docDate,
  });
  return derived.id;
}

async function copyInto(db: Database, documentId: string, pages: Page[]) {
  for (const [position, page] of pages.entries()) await copyPage(db, page, { documentId, position });
  return documentId;
}

async function arrange(db: Database, documentId: string, pageIds: string[]) {
  await db
    .update(pagesTable)
    .set({ position: sql`wanted.key` })
    .from(sql`json_each(${JSON.stringify(pageIds)}) AS wanted`)
    .where(sql`${pagesTable.id} = wanted.value`);
  await patchDocument(db, documentId);
}

/** Copies the documents, in this order, into a new one and returns its id. */
export const mergeDocuments = (documentIds: string[]) =>
  runTool(async (db) => {
    const parts = [];
    for (const id of new Set(documentIds)) parts.push(await load(db, id));
    if (parts.length < 2) throw new Problem('pageTools.mergeNeedsTwo');
    const origins = parts.map((part) => part.document);
    const pages = parts.flatMap((part) => part.pages);
    return copyInto(db, await insertDerived(db, origins, 'merged'), pages);
  });

/** Copies the pages, in the document's order, into a new document and returns its id. */
export const extractPages = (documentId: string, pageIds: string[]) =>
  runTool(async (db) => {
    const { document, pages } = await load(db, documentId);
    const chosen = pages.filter(({ id }) => pageIds.includes(id));
    if (chosen.length === 0) throw new Problem('pageTools.needsPage');
    return copyInto(db, await insertDerived(db, [document], 'extracted'), chosen);
  });

/** Puts a copy after each of the pages. */
export const duplicatePages = (documentId: string, pageIds: string[]) =>
  runTool(async (db) => {
    const { pages } = await load(db, documentId);
    const order: string[] = [];
    for (const page of pages) {
      order.push(page.id);
      if (pageIds.includes(page.id)) order.push(await copyPage(db, page, page));
    }
    if (order.length === pages.length) throw new Problem('pageTools.needsPage');
    await arrange(db, documentId, order);
  });

/** Moves this page and all after it to a new document and returns its id. */
export const splitDocument = (documentId: string, firstPageId: string) =>
  runTool(async (db) => {
    const { document, pages } = await load(db, documentId);
    const at = pages.findIndex(({ id }) => id === firstPageId);
    if (at < 1) throw new Problem('pageTools.splitNeedsTwo');
    // Sync relies on a page never changing its document, so moving is copying and removing.
    const moved = pages.slice(at);
    const second = await copyInto(db, await insertDerived(db, [document], 'split'), moved);
    for (const { id } of moved) await db.delete(pagesTable).where(eq(pagesTable.id, id));
    await patchDocument(db, documentId);
    return second;
  });

/** Moves a page to an index, counted from 0. */
export const movePage = (documentId: string, pageId: string, index: number) =>
  runTool(async (db) => {
    const { pages } = await load(db, documentId);
    if (!Number.isInteger(index) || index < 0 || index >= pages.length) {
      throw new Problem('pageTools.noSuchPosition', { last: pages.length });
    }
    const order = pages.map(({ id }) => id).filter((id) => id !== pageId);
    if (order.length === pages.length) throw new Problem('pageTools.needsPage');
    order.splice(index, 0, pageId);
    await arrange(db, documentId, order);
  });
