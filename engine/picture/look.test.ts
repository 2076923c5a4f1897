import { describe, expect, it, vi } from 'vitest';
import { isErased } from '@/lib/model/cleanup';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import type { Filter, PhotoSource } from '@/lib/model/page';
import type { Word } from '@/lib/model/word';
import { colourAt, photographed, writtenSheet } from '@/test/fixtures/rasters';
import { fillRect } from '../raster';
import type { EngineContext } from '../runtime/context';
import { finishedPage } from './finishedPage';

vi.mock('../photo/flatPage', () => ({ flatPage: async () => photo, naturalSize: () => size }));

const size = { width: 900, height: 1200 };
const sheet = writtenSheet(size.width, size.height, [30, 30, 30], [235, 228, 210]);
fillRect(sheet, { x: 150, y: 800, width: 160, height: 120 }, [200, 40, 40]);
const shadow = (x: number) => 1 - 0.45 / (1 + Math.exp((550 - x) / 30));
const crease = (y: number) => (y < 700 ? 1 : 1 - 0.2 * Math.exp((700 - y) / 40));
const photo = photographed(sheet, (x, y) => shadow(x) * crease(y));

const source: PhotoSource = {
  kind: 'photo',
  file: 'sheet.jpg',
  pixels: size,
  mode: 'document',
  frame: { crop: WHOLE_PHOTO, turn: 0, size },
  turnIsSettled: true,
  filter: 'colour',
  cleanup: [],
};
const finish = (changes: Partial<PhotoSource>) => finishedPage({ ...source, ...changes }, {} as EngineContext);

describe('filters', () => {
  it.each<Filter>(['colour', 'grey', 'blackWhite'])(
    '%s whitens a shadow and a crease and keeps ink',
    async (filter) => {
      const page = await finish({ filter });
      for (const x of [50, 550, 850]) {
        for (const y of [50, 695, 705, 720, 1100]) expect(Math.min(...colourAt(page, x, y))).toBeGreaterThan(240);
      }
      for (const x of [102, 782]) expect(Math.max(...colourAt(page, x, 110))).toBeLessThan(60);
    },
  );

  it('keeps a red patch red, grey or black', async () => {
    const patch = async (filter: Filter) => colourAt(await finish({ filter }), 230, 860);
    const [red, green, blue] = await patch('colour');
    expect(red).toBeGreaterThan(180);
    expect(Math.max(green, blue)).toBeLessThan(70);
    const grey = await patch('grey');
    expect(new Set(grey).size).toBe(1);
    expect(grey[0]).toBeGreaterThan(40);
    expect(grey[0]).toBeLessThan(140);
    expect(await patch('blackWhite')).toEqual([0, 0, 0]);
  });

  it('leaves the original as it was taken', async () => {
    expect(colourAt(await finish({ filter: 'original' }), 850, 50)).toEqual(colourAt(photo, 850, 50));
  });
});

describe('the cleanup brush', () => {
  const points = [100, 164].map((x) => ({ x: x / size.width, y: 110 / size.height }));
  const cleanup = [{ points, radius: 16 / size.width }];

  it.each<Filter>(['colour', 'original'])('paints a mark in the colour of the paper, in %s', async (filter) => {
    const page = await finish({ filter, cleanup });
    const paper = colourAt(page, 122, 50);
    colourAt(page, 122, 110).forEach((level, c) => expect(Math.abs(level - paper[c])).toBeLessThan(8));
    expect(colourAt(page, 122, 160)[0]).toBeLessThan(60);
  });

  it('drops the word under it and no other', () => {
    const wordAt = (y: number) => ({ text: 'llll', box: { x: 100, y, width: 64, height: 20 } }) as Word;
    expect([100, 150].map((y) => isErased(wordAt(y), { ...source, cleanup }))).toEqual([true, false]);
  });
});
