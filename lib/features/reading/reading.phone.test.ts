import { readFileSync } from 'node:fs';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PhotoPage, PhotoSource } from '@/lib/model/page';
import { textOf } from '@/lib/model/word';
import { fixtures, startEngine } from '@/test/phone/app';
import { callEngine } from '../engine/callEngine';
import { insertDocument, restoreDocument } from '../library/documents';
import { readDocumentContent } from '../library/pageContent';
import { appendPages, readPages, revisePhotoPage } from '../library/pages';
import { importPdf } from '../pdf/importPdf';
import { turned } from '../photo/framing';
import { framePhoto } from '../photo/framePhoto';
import { storeSource } from '../storage/storedFiles';
import { entitlements } from '../pro/localStore';
import { write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { readOcrState, retryReading, whenRead } from './ocrState';
import { startReading } from './queue';

const system = (globalThis as any).expo.modules.ExpoMlkitOcr;
const bytesOf = (path: string) => new Uint8Array(readFileSync(path));
const textsOf = async (id: string) => (await readDocumentContent(id)).map(({ words }) => textOf(words));

/** What the system answers for a page that says these words. */
function answer(text: string) {
  const elements = text.split(' ').map((word, i) => ({
    text: word,
    confidence: 1,
    boundingBox: { x: 100 + 110 * i, y: 100, width: 100, height: 30 },
  }));
  return { blocks: [{ lines: [{ boundingBox: { x: 100, y: 100, width: 600, height: 30 }, elements }] }] };
}

const answerWith = (text: string) => jest.spyOn(system, 'answer').mockResolvedValue(answer(text));

const storeScan = (sources: PhotoSource[], fields = {}) =>
  write(async (db) => {
    const { id } = await insertDocument(db, fields);
    return { id, pages: await appendPages(db, id, sources) };
  });

let letter: PhotoSource;
let leftWaiting: string;

beforeAll(async () => {
  await Promise.all([openLibrary(), startEngine()]);
  letter = await framePhoto(await storeSource(bytesOf(await fixtures.photoOf()), 'photo'), { mode: 'document' });
  leftWaiting = (await storeScan([letter])).id;
  startReading();
});

// Layers are made behind the queue, and a call cut off by the end of the tests would wait for its timeout.
afterAll(() => callEngine('inspectPhoto', { file: letter.file, mode: 'document' }, { background: true }));

afterEach(() => {
  jest.restoreAllMocks();
  system.wordBoxes = true;
});

test('a page left waiting is read at launch, and no picture of it stays behind', async () => {
  expect(await whenRead(leftWaiting)).toBe('done');
  expect(await textsOf(leftWaiting)).toEqual([fixtures.LETTER.join('\n')]);
  expect(new Directory(Paths.cache, 'recogniser').list()).toEqual([]);
});

test('words that have only their line’s box are marked loose', async () => {
  system.wordBoxes = false;
  const { id } = await storeScan([letter]);
  await whenRead(id);
  const [{ words }] = await readDocumentContent(id);
  const number = words.find(({ text }) => text === '4471920365')!;
  expect(Boolean(number.looseBox)).toBe(Platform.OS === 'ios');
});

test('a page that is upside down is turned, unless the user turned it', async () => {
  const byUser = await storeScan([turned(letter, 2)]);
  const byChance = await storeScan([{ ...turned(letter, 2), turnIsSettled: false }]);
  await Promise.all([whenRead(byUser.id), whenRead(byChance.id)]);
  const [[kept], [righted]] = await Promise.all([byUser, byChance].map(({ id }) => readDocumentContent(id)));
  expect((righted.page as PhotoPage).source.frame.turn).toBe(0);
  expect((kept.page as PhotoPage).source.frame.turn).toBe(2);
  expect(textOf(kept.words)).toBe(fixtures.LETTER.join('\n'));
  expect(kept.words[0].turn).toBe(2);
  expect(kept.words[0].box.y).toBeGreaterThan(letter.frame.size.height / 2);
});

test('a failure is shown, and Retry reads the page', async () => {
  answerWith('second attempt worked').mockRejectedValueOnce(new Error('RECOGNITION_FAILED'));
  const { id } = await storeScan([letter]);
  expect(await whenRead(id)).toBe('failed');
  await retryReading(id);
  expect(await whenRead(id)).toBe('done');
  expect(await textsOf(id)).toEqual(['second attempt worked']);
});

test('a reading of a page that changed meanwhile is not stored', async () => {
  const changeThenAnswer = async () => {
    await revisePhotoPage(pages[0].id, (source) => turned(source, 1));
    return answer('stale reading here');
  };
  answerWith('fresh reading here').mockImplementationOnce(changeThenAnswer);
  const { id, pages } = await storeScan([letter]);
  await whenRead(id);
  expect(await textsOf(id)).toEqual(['fresh reading here']);
});

test('a deleted document waits until it is restored', async () => {
  answerWith('restored page text');
  const { id } = await storeScan([letter], { deletedAt: 1 });
  await whenRead((await storeScan([letter])).id);
  expect((await readPages(id))[0].textState).toBe('pending');
  await restoreDocument(id);
  expect(await whenRead(id)).toBe('done');
});

test('a long PDF’s own text is free', async () => {
  const recognise = jest.spyOn(system, 'answer');
  const lines = [1, 2, 3, 4, 5, 6].map((n) => `This is page number ${n} of the statement`);
  const id = await importPdf(bytesOf(await fixtures.pdfOf(lines.map((line) => [line]))), 'long.pdf');
  expect(await whenRead(id)).toBe('done');
  expect(await textsOf(id)).toEqual(lines);
  expect(recognise).not.toHaveBeenCalled();
});

test('a free draft is read early, gives its text back at the sixth page, and is read again with Pro', async () => {
  answerWith('words of every page');
  const { id } = await storeScan([letter], { isDraft: true });
  expect(await whenRead(id)).toBe('done');
  await write((db) => appendPages(db, id, Array(5).fill(letter)));
  expect(await readOcrState(id)).toBe('blockedByTier');
  expect(await textsOf(id)).toEqual(Array(6).fill(''));
  await entitlements.purchase('lifetime');
  expect(await whenRead(id)).toBe('done');
  expect(await textsOf(id)).toEqual(Array(6).fill('words of every page'));
});
