import type { Page } from '@playwright/test';
import { photoOf, SECOND_PAGE } from '../test/fixtures';
import { along, button, dragWithFingers, openFromMenu } from './support/actions';
import { becomePro, buyPro, paywall } from './support/pro';
import { scanPhotos } from './support/scan';
import { expect, PHONE, test } from './support/test';

test.use(PHONE);

const row = (page: Page) => page.getByRole('button', { name: ', 2 pages,' });
const sheetOf = (page: Page, number: number) => page.getByRole('group', { name: `Page ${number}` });

async function redactAccountNumber(page: Page) {
  const { x, y, width, height } = (await page.getByText('Account number').boundingBox())!;
  await page.mouse.dblclick(x + width * 0.85, y + height / 2);
  await button(page, 'Redact').click();
  await expect(sheetOf(page, 1)).not.toContainText('4471920365');
}

async function openPageTools(page: Page) {
  await button(page, 'More').click();
  await button(page, 'Page tools').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await scanPhotos(page, [await photoOf(), await photoOf(SECOND_PAGE)]);
  await expect(page.getByText('Text recognised')).toBeVisible();
  await expect(sheetOf(page, 1)).toContainText('4471920365');
});

test('acceptance 3: a word inside a scan is found with Pro, and opens on its page', async ({ page }) => {
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('ÓRCHA');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(page.getByText('Only titles are searched')).toBeVisible();
  await button(page, 'Get Pro').click();
  await buyPro(page);
  await expect(row(page)).toContainText('The orchard pipeline');
  await row(page).click();
  await expect(sheetOf(page, 2).getByText('orchard')).toBeInViewport();
});

test('acceptance 8: a document swiped away is restored with its pages and markup', async ({ page }) => {
  await redactAccountNumber(page);
  await button(page, 'Back').click();
  await row(page).hover();
  const { y } = (await row(page).boundingBox())!;
  await dragWithFingers(page, [along({ x: 340, y: y + 30 }, { x: 80, y: y + 30 })]);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await openFromMenu(page, 'Recently Deleted');
  await expect(page.getByText('30 days left')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('Nothing here')).toBeVisible();
  await openFromMenu(page, 'Library');
  await expect(row(page)).toContainText('2 pages');
  await row(page).click();
  await expect(sheetOf(page, 1)).toContainText('Your yearly statement');
  await expect(sheetOf(page, 1)).not.toContainText('4471920365');
});

/** The names of the stored files, and whether the database's bytes hold the text anywhere. */
const storage = (page: Page, text: string) =>
  page.evaluate(async (text) => {
    const found = { files: [] as string[], holdsText: false };
    async function visit(folder: FileSystemDirectoryHandle) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await visit(entry);
        else if (folder.name === 'files') found.files.push(entry.name);
        else if ((await (await entry.getFile()).text()).includes(text)) found.holdsText = true;
      }
    }
    await visit(await navigator.storage.getDirectory());
    return found;
  }, text);

for (const way of ['Empty All', 'the 30-day purge']) {
  test(`${way} leaves no file and no word on the disk`, async ({ page }) => {
    await becomePro(page);
    await page.goto('/');
    await page.getByRole('searchbox').fill('orchard');
    await expect(row(page)).toContainText('pipeline');
    await row(page).click();
    expect((await storage(page, 'rchard')).holdsText).toBe(true);
    await button(page, 'More').click();
    await button(page, 'Delete').click();
    await openFromMenu(page, 'Recently Deleted');
    await expect(page.getByText('30 days left')).toBeVisible();
    if (way === 'Empty All') {
      await button(page, 'Empty All').click();
      await button(page.getByRole('dialog'), 'Empty All').click();
    } else {
      await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
      await page.reload();
    }
    await expect(page.getByText('Nothing here')).toBeVisible();
    await expect.poll(() => storage(page, 'rchard')).toEqual({ files: [], holdsText: false });
  });
}

test('page tools need Pro, and carry text and markup with their pages', async ({ page }) => {
  await redactAccountNumber(page);
  await openPageTools(page);
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await button(page, 'Split').click();
  await expect(paywall(page)).toBeVisible();
  await buyPro(page);
  await button(page, 'Split').click();
  await button(page.getByRole('dialog'), 'Split').click();
  await button(page, 'Merge with…').click();
  await page.getByRole('checkbox', { name: '(part 2)' }).click();
  await button(page, 'Merge').click();
  await expect(button(page, 'Merge with…')).toBeVisible();
  await button(page, 'Open').click();

  await openPageTools(page);
  await button(page, 'Move page 2 up').click();
  await button(page, 'Back').click();
  await expect(sheetOf(page, 1)).toContainText('Terms of supply');
  await expect(sheetOf(page, 2)).toContainText('Your yearly statement');
  await expect(sheetOf(page, 2)).not.toContainText('4471920365');
});
