import { readFileSync } from 'node:fs';
import type { PhotoPage } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { fixtures, startEngine } from '@/test/phone/app';
import { readPages } from '../library/pages';
import { useNotice } from '../notices/notices';
import { useQuestion } from '../notices/questions';
import { defaultFilterSetting } from '../settings/settings';
import { queryClient } from '../storage/liveQueries';
import { openLibrary } from '../storage/openLibrary';
import { brushPage, filterPages } from './adjustPage';
import { allArrived } from './arrivals';
import { readDraft } from './draft';
import { discardScan, saveScan } from './finishScan';
import { scanPhotos } from './scanPhotos';

async function photo(name: string, { turn = 0, delay = 0 } = {}) {
  const bytes = new Uint8Array(readFileSync(await fixtures.photoOf(fixtures.LETTER, { turn })));
  return {
    name,
    release: jest.fn(),
    read: () => new Promise<typeof bytes>((resolve) => setTimeout(resolve, delay, bytes)),
  };
}

const emptyFile = { name: 'empty.jpg', read: async () => new Uint8Array() };
const storedPhotos = async () => (await files.list()).filter((name) => name.endsWith('.photo'));
const photoPages = async (id: string) => (await readPages(id)) as PhotoPage[];

beforeAll(async () => {
  await openLibrary();
  await startEngine();
});

afterAll(() => queryClient.clear());

test('a full disk, a bad file and a Pro mode each add nothing', async () => {
  const good = await photo('good.jpg');
  jest.spyOn(files, 'freeBytes').mockResolvedValueOnce(1_000_000);
  expect(await scanPhotos([good])).toBeNull();
  expect(useNotice.getState().notice?.message).toMatch(/^good\.jpg was not added\. Not enough space/);
  expect(good.release).toHaveBeenCalled();
  expect(await scanPhotos([emptyFile])).toBeNull();
  await expect(scanPhotos([good], { mode: 'book' })).rejects.toThrow('pro.required');
  expect([await readDraft(), await storedPhotos()]).toEqual([null, []]);
});

test('discarding also drops the photos that are still on their way', async () => {
  const waiting = await Promise.all([0, 1, 2, 3, 4].map((i) => photo(`${i}.jpg`)));
  await scanPhotos(waiting);
  const discarded = discardScan();
  useQuestion.getState().asked!.answer('');
  expect(await discarded).toBe(true);
  await allArrived();
  expect([await readDraft(), await storedPhotos()]).toEqual([null, []]);
  for (const { release } of waiting) expect(release).toHaveBeenCalled();
});

test('pages keep the order given, and a retake keeps its place and filter unless it fails', async () => {
  await defaultFilterSetting.set('grey');
  const id = (await scanPhotos([await photo('slow.jpg', { turn: 1, delay: 1500 }), await photo('quick.jpg')]))!;
  await saveScan(id);
  const [first, second] = await photoPages(id);
  expect([first, second].map(({ source }) => [source.pixels.width, source.filter])).toEqual([
    [2000, 'grey'],
    [1500, 'grey'],
  ]);
  await expect(brushPage(first, [{ x: 9, y: 9 }], 5)).rejects.toThrow('pro.required');

  await filterPages([first], 'blackWhite');
  const retake = { documentId: id, replacing: first.id };
  await scanPhotos([emptyFile], retake);
  expect((await photoPages(id)).map((page) => page.id)).toEqual([first.id, second.id]);
  await scanPhotos([await photo('better.jpg')], retake);
  const after = await photoPages(id);
  expect(after).toMatchObject([{ source: { filter: 'blackWhite', pixels: { width: 1500 } } }, { id: second.id }]);
  expect((await storedPhotos()).sort()).toEqual(after.map(({ source }) => source.file).sort());
});
