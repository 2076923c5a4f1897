import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import { files } from '@/lib/platform/files';
import { insertDocument, purgeDocuments, readDocument, renameDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { appendPages } from '../library/pages';
import { putPageText } from '../library/pageText';
import { addMarkups } from '../markup/addMarkups';
import { redactionOf } from '../markup/drafts';
import { write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { storeSource } from '../storage/storedFiles';
import { backUp } from './backUp';
import { lastBackup } from './reminder';
import { restorePicked } from './restore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

// Expo's fake leaves the spaces in a new file's URI unescaped, which neither system does.
jest.spyOn(Directory.prototype, 'createFile').mockImplementation(function (this: Directory, name) {
  const file = new File(this, name);
  file.create();
  return file;
});

const PHOTO = Uint8Array.from({ length: 600_000 }, (_, i) => i % 253);
const contentOf = async (id: string) =>
  (await readDocumentContent(id)).map(({ page: { source }, markups, words, hiddenWords }) => ({
    source,
    markups,
    words,
    hiddenWords,
  }));

async function scan(title: string) {
  const frame = { crop: WHOLE_PHOTO, turn: 0, size: { width: 100, height: 100 } } as const;
  const source = { kind: 'photo', file: await storeSource(PHOTO, 'photo'), frame, cleanup: [] } as any;
  const page = await write(async (db) => {
    const [added] = await appendPages(db, (await insertDocument(db, { title })).id, [source]);
    const words = ['Größe', 'secret'].map((text, line) => ({
      text,
      line,
      confidence: 1,
      box: { x: 0, y: line / 2, width: 0.3, height: 0.1 },
    }));
    await putPageText(db, added.id, { words, frame, recognised: true });
    return added;
  });
  await addMarkups(page.documentId, [redactionOf(page.id, { x: 0, y: 45, width: 50, height: 20 })]);
  return page.documentId;
}

function restore(bytes: Uint8Array) {
  const copy = new File(Paths.cache, 'picked.zip');
  copy.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] } as any);
  return restorePicked(() => {});
}

let ids: string[];
let before: unknown;
let zip: Uint8Array;

beforeAll(async () => {
  await openLibrary();
  ids = [await scan('Lease'), await scan('Bill')];
  before = await contentOf(ids[0]);
  const folder = new Directory(Paths.document, 'chosen');
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  await backUp(() => {});
  zip = await (folder.list()[0] as File).bytes();
});

test('a backup brings back what is missing, redactions included, and overwrites nothing', async () => {
  expect(lastBackup.get()).not.toBeNull();
  await purgeDocuments([ids[0]]);
  await renameDocument(ids[1], 'Renamed since');
  expect(await restore(zip)).toBe(1);
  const [{ source, words, hiddenWords }] = await contentOf(ids[0]);
  expect(await contentOf(ids[0])).toEqual(before);
  expect([words[0].text, hiddenWords[0].text]).toEqual(['Größe', 'secret']);
  expect(Buffer.from(await files.read(source.file)).equals(PHOTO)).toBe(true);
  expect((await readDocument(ids[1]))!.title).toBe('Renamed since');
});

test('a damaged backup changes nothing', async () => {
  await purgeDocuments(ids);
  const flipped = (at: number) => zip.map((byte, i) => (i === at ? byte ^ 1 : byte));
  const inLastRecords = Buffer.from(zip).lastIndexOf('secret');
  for (const damaged of [new Uint8Array(0), zip.slice(0, -200), flipped(900_000), flipped(inLastRecords)]) {
    await expect(restore(damaged)).rejects.toThrow('backup.damaged');
    expect([await readDocument(ids[0]), await files.list()]).toEqual([null, []]);
  }
});
