import { createHash } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { writtenSheet } from '@/test/fixtures/rasters';
import { pdfPicture } from '@/test/poppler';
import { copyOf, fillRect, type Raster } from '../raster';
import { drawLayers } from './drawLayers';
import { encodeLayers } from './encodeLayers';
import { packLayers, unpackLayers } from './layers/container';
import { encodeFax } from './layers/fax';

// Node has no canvas. A hash stands in for the JPEG, and shows a change in any pixel that the encoder is given.
vi.mock('../canvas', () => ({
  canvasOf: (canvas: Raster) => ({ canvas }),
  encodeJpeg: async ({ canvas }: { canvas: Raster }) =>
    new Uint8Array(createHash('sha256').update(canvas.data).digest()),
}));

const size = { width: 650, height: 900 };
const print = writtenSheet(1300, 1800, [20, 20, 20]);
fillRect(print, { x: 200, y: 1100, width: 600, height: 300 }, [250, 230, 120]);
fillRect(print, { x: 200, y: 1000, width: 600, height: 4 }, [20, 40, 200]);

it('gives firm print a stencil, and keeps a page of pencil as one picture', async () => {
  const layersOf = async (page: Raster) => unpackLayers(await encodeLayers(page, { size, blackouts: [] }));
  expect((await layersOf(print)).ink).toBeDefined();
  const pencil = await layersOf(writtenSheet(1300, 1800, [160, 160, 160]));
  expect(pencil.ink).toBeUndefined();
  expect(pencil.pictures).toMatchObject([{ width: 1300, height: 1800 }]);
});

it('writes stencils that Poppler reads back pixel for pixel', async () => {
  const [width, height] = [3000, 12];
  const row = fc.uniqueArray(fc.nat(width - 1), { maxLength: 40 }).map((changes) => changes.sort((a, b) => a - b));
  const rowsAlike = fc
    .array(row, { minLength: height / 3, maxLength: height / 3 })
    .map((rows) =>
      rows.flatMap((changes) => [0, 1, 3].map((shift) => changes.map((x) => x + shift).filter((x) => x < width))),
    );
  const roundTrips = fc.asyncProperty(rowsAlike, async (rows) => {
    const bytes = encodeFax({ width, height }, (y, changes) => (changes.set(rows[y]), rows[y].length));
    const pdf = await PDFDocument.create();
    const layers = packLayers({ pictures: [], blackouts: [], ink: { width, height, bytes, colour: [0, 0, 0] } });
    drawLayers(pdf, pdf.addPage([width, height]), layers);
    // Poppler stretches an image by a pixel, so each one is drawn large and read at its centre.
    const drawn = pdfPicture(await pdf.save(), 1, 4 * 72);
    const isInk = (x: number, y: number) => x >= 0 && drawn.at(4 * x + 2, 4 * y + 2)[0] < 128;
    const columns = [...Array(width).keys()];
    expect(rows.map((_, y) => columns.filter((x) => isInk(x, y) !== isInk(x - 1, y)))).toEqual(rows);
  });
  await fc.assert(roundTrips, { numRuns: 6 });
});

it('leaves no trace of what a blackout covers in any layer', async () => {
  const within = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
  const box = fc.record({ x: within(0, 500), y: within(0, 750), width: within(1, 140), height: within(1, 140) });
  const colour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
  const boxes = fc.array(box, { minLength: 1, maxLength: 4 });
  const hides = fc.asyncProperty(boxes, colour, fc.boolean(), async (blackouts, secret, whole) => {
    const other = copyOf(print);
    for (const { x, y, width, height } of blackouts) {
      const [left, top] = [Math.floor(2 * x), Math.floor(2 * y)];
      const [right, bottom] = [Math.ceil(2 * (x + width)), Math.ceil(2 * (y + height))];
      fillRect(other, { x: left, y: top, width: right - left, height: bottom - top }, secret);
    }
    const [a, b] = await Promise.all([print, other].map((page) => encodeLayers(page, { size, blackouts, whole })));
    expect(Buffer.compare(a, b)).toBe(0);
    expect(unpackLayers(a).blackouts).toHaveLength(blackouts.length);
  });
  await fc.assert(hides, { numRuns: 8 });
});
