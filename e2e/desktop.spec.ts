import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { buildServiceWorker } from '../scripts/buildServiceWorker';
import { serve } from '../scripts/serve';
import { pdfOf, photoOf } from '../test/fixtures';
import { pdfText } from '../test/poppler';
import { button } from './support/actions';
import { deleteDocument, dropFiles, redactWord, renameDocument } from './support/library';
import { exchangeFiles, pickFoldersAs } from './support/folders';
import { becomePro } from './support/pro';
import { saveScan, scanPhotos } from './support/scan';
import { DESKTOP, expect, test } from './support/test';

test.use(DESKTOP);

const SECRET = '4471920365';

test('dropped PDFs and photos are imported, and anything else is named', async ({ page }) => {
  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  await expect(page.getByRole('heading', { name: 'statement' })).toBeVisible();
  await expect(page.getByText(`Account number ${SECRET}`)).toBeVisible();
  await dropFiles(page, [await photoOf(), 'package.json']);
  await expect(page.getByRole('alert')).toContainText('package.json was not added');
  await saveScan(page);
  await expect(page.getByText('Text recognised').last()).toBeVisible();
});

test('a document is dragged out as its PDF, with the redactions made since it was last prepared', async ({ page }) => {
  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  const handle = page.getByTestId('drag-out');
  await page.evaluate(() =>
    document.addEventListener(
      'dragstart',
      ({ dataTransfer }) => ((window as any).dragged = dataTransfer!.getData('DownloadURL')),
    ),
  );
  async function dragged() {
    await handle.hover();
    await expect(handle).toHaveAttribute('draggable', 'true');
    await handle.dragTo(page.getByTestId('pages'));
    const [, name, address] = /^application\/pdf:(.+?):(blob:.+)$/.exec(
      await page.evaluate(() => (window as any).dragged),
    )!;
    const bytes = await page.evaluate(async (from) => [...(await (await fetch(from)).bytes())], address);
    return { name, text: pdfText(Uint8Array.from(bytes)) };
  }
  expect(await dragged()).toEqual({ name: 'statement.pdf', text: expect.stringContaining(SECRET) });
  await redactWord(page, 'Account number');
  const { text } = await dragged();
  expect([text.includes('Account number'), text.includes(SECRET)]).toEqual([true, false]);
  await button(page, 'Back').click();
  await expect(page.getByText('1 document')).toBeVisible();
});

test('the folder for system search follows redactions, renames, protection and deletion', async ({ page, context }) => {
  const FOLDER = ['Documents', 'Offline Scanner PDFs'];
  const copies = async () => {
    const found = Object.entries(await exchangeFiles(page, FOLDER)).filter(([name]) => name !== 'statement.pdf');
    return Object.fromEntries(found.map(([name, base64]) => [name, pdfText(Buffer.from(base64, 'base64'))]));
  };
  await pickFoldersAs(context, FOLDER[0]);
  await becomePro(page);
  await exchangeFiles(page, FOLDER, { 'statement.pdf': btoa('not ours') });
  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Keep searchable PDFs in a folder' }).click();
  await expect(page.getByText('The copies are current')).toBeVisible();

  await dropFiles(page, [await pdfOf()]);
  await expect.poll(copies).toEqual({ 'statement (2).pdf': expect.stringContaining(SECRET) });
  await redactWord(page, 'Account number');
  await renameDocument(page, 'Water');
  await expect.poll(copies).toEqual({ 'Water.pdf': expect.not.stringContaining(SECRET) });
  await deleteDocument(page);
  await expect.poll(copies).toEqual({});

  await dropFiles(page, [await pdfOf()]);
  await expect.poll(copies).not.toEqual({});
  await button(page, 'More').click();
  await button(page, 'Password').click();
  await page.getByRole('switch').last().click();
  await expect.poll(() => exchangeFiles(page, FOLDER)).toEqual({ 'statement.pdf': btoa('not ours') });
});

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  const isControlled = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

  test('an update waits for the app to close and keeps the library, and the app then scans with no server', async ({
    page,
    context,
  }) => {
    const folder = mkdtempSync(join(tmpdir(), 'installed-'));
    cpSync('dist', folder, { recursive: true });
    const server = await serve(folder, 0);
    await page.goto(server.url);
    await isControlled(page);
    const session = await context.newCDPSession(page);
    expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
    await dropFiles(page, [await pdfOf()]);
    await expect(page.getByRole('heading', { name: 'statement' })).toBeVisible();

    const index = join(folder, 'index.html');
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body data-version="next">'));
    rmSync(join(folder, 'service-worker.js'));
    await buildServiceWorker(folder);
    await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
    await expect(page.getByText('An update is ready')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'statement' })).toBeVisible();
    server.close();
    rmSync(folder, { recursive: true });

    await expect(async () => {
      await page.goto('about:blank');
      await page.waitForTimeout(1000);
      await page.goto(server.url);
      await expect(page.locator('body')).toHaveAttribute('data-version', 'next', { timeout: 1000 });
    }).toPass();
    await expect(button(page, /^statement/)).toBeVisible();
    await scanPhotos(page, [await photoOf()]);
    await expect(page.getByText(`Account number ${SECRET}`)).toBeVisible();
  });
});
