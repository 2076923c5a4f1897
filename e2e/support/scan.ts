import type { Locator, Page } from '@playwright/test';
import { button, chooseFiles } from './actions';
import { expect } from './test';

/** From the library, imports photos as one scan. Ends in Page Review. */
export async function importPhotos(page: Page, files: Parameters<Locator['setInputFiles']>[0]) {
  await button(page, 'Import').first().click();
  await chooseFiles(page, button(page, 'Import from Photos'), files);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
}

/** From Page Review, saves the scan. Ends in the viewer, and returns the document's id. */
export async function saveScan(page: Page) {
  await button(page, 'Save').click();
  await page.waitForURL(/\/document\//);
  return new URL(page.url()).pathname.split('/')[2];
}

/** From the library, scans photos into one document. Ends in the viewer, and returns the document's id. */
export async function scanPhotos(page: Page, paths: string[]) {
  await importPhotos(page, paths);
  return saveScan(page);
}
