import type { Locator, Page } from '@playwright/test';
import { photoOf, SECOND_PAGE } from '../test/fixtures';
import { along, button, dragWithFingers, dragWithMouse } from './support/actions';
import { redactWord, spotOn } from './support/library';
import { scanPhotos } from './support/scan';
import { DESKTOP, expect, PHONE, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());
const firstPage = (page: Page) => page.getByRole('group', { name: 'Page 1' });
const widthOf = async (locator: Locator) => (await locator.boundingBox())!.width;

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  // The clipboard outlives a test, and two of them expect the same text.
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await scanPhotos(page, [await photoOf(), await photoOf(SECOND_PAGE)]);
  await expect(page.getByText('Text recognised')).toBeVisible();
});

test.describe('with a mouse', () => {
  test.use(DESKTOP);

  test('dragging selects across lines and Ctrl+C copies', async ({ page }) => {
    await dragWithMouse(
      page,
      along(await spotOn(page, 'Your yearly statement', 0.35), await spotOn(page, 'Account number', 0.95)),
    );
    await page.keyboard.press('Control+c');
    await expect.poll(() => clipboard(page)).toBe('yearly statement\nAccount number 4471920365');
    await page.keyboard.press('Escape');
    await expect(button(page, 'Edit')).toBeVisible();
  });

  test('redacted words can no longer be read or copied', async ({ page }) => {
    await redactWord(page, 'Account number');
    await expect(firstPage(page)).not.toContainText('4471920365');
    await page.keyboard.press('Control+a');
    await button(page, 'Copy').click();
    await expect.poll(() => clipboard(page)).toContain('Account number\nThe meter');
  });

  test('the wheel, the strip and the keys move through the pages', async ({ page }) => {
    const secondHeading = page.getByText('Terms of supply');
    const fitted = await widthOf(firstPage(page));
    await page.keyboard.press('Control+=');
    await expect.poll(() => widthOf(firstPage(page))).toBeCloseTo(fitted * 1.25, 0);
    await page.keyboard.press('Control+0');
    await button(page, 'Page 2 of 2').click();
    await expect(secondHeading).toBeInViewport();
    await page.mouse.move(640, 300);
    await page.mouse.wheel(0, -3000);
    await expect(page.getByText('Harbour Water Company')).toBeInViewport();
  });
});

test.describe('with fingers', () => {
  test.use(PHONE);

  test('a long press selects a word and its handle takes in more', async ({ page }) => {
    await dragWithFingers(page, [[await spotOn(page, 'Your yearly statement', 0.35)]], { holdMs: 1500 });
    const { x, y } = (await page.getByTestId('selection-handle').last().boundingBox())!;
    const to = await spotOn(page, 'Account number', 0.95);
    await dragWithFingers(page, [along({ x: x + 9, y: y + 9 }, { x: to.x + 12, y: to.y + 14 })]);
    // A tap in the instant after a fast swipe gives no click in Chromium.
    await page.waitForTimeout(1000);
    await button(page, 'Copy').tap();
    await expect.poll(() => clipboard(page)).toBe('yearly statement\nAccount number 4471920365');
  });

  test('one finger scrolls and two zoom', async ({ page }) => {
    const before = (await firstPage(page).boundingBox())!;
    await dragWithFingers(page, [
      along({ x: 150, y: 200 }, { x: 60, y: 200 }),
      along({ x: 210, y: 200 }, { x: 300, y: 200 }),
    ]);
    await expect.poll(() => widthOf(firstPage(page))).toBeGreaterThan(before.width * 1.8);
    const zoomed = (await firstPage(page).boundingBox())!;
    await dragWithFingers(page, [along({ x: 200, y: 600 }, { x: 200, y: 300 })]);
    await expect.poll(async () => (await firstPage(page).boundingBox())!.y).toBeLessThan(zoomed.y - 200);
  });
});
