import type { Page } from '@playwright/test';
import { button, download } from './actions';

/** From the viewer, makes an export and leaves its outcome open. */
export async function startExport(page: Page, format = 'PDF') {
  await button(page, 'Share').last().click();
  await page.getByRole('radio', { name: format }).click();
  await button(page, 'Export').click();
}

export const takeExport = (page: Page) => download(page, button(page, /^Download/));

export const exportPdf = (page: Page) => startExport(page).then(() => takeExport(page));
