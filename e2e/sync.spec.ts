import type { Page } from '@playwright/test';
import { bundle } from '../scripts/bundle';
import { photoOf } from '../test/fixtures';
import { exerciseFolder, FOLDER_CONTRACT } from '../test/folderContract';
import { button, chooseFiles, download, openFromMenu } from './support/actions';
import { closeEditor, dragOnPage, openEditor, redactBox, typeNote } from './support/editor';
import { exchangeFiles, pickFoldersAs } from './support/folders';
import { renameDocument } from './support/library';
import { becomePro } from './support/pro';
import { scanPhotos } from './support/scan';
import { DESKTOP, expect, test, watch } from './support/test';

const FOLDER = ['Drive', 'Offline Scanner Sync'];

const profiles = test.extend<{ other: Page }>({
  async other({ browser, baseURL, faults }, use) {
    const context = await browser.newContext({ ...DESKTOP, baseURL, locale: 'en-GB' });
    watch(context, faults);
    await use(await context.newPage());
    await context.close();
  },
});
profiles.use(DESKTOP);

/** Stands for the cloud drive: each call carries what changed in one profile's folder to the other's. */
function driveBetween(...pages: Page[]) {
  const known = pages.map((): Record<string, string> => ({}));
  return async () => {
    for (const [i, page] of pages.entries()) {
      const now = await exchangeFiles(page, FOLDER);
      const changed = Object.keys({ ...known[i], ...now }).filter((name) => known[i][name] !== now[name]);
      await exchangeFiles(pages[1 - i], FOLDER, Object.fromEntries(changed.map((name) => [name, now[name] ?? null])));
      known[i] = now;
      for (const name of changed) known[1 - i][name] = now[name];
    }
  };
}

async function turnOnSync(page: Page) {
  await page.getByRole('switch', { name: 'Sync through a folder' }).click();
  await expect(page.getByText('unredacted originals')).toBeVisible();
  await button(page, 'Turn on sync').click();
  await expect(page.getByText('Up to date')).toBeVisible();
}

async function scanAndRedact(page: Page) {
  const id = await scanPhotos(page, [await photoOf()]);
  await expect(page.getByText('Text recognised')).toBeVisible();
  await openEditor(page);
  await redactBox(page, [0.33, 0.17], [0.6, 0.21]);
  await closeEditor(page);
  await expect(page.getByText('4471920365')).toBeHidden();
  return id;
}

profiles('two profiles share one purchase and converge through one folder', async ({ page, other }) => {
  for (const each of [page, other]) await pickFoldersAs(each.context(), FOLDER[0]);
  const carry = driveBetween(page, other);
  const until = (check: () => Promise<unknown>) =>
    expect(() => carry().then(check)).toPass({ timeout: 90_000, intervals: [500] });

  await becomePro(page);
  const id = await scanAndRedact(page);
  await page.goto('/settings');
  await turnOnSync(page);

  await other.goto('/settings');
  await carry();
  await button(other, 'Restore Pro from a sync folder').click();
  await expect(other.getByText('Pro for life')).toBeVisible();
  await turnOnSync(other);
  await other.goto(`/document/${id}`);
  await expect(other.getByText('Account number')).toBeVisible();
  await expect(other.getByText('4471920365')).toBeHidden();

  await openEditor(other);
  await typeNote(other, [0.2, 0.4], 'Paid');
  await closeEditor(other);
  await page.goto(`/document/${id}`);
  await renameDocument(page, 'Water bill');
  for (const each of [page, other]) {
    await until(() => expect(each.getByRole('heading', { name: 'Water bill' })).toBeVisible({ timeout: 500 }));
    await until(() => expect(each.getByTestId('markup-lettering')).toContainText('Paid', { timeout: 500 }));
  }
});

profiles('a restored backup renders identically, and its markup is still editable', async ({ page, other }) => {
  await page.goto('/');
  const id = await scanAndRedact(page);
  await openEditor(page, 'Pen');
  await dragOnPage(page, [0.2, 0.35], [0.4, 0.42], [0.6, 0.33]);
  await closeEditor(page);
  await page.goto('/');
  await openFromMenu(page, 'Settings');
  await button(page, /^Back up, No backup yet/).click();
  await expect(page.getByText('unredacted originals')).toBeVisible();
  const { name, bytes } = await download(page, button(page, 'Save backup'));
  await expect(page.getByText(/Last backup: /)).toBeVisible();

  await other.goto('/settings');
  const restore = (buffer: Buffer) =>
    chooseFiles(other, button(other, /^Restore from a backup/), { name, mimeType: 'application/zip', buffer });
  await restore(bytes.subarray(0, bytes.length / 2));
  await expect(other.getByRole('alert')).toContainText('damaged or incomplete');
  await restore(bytes);
  await expect(other.getByText('1 document restored')).toBeVisible();

  for (const each of [page, other]) {
    await each.goto(`/document/${id}`);
    await expect(each.getByTestId('page-picture').locator('img')).toHaveJSProperty('complete', true);
  }
  const picture = (each: Page) => each.getByTestId('pages').screenshot();
  await expect.poll(async () => (await picture(page)).equals(await picture(other))).toBe(true);

  await openEditor(other);
  await button(other, 'More').last().click();
  await button(other, /^Remove all markup/).click();
  await closeEditor(other);
  await expect(other.getByText('4471920365')).toBeVisible();
});

test('a picked folder keeps the contract', async ({ page }) => {
  const { outputFiles } = await bundle('lib/platform/folder/browserFolder.ts', 'folder.js', {
    write: false,
    globalName: 'adapter',
  });
  await page.goto('/');
  const directory = `await (await navigator.storage.getDirectory()).getDirectoryHandle('Drive', { create: true })`;
  const script = `(async () => { ${outputFiles![0].text}; return (${exerciseFolder})(adapter.browserFolder(${directory})) })()`;
  expect(await page.evaluate(script)).toEqual(FOLDER_CONTRACT);
});
