import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { pdfText } from '../test/poppler';
import { button } from './support/actions';
import { outlines, radio } from './support/editor';
import { DESKTOP, expect, test } from './support/test';

const MOST_TABS = 40;

test.use(DESKTOP);

async function tabTo(target: Locator, key = 'Enter') {
  await expect(target).toBeEnabled();
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let i = 0; i < MOST_TABS && !(await isFocused()); i++) await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused({ timeout: 1000 });
  await target.page().keyboard.press(key);
}

const press = (page: Page | Locator, name: string | RegExp) => tabTo(button(page, name).last());

test('by keyboard alone, the sample is scanned, renamed, redacted and exported', async ({ page }) => {
  await page.goto('/');
  await press(page, /sample/);
  await press(page, 'Save');
  await expect(page.getByText('Text recognised')).toBeVisible();
  const [word] = (await page.getByRole('group', { name: 'Page 1' }).innerText()).match(/\d{6,}|\p{L}{9,}/u)!;

  await press(page, 'More');
  await press(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  // The field selects its text a moment after it is focused.
  await expect.poll(() => page.evaluate(() => String(getSelection()))).toMatch(/^Scan /);
  await page.keyboard.type('Mine');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Mine' })).toBeVisible();

  await press(page, 'Edit');
  await tabTo(radio(page, 'Redact'), 'Space');
  await press(page, 'Find and redact');
  await tabTo(page.getByRole('textbox'), 'Home');
  await page.keyboard.type(word);
  await press(page, /^Redact \d+ place/);
  await expect(outlines(page, 'blackout')).not.toHaveCount(0);
  await press(page, 'Back');

  await press(page, 'Share');
  await press(page, 'Export');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, /^Download/)]);
  expect(pdfText(readFileSync(await file.path()))).not.toContain(word);
});
