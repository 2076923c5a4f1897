import { sql } from 'drizzle-orm';
import { storeDocument } from '@/test/storedDocument';
import { moveToRecentlyDeleted, renameDocument, restoreDocument, updateDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { addMarkups, redactWords } from '../markup/addMarkups';
import { deleteRows } from '../markup/storage';
import { entitlementRecord } from '../pro/entitlement';
import { entitlements } from '../pro/localStore';
import { read, write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { documents } from '../storage/tables';
import { readHit, search } from './searchQuery';

const found = async (text: string) => (await search(text)).map(({ documentId }) => documentId);

beforeAll(openLibrary);
beforeEach(async () => {
  await write((db) => db.delete(documents));
  await entitlements.purchase('lifetime');
});

test('acceptance 3: a word inside a scan is found only with Pro, with its page and snippet', async () => {
  const { id, pages } = await storeDocument('Letter', ['First page', 'We confirm that your Überweisung arrived today']);
  const [{ match }] = await search('uberw');
  expect(await readHit(match!)).toEqual({
    pageId: pages[1].id,
    word: 'Überweisung',
    snippet: { before: '…confirm that your ', match: 'Überweisung', after: ' arrived today' },
  });

  await entitlementRecord.set({ ...entitlementRecord.get(), expiresAt: Date.now() - 1 });
  expect(await found('uberw')).toEqual([]);
  expect(await found('ETTE')).toEqual([id]);
});

test('titles ignore case and accents, and wildcards and quotes in them are text', async () => {
  const cafe = await storeDocument('Café Straße', ['x']);
  const odd = await storeDocument(`100% "O’Neil"_a`, ['x']);
  expect(await found('STRASSE cafe')).toEqual([cafe.id]);
  for (const text of ['%', '_', '"', "o'neil"]) expect(await found(text)).toEqual([odd.id]);
  await renameDocument(cafe.id, 'Bakery');
  expect(await found('cafe')).toEqual([]);
});

test('operators are text', async () => {
  const { id } = await storeDocument('A', ['Smith & Sons do not pay 12.50 or more']);
  await storeDocument('B', ['Smith paid 50 for 12']);
  for (const text of ['smith NOT', '"sons', 'OR', 'smith & sons', '12.5', '(pay)*', '-pay', '^more']) {
    expect([text, await found(text)]).toEqual([text, [id]]);
  }
  for (const text of ['*', '""', 'body:smith', 'NEAR(smith sons)', "'; --", '\0'])
    expect(await found(text)).toEqual([]);
});

test('terms may lie in the title and on different pages', async () => {
  const { id } = await storeDocument('Lease', ['landlord', 'deposit']);
  expect(await found('lease deposit landlord')).toEqual([id]);
  expect(await found('lease deposit tenant')).toEqual([]);
});

test('a redacted word leaves the index with the redaction, and returns when that is removed', async () => {
  const { id, pages } = await storeDocument('Bank', ['Account zq4417 closed']);
  expect(await found('zq4417')).toEqual([id]);
  const [{ words }] = await readDocumentContent(id);
  const [box] = await redactWords(pages[0], [words[1]]);
  expect(
    await read((db) => db.all(sql`SELECT 1 FROM search_index_data WHERE instr(block, CAST('4417' AS BLOB))`)),
  ).toEqual([]);
  expect(await found('zq4417')).toEqual([]);
  const [{ match }] = await search('account');
  expect((await readHit(match!))?.snippet.after).toBe(' closed');

  await write((db) => deleteRows(db, [box.id]));
  expect(await found('zq4417')).toEqual([id]);
});

test('a note is found until a redaction covers it', async () => {
  const { id, pages } = await storeDocument('Form', ['Name']);
  const place = { pageId: pages[0].id, color: '#000000', rect: { x: 50, y: 500, width: 100, height: 20 } };
  await addMarkups(id, [{ ...place, kind: 'text', turn: 0, content: 'Call the plumber', fontSize: 12 }]);
  expect(await found('plumber')).toEqual([id]);
  await addMarkups(id, [{ ...place, kind: 'redaction' }]);
  expect(await found('plumber')).toEqual([]);
});

test('drafts and deleted documents are not found', async () => {
  const { id } = await storeDocument('Memo', ['walnut']);
  await moveToRecentlyDeleted(id);
  expect([await found('walnut'), await found('memo')]).toEqual([[], []]);
  await restoreDocument(id);
  expect(await found('walnut')).toEqual([id]);
  await updateDocument(id, { isDraft: true });
  expect(await found('walnut')).toEqual([]);
});
