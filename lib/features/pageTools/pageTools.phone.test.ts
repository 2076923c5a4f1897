import { textOf } from '@/lib/model/word';
import { storeDocument } from '@/test/storedDocument';
import { moveToRecentlyDeleted, readDocument, updateDocument } from '../library/documents';
import { readLibrary } from '../library/libraryList';
import { readDocumentContent } from '../library/pageContent';
import { redactWords } from '../markup/addMarkups';
import { entitlementRecord } from '../pro/entitlement';
import { entitlements } from '../pro/localStore';
import { search } from '../search/searchQuery';
import { openLibrary } from '../storage/openLibrary';
import { duplicatePages, extractPages, mergeDocuments, movePage, splitDocument } from './pageTools';

const textsOf = async (id: string) => (await readDocumentContent(id)).map(({ words }) => textOf(words));

/** Three pages, with a word redacted on the second. */
async function threePages() {
  const { id, pages } = await storeDocument('Report', ['one', 'two secret', 'three']);
  const [, { words }] = await readDocumentContent(id);
  await redactWords(pages[1], [words[1]]);
  return { id, pageIds: pages.map((page) => page.id) };
}

beforeAll(openLibrary);
beforeEach(() => entitlements.purchase('lifetime'));

test('merging copies documents in the chosen order, and inherits a password from any of them', async () => {
  const { id } = await threePages();
  const cover = await storeDocument('Cover', ['cover']);
  await updateDocument(id, { passwordProtected: true });
  const merged = await mergeDocuments([cover.id, id]);
  expect(await textsOf(merged)).toEqual(['cover', 'one', 'two', 'three']);
  expect(await readDocument(merged)).toMatchObject({ title: 'Cover (merged)', passwordProtected: true });
  expect(await textsOf(id)).toEqual(['one', 'two', 'three']);
  expect(await search('secret')).toEqual([]);
});

test('an extract keeps the order of its pages and their reversible redactions', async () => {
  const { id, pageIds } = await threePages();
  const extract = await extractPages(id, [pageIds[2], pageIds[1]]);
  expect(await textsOf(extract)).toEqual(['two', 'three']);
  expect(textOf((await readDocumentContent(extract))[0].hiddenWords)).toBe('secret');
});

test('a duplicate follows its page, and pages move to any position', async () => {
  const { id, pageIds } = await threePages();
  await duplicatePages(id, [pageIds[1]]);
  expect(await textsOf(id)).toEqual(['one', 'two', 'two', 'three']);
  await movePage(id, pageIds[0], 3);
  await movePage(id, pageIds[2], 0);
  expect(await textsOf(id)).toEqual(['three', 'two', 'two', 'one']);
});

test('a split loses no page, and search follows the pages that moved', async () => {
  const { id, pageIds } = await threePages();
  await search('three');
  const second = await splitDocument(id, pageIds[1]);
  expect([await textsOf(id), await textsOf(second)]).toEqual([['one'], ['two', 'three']]);
  const found = (await search('three')).map(({ documentId }) => documentId);
  expect([found.includes(id), found.includes(second)]).toEqual([false, true]);
});

test('a tool that cannot apply says why and changes nothing', async () => {
  const { id, pageIds } = await threePages();
  const deleted = await storeDocument('Deleted', ['gone']);
  await moveToRecentlyDeleted(deleted.id);
  const before = await readLibrary();
  await expect(mergeDocuments([id, id])).rejects.toThrow('pageTools.mergeNeedsTwo');
  await expect(mergeDocuments([id, deleted.id])).rejects.toThrow('pageTools.gone');
  await expect(extractPages(id, [])).rejects.toThrow('pageTools.needsPage');
  await expect(splitDocument(id, pageIds[0])).rejects.toThrow('pageTools.splitNeedsTwo');
  for (const index of [-1, 3, 0.5, NaN]) {
    await expect(movePage(id, pageIds[0], index)).rejects.toThrow('pageTools.noSuchPosition');
  }
  expect(await readLibrary()).toEqual(before);
});

test('every tool needs Pro', async () => {
  const { id, pageIds } = await threePages();
  const other = await threePages();
  await entitlementRecord.set({ ...entitlementRecord.get(), expiresAt: Date.now() - 1 });
  const tools = [
    () => mergeDocuments([id, other.id]),
    () => extractPages(id, pageIds),
    () => duplicatePages(id, pageIds),
    () => splitDocument(id, pageIds[1]),
    () => movePage(id, pageIds[0], 1),
  ];
  for (const tool of tools) await expect(tool()).rejects.toThrow('pro.required');
  expect(await textsOf(id)).toEqual(['one', 'two', 'three']);
});
