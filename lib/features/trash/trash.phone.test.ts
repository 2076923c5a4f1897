import { addHours, subDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import { files } from '@/lib/platform/files';
import { storeDocument } from '@/test/storedDocument';
import { moveToRecentlyDeleted, restoreDocument, updateDocument } from '../library/documents';
import { readLibrary } from '../library/libraryList';
import { readDocumentContent } from '../library/pageContent';
import { highlightWords } from '../markup/addMarkups';
import { extractPages } from '../pageTools/pageTools';
import { entitlements } from '../pro/localStore';
import { catchUpIndex } from '../search/searchIndex';
import { read } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { derivedFile } from '../storage/storedFiles';
import { daysLeft, deleteNow, purgeExpired, readDeleted } from './trash';

async function markedDocument() {
  const stored = await storeDocument('Letter', ['first zq4417', 'second']);
  const [{ words }] = await readDocumentContent(stored.id);
  await highlightWords(stored.pages[0], words);
  await files.write(derivedFile(stored.pages[0], 'thumbnail.jpg'), new Uint8Array([1]));
  await catchUpIndex();
  return stored;
}

async function deleteForGood(...ids: string[]) {
  for (const id of ids) await moveToRecentlyDeleted(id);
  await deleteNow(ids);
}

beforeAll(openLibrary);
afterEach(async () => {
  await deleteForGood(...[...(await readLibrary()), ...(await readDeleted())].map(({ id }) => id));
});

test('acceptance 8: a deleted document is restored with its pages and markup', async () => {
  const { id } = await markedDocument();
  const before = await readDocumentContent(id);
  await moveToRecentlyDeleted(id);
  expect([await readLibrary(), (await readDeleted()).map((document) => daysLeft(document))]).toEqual([[], [30]]);
  await restoreDocument(id);
  await deleteNow([id]);
  expect(await readLibrary()).toMatchObject([{ id, pageCount: 2 }]);
  expect(await readDocumentContent(id)).toEqual(before);
});

test('the purge takes only what has waited 30 days', async () => {
  const [due, almost] = [await markedDocument(), await markedDocument()];
  const monthAgo = subDays(Date.now(), 30);
  await updateDocument(due.id, { deletedAt: addHours(monthAgo, -2).getTime() });
  await updateDocument(almost.id, { deletedAt: addHours(monthAgo, 2).getTime() });
  await purgeExpired();
  expect((await readDeleted()).map((document) => [document.id, daysLeft(document)])).toEqual([[almost.id, 1]]);
});

test('a purge leaves no file, row or index entry', async () => {
  const indexed = () =>
    read((db) => db.all(sql`SELECT 1 FROM search_index_data WHERE instr(block, CAST('4417' AS BLOB))`));
  const { id } = await markedDocument();
  expect(await indexed()).not.toEqual([]);
  await deleteForGood(id);
  expect([await files.list(), await indexed()]).toEqual([[], []]);
  for (const table of ['documents', 'pages', 'page_texts', 'markups', 'search_pages', 'search_index']) {
    expect(await read((db) => db.all(sql`SELECT * FROM ${sql.identifier(table)}`))).toEqual([]);
  }
});

test('a shared file stays until its last document is purged', async () => {
  await entitlements.purchase('lifetime');
  const { id, file, pages } = await markedDocument();
  const extract = await extractPages(id, [pages[0].id]);
  await moveToRecentlyDeleted(extract);
  await deleteForGood(id);
  expect(await files.list()).toContain(file);
  expect(await readDocumentContent(extract)).toMatchObject([{ markups: [{ kind: 'highlight' }], words: [{}, {}] }]);
  await deleteNow([extract]);
  expect(await files.list()).toEqual([]);
});
