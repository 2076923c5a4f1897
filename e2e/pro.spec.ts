import type { Page } from '@playwright/test';
import { photoOf } from '../test/fixtures';
import { button, download, openFromMenu } from './support/actions';
import { becomePro, buyPro, paywall } from './support/pro';
import { scanPhotos } from './support/scan';
import { expect, PHONE, test } from './support/test';

test.use(PHONE);

const DAY = 86_400_000;
const storeAnswers = (page: Page, answer: string) =>
  page.evaluate((localStoreAnswer) => void Object.assign(globalThis, { localStoreAnswer }), answer);

test('acceptance 2: a six-page scan is recognised once Pro is bought', async ({ page }) => {
  test.slow();
  await page.goto('/');
  await scanPhotos(page, Array(6).fill(await photoOf()));
  await expect(page.getByText('Text recognition needs Pro for documents over 5 pages')).toBeVisible();
  await expect(page.getByText('Harbour Water Company')).toHaveCount(0);
  await button(page, 'Get Pro').click();
  await buyPro(page);
  await expect(page.getByText('Text recognised')).toBeVisible({ timeout: 180_000 });
  await expect(page.getByRole('group', { name: 'Page 1' })).toContainText('Harbour Water Company');
});

test('a refusal changes nothing, and an unanswered purchase goes through at the next launch', async ({ page }) => {
  await page.clock.install();
  await page.goto('/paywall');
  for (const shown of ['$4.99', '$79.99', 'Free for 7 days, then $29.99 a year', 'This version charges nothing']) {
    await expect(page.getByText(shown)).toBeInViewport();
  }
  await storeAnswers(page, 'fail');
  await button(page, 'Buy').click();
  await expect(page.getByRole('alert')).toHaveText('The store refused the purchase. Nothing has changed.');
  await button(page, 'Dismiss').click();

  await storeAnswers(page, 'hang');
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await button(page, 'Buy').click();
  await page.clock.fastForward(10_000);
  await expect(page.getByText('Your purchase is queued')).toBeVisible();
  await page.goto('/settings');
  await expect(page.getByText('Pro for life')).toBeVisible();
});

test('a trial offers a calendar reminder, warns three days ahead, and ends while the app is open', async ({ page }) => {
  await page.clock.install({ time: '2030-01-15T12:00:00Z' });
  await page.goto('/paywall');
  await buyPro(page, 'Yearly');
  const { name, bytes } = await download(page, button(page, 'Add a calendar reminder'));
  expect([name, /DTSTART:(\d+)/.exec(bytes.toString())?.[1]]).toEqual(['pro-trial.ics', '20300122']);

  await page.goto('/');
  const reminder = page.getByText('Your Pro trial ends on');
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(reminder).toHaveCount(0);
  await page.clock.fastForward(4.1 * DAY);
  await expect(reminder).toBeVisible();
  await page.clock.fastForward(3 * DAY);
  await expect(reminder).toHaveCount(0);
  await openFromMenu(page, 'Settings');
  await expect(page.getByText('0 of 3 used')).toBeVisible();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(paywall(page)).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('the app starts in German, and keeps another language and theme once chosen', async ({ page }) => {
    await page.goto('/paywall');
    await expect(page.getByRole('radio', { name: 'Monatlich' })).toContainText('4,99');
    await page.goto('/settings');
    await button(page, /^Design/).click();
    await page.getByRole('radio', { name: 'Dunkel' }).click();
    await button(page, /^Sprache,/).click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(button(page, 'Theme, Dark')).toBeVisible();
    await becomePro(page);
    await expect(button(page, 'Theme, Dark')).toBeVisible();
  });
});
