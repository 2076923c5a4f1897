import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { photoOf, SECOND_PAGE } from '../test/fixtures';
import { pdfPageCount, pdfPicture, pdfText } from '../test/poppler';
import { button, chooseFiles } from './support/actions';
import { test } from './support/camera';
import { closeEditor, openEditor, radio, dragOnPage, outlines } from './support/editor';
import { exportPdf } from './support/export';
import { spotOn } from './support/library';
import { paywall } from './support/pro';
import { saveScan } from './support/scan';
import { DESKTOP, expect, PHONE } from './support/test';

const openCamera = (page: Page) => button(page, 'Scan').first().click();
const tray = (page: Page, count: number) => button(page, count === 1 ? 'Review 1 page' : `Review ${count} pages`);
const alreadyTaken = (page: Page) => page.getByText('Got it. Next page, or Done');
const pageText = (page: Page, number: number) => page.getByRole('group', { name: `Page ${number}` });

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('acceptance 1: two pages laid in the same spot become one document with selectable text', async ({
    page,
    camera,
  }) => {
    camera.play([await photoOf(), await photoOf(SECOND_PAGE)], 5);
    await page.goto('/');
    await expect(page.getByText('No documents yet')).toBeVisible();
    await openCamera(page);
    await expect(tray(page, 2)).toBeVisible({ timeout: 120_000 });
    await button(page, 'Done').click();
    await saveScan(page);

    await expect(page.getByText('Text recognised')).toBeVisible();
    const copied = async () => {
      const { x, y } = await spotOn(page, 'Account number', 0.9);
      await page.mouse.dblclick(x, y);
      await page.keyboard.press('Control+c');
      return page.evaluate(() => navigator.clipboard.readText());
    };
    // A slow machine may miss the film's first page until it comes round again.
    const letter = (await pageText(page, 1).textContent())!.includes('Harbour') ? 1 : 2;
    await button(page, `Page ${3 - letter} of 2`).click();
    await expect(pageText(page, 3 - letter)).toContainText('orchard pipeline');
    await button(page, `Page ${letter} of 2`).click();
    await expect.poll(copied).toBe('4471920365');
    await button(page, 'Back').click();
    await expect(button(page, /^Scan \d.*2 pages/)).toHaveCount(1);
  });

  test('a page is not taken twice, even on the next visit, and the camera is off in between', async ({
    page,
    camera,
  }) => {
    await page.addInitScript(() => {
      const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      const streams: MediaStream[] = ((window as any).streams = []);
      navigator.mediaDevices.getUserMedia = async (wanted) => streams[streams.push(await open(wanted)) - 1];
    });
    const camerasOn = () => page.evaluate(() => (window as any).streams.filter((stream: any) => stream.active).length);
    camera.play([await photoOf()]);
    await page.goto('/');
    await openCamera(page);
    await tray(page, 1).click();
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
    await expect.poll(camerasOn).toBe(0);

    await button(page, 'Add page').click();
    await expect(alreadyTaken(page)).toBeVisible();
    await expect(tray(page, 1)).toBeVisible();
    await button(page, 'Take photo').click();
    await tray(page, 2).click();
    await expect(page.getByText('Page 2 of 2')).toBeVisible();
  });
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a scan is resumed after a reload, and discarding it asks first', async ({ page, camera }) => {
    camera.play([await photoOf()]);
    await page.goto('/');
    await openCamera(page);
    await expect(tray(page, 1).locator('img')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('You have an unsaved scan of 1 page.')).toBeVisible();
    await button(page, 'Resume').tap();
    await button(page, 'Discard scan').tap();
    await button(page, 'Keep').tap();
    await page.reload();
    await expect(page.getByTestId('review-page').locator('img')).toBeVisible();
    await button(page, 'Discard scan').tap();
    await button(page.getByRole('dialog'), 'Discard').tap();
    await expect(page.getByText('No documents yet')).toBeVisible();
    await expect(button(page, 'Resume')).toBeHidden();
  });

  test('Book opens the Paywall, and a full disk stops the shot', async ({ page, camera }) => {
    await page.addInitScript(() => (navigator.storage.estimate = async () => ({ quota: 1e9, usage: 1e9 - 1e6 })));
    camera.play([await photoOf()]);
    await page.goto('/');
    await openCamera(page);
    await expect(page.getByText('Not enough space')).toBeVisible();
    await expect(button(page, 'Done')).toBeDisabled();
    await radio(page, 'Book').tap();
    await expect(paywall(page)).toBeVisible();
  });

  test.describe('with the camera denied', () => {
    test.use({ permissions: [] });

    test('acceptance 9: the reason and Open Settings are shown, and Import from Photos works', async ({
      page,
      camera,
    }) => {
      const jpeg = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/jpeg', buffer });
      const [letter, terms] = [readFileSync(await photoOf()), readFileSync(await photoOf(SECOND_PAGE))];
      camera.play([await photoOf()]);
      await page.goto('/');
      await openCamera(page);
      await expect(page.getByText('The camera is used only to photograph your pages')).toBeVisible();
      await button(page, 'Open Settings').tap();
      await expect(page.getByText('switch Camera on')).toBeVisible();
      await button(page, 'Close').tap();

      const picked = [jpeg('z.JPG', terms), jpeg('half.jpg', letter.subarray(0, 9000)), jpeg('a.jpg', letter)];
      await chooseFiles(page, button(page, 'Import from Photos'), picked);
      await expect(page.getByText(/half\.jpg was not added\. This photo is cut off/)).toBeVisible();
      await expect(page.getByText('Page 1 of 2')).toBeVisible();
      await saveScan(page);
      await expect(pageText(page, 1)).toContainText('Terms of supply');
      await expect(pageText(page, 2)).toContainText('Harbour Water Company');
    });
  });

  test.describe('once installed', () => {
    test.use({ serviceWorkers: 'allow' });

    test('acceptance 12: with no network, a scan is recognised, marked up and exported', async ({
      page,
      context,
      camera,
    }) => {
      camera.play([await photoOf()]);
      await page.goto('/');
      await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
      await context.setOffline(true);
      await page.reload();

      await openCamera(page);
      await tray(page, 1).tap();
      await saveScan(page);
      await expect(page.getByText('Text recognised')).toBeVisible();
      await openEditor(page, 'Pen');
      await dragOnPage(page, [0.2, 0.7], [0.8, 0.7]);
      await expect(outlines(page, 'ink')).toHaveCount(1);
      await closeEditor(page);
      const { bytes } = await exportPdf(page);
      expect(pdfPageCount(bytes)).toBe(1);
      expect(pdfText(bytes)).toContain('Account number 4471920365');
      const { width, height, at } = pdfPicture(bytes);
      expect(Math.min(...[-2, -1, 0, 1, 2].map((off) => at(width / 2, height * 0.7 + off)[0]))).toBeLessThan(128);
    });
  });
});
