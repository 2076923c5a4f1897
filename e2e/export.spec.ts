import { readFileSync } from 'node:fs';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { pdfOf, photoOf } from '../test/fixtures';
import { pdfClaiming } from '../test/fixtures/oversized';
import { scannedPdf } from '../test/fixtures/scannedPdf';
import { pdfPicture, pdfText, pdfWords, qpdf } from '../test/poppler';
import { button, chooseFiles } from './support/actions';
import { closeEditor, dragOnPage, openEditor, radio } from './support/editor';
import { exportPdf, startExport, takeExport } from './support/export';
import { dropFiles, redactWord, renameDocument } from './support/library';
import { becomePro } from './support/pro';
import { scanPhotos } from './support/scan';
import { DESKTOP, expect, test } from './support/test';

test.use(DESKTOP);

const SECRET = '4471920365';

async function importPdf(page: Page, buffer: Buffer) {
  await button(page, 'Import').first().click();
  await chooseFiles(page, button(page, 'Import PDF'), { name: 'picked.pdf', mimeType: 'application/pdf', buffer });
}

test('acceptance 4: a redacted number is not in the export’s text, and its place is black', async ({ page }) => {
  await page.goto('/');
  await scanPhotos(page, [await photoOf()]);
  await expect(page.getByText('Text recognised')).toBeVisible();
  const { x: left, y: top, ...size } = pdfWords((await exportPdf(page)).bytes).find(({ text }) => text === SECRET)!;
  const [right, bottom] = [left + size.width, top + size.height];
  await renameDocument(page, `Account ${SECRET}`);
  await redactWord(page, 'Account number');
  await startExport(page);
  await expect(page.getByText(/^Checked:/)).toBeVisible();
  const { name, bytes } = await takeExport(page);
  expect(name + pdfText(bytes)).not.toContain(SECRET);
  expect(pdfText(bytes)).toContain('Account number The meter');
  const { at } = pdfPicture(bytes);
  for (let x = left + 1; x < right - 1; x += 3) expect(at(x, (top + bottom) / 2)).toEqual([0, 0, 0]);

  await startExport(page, 'JPEG');
  const jpeg = (await takeExport(page)).bytes;
  expect(jpeg.includes('Exif')).toBe(false);
  const lightest = await page.evaluate(
    async ([base64, x, y, width]) => {
      const picture = await createImageBitmap(new Blob([(Uint8Array as any).fromBase64(base64)]));
      const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d')!;
      canvas.drawImage(picture, 0, 0);
      const scale = picture.width / 595.28;
      return Math.max(...canvas.getImageData(x * scale, y * scale, width * scale, 1).data.filter((_, i) => i % 4 < 3));
    },
    [jpeg.toString('base64'), left + 2, (top + bottom) / 2, right - left - 4] as const,
  );
  expect(lightest).toBeLessThan(8);
});

test('an untouched PDF exports byte for byte, and text redacted once is offered everywhere', async ({ page }) => {
  const path = await pdfOf([[`Account ${SECRET}`], [`Quote ${SECRET} when you call`]]);
  await page.goto('/');
  await dropFiles(page, [path]);
  expect((await exportPdf(page)).bytes.equals(readFileSync(path))).toBe(true);
  await redactWord(page, 'Account');
  await startExport(page);
  await button(page, 'Redact it there too').click();
  await expect(button(page, 'Redact it there too')).toBeHidden();
  expect(pdfText((await takeExport(page)).bytes)).toBe('Account Quote when you call');
});

test('ink lands where it was drawn on a turned page with an offset crop box', async ({ page }) => {
  const pdf = await PDFDocument.load(readFileSync(await pdfOf()));
  pdf.getPage(0).setCropBox(30, 400, 500, 400);
  pdf.getPage(0).setRotation(degrees(270));
  await page.goto('/');
  await importPdf(page, Buffer.from(await pdf.save()));
  await openEditor(page);
  await radio(page, 'Red').click();
  await dragOnPage(page, [0.7, 0.2], [0.9, 0.2]);
  await closeEditor(page);
  const { bytes } = await exportPdf(page);
  const { width, height, at } = pdfPicture(bytes, 1, 288);
  const [red, green] = at(0.8 * width, 0.2 * height);
  expect([red > 180, green < 90, at(0.8 * width, 0.22 * height)]).toEqual([true, true, [255, 255, 255]]);
  expect(pdfText(bytes)).toContain(SECRET);
});

for (const [kind, layer] of [
  ['no text', undefined],
  ['text on its ink', { x: 0, y: 0 }],
  ['text beside its ink', { x: 24, y: 4 }],
] as const) {
  test(`a word of a scanned PDF with ${kind} is redacted where it is seen`, async ({ page }) => {
    const original = await scannedPdf(layer);
    await page.goto('/');
    await importPdf(page, original);
    await expect(page.getByText('Text recognised')).toBeVisible();
    const untouched = (await exportPdf(page)).bytes;
    expect([untouched.equals(original), pdfText(untouched).split(SECRET).length]).toEqual([!!layer, 2]);
    await redactWord(page, 'Account number');
    const { bytes } = await exportPdf(page);
    expect(pdfText(bytes)).toContain('Account number The meter');
    const seen = pdfWords(await scannedPdf({ x: 0, y: 0 })).find(({ text }) => text === SECRET)!;
    const { at } = pdfPicture(bytes);
    for (let x = seen.x + 1; x < seen.x + seen.width - 1; x++)
      for (const y of [seen.y + 1, seen.y + 9]) expect(at(x, y)).toEqual([0, 0, 0]);
  });
}

test('a protected document leaves only as an AES-256 PDF', async ({ page }) => {
  const password = 'Grüße-2024';
  await becomePro(page);
  await dropFiles(page, [await pdfOf()]);
  await button(page, 'Share').click();
  await page.getByRole('switch', { name: 'Protect with a password' }).click();
  await expect(page.getByRole('radio', { name: 'JPEG' })).toBeDisabled();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Repeat password').fill('other');
  await button(page, 'Export').click();
  await expect(page.getByText('The passwords do not match.')).toBeVisible();
  await page.getByLabel('Repeat password').fill(password);
  await button(page, 'Export').click();
  const { bytes } = await takeExport(page);
  expect(() => pdfText(bytes)).toThrow();
  expect(qpdf(bytes, [`--password=${password}`, '--show-encryption'])).toMatch(/R = 6[^]*AESv3/);
  expect(pdfText(Buffer.from(qpdf(bytes, [`--password=${password}`, '--decrypt'], ['-']), 'latin1'))).toContain(SECRET);
});

test('a PDF that is corrupt or needs a password is refused with its cause, and an owner-locked one opens', async ({
  page,
}) => {
  const whole = readFileSync(await pdfOf());
  const locked = (user: string) => Buffer.from(qpdf(whole, ['--encrypt', user, 'owner', '256', '--'], ['-']), 'latin1');
  await page.goto('/');
  for (const [buffer, cause] of [
    [whole.subarray(0, 900), /damaged|cut off/],
    [locked('user'), /password/],
    [Buffer.from('plain text'), /not a PDF/],
    [await pdfClaiming(13_000), /more than 150 megapixels/],
  ] as const) {
    await importPdf(page, buffer);
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(page.getByText('No documents yet')).toBeVisible();
  }
  await importPdf(page, locked(''));
  await expect(page.getByText(`Account number ${SECRET}`)).toBeVisible();
});
