import type { Page } from '@playwright/test';
import { photoOf, SECOND_PAGE } from '../test/fixtures';
import { along, button, openFromMenu } from './support/actions';
import { test } from './support/camera';
import { centreOf, drag, radio } from './support/editor';
import { redactWord } from './support/library';
import { becomePro, paywall } from './support/pro';
import { importPhotos, saveScan, scanPhotos } from './support/scan';
import { DESKTOP, expect, PHONE } from './support/test';

const handle = (page: Page, name: string) => page.getByRole('slider', { name });
const sheet = (page: Page) => page.getByTestId('review-page').last();
const firstPage = (page: Page) => page.getByRole('group', { name: 'Page 1' });
const inDialog = (page: Page, name: string) => button(page.getByRole('dialog'), name);

async function reviewAgain(page: Page) {
  await button(page, 'More').click();
  await button(page, 'Crop, rotate and filter').click();
  await expect(sheet(page).locator('img')).toBeVisible();
}

/** How far down its page a line of the viewer's text lies, from 0 to 1. */
async function depthOf(page: Page, text: string) {
  const [line, whole] = [await centreOf(firstPage(page).getByText(text)), (await firstPage(page).boundingBox())!];
  return (line.y - whole.y) / whole.height;
}

for (const [input, device] of Object.entries({ finger: PHONE, mouse: DESKTOP })) {
  test.describe(`with a ${input}`, () => {
    test.use(device);

    test('a saved page is cropped anew, and its words follow', async ({ page }) => {
      await page.goto('/');
      await scanPhotos(page, [await photoOf()]);
      await expect(page.getByText('Text recognised')).toBeVisible();
      const before = await depthOf(page, 'We thank you');

      await reviewAgain(page);
      await button(page, 'Crop').click();
      const [top, bottom] = [await centreOf(handle(page, 'Top edge')), await centreOf(handle(page, 'Bottom edge'))];
      // Between the first line and the second.
      const cut = { x: top.x, y: top.y + (bottom.y - top.y) * 0.117 };
      await drag(page, along(top, cut));
      expect((await centreOf(handle(page, 'Top edge'))).y).toBeCloseTo(cut.y, -1);
      await button(page, 'Apply').click();
      await button(page, 'Done').click();

      await expect(firstPage(page)).not.toContainText('Harbour');
      await expect(firstPage(page)).toContainText('4471920365');
      expect(await depthOf(page, 'We thank you')).toBeCloseTo((before - 0.122) / 0.878, 1);
      expect(await depthOf(page, 'We thank you')).toBeLessThan(before - 0.05);
    });
  });
}

test.describe('Page Review', () => {
  test.use(DESKTOP);

  test('corners move by key under the magnifier, stop before they cross, and can be reset', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await photoOf()]);
    await button(page, 'Crop').click();
    const corner = handle(page, 'Top left corner');
    const found = await centreOf(corner);
    await corner.press('Shift+ArrowRight');
    await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
    expect((await centreOf(corner)).x).toBeGreaterThan(found.x + 5);

    const opposite = await centreOf(handle(page, 'Bottom right corner'));
    await drag(page, along(await centreOf(corner), { x: opposite.x + 20, y: opposite.y + 20 }));
    expect((await centreOf(corner)).y).toBeGreaterThan(found.y + 100);
    expect((await centreOf(corner)).y).toBeLessThan((found.y + opposite.y) / 2 + 20);

    await button(page, 'Whole photo').click();
    await expect(corner).toHaveAttribute('aria-valuetext', '0% across, 0% down');
    await button(page, 'Find edges').click();
    await expect.poll(async () => Math.abs((await centreOf(corner)).y - found.y)).toBeLessThan(1);
  });

  test('pages are turned, filtered and deleted, and Clean up is for Pro', async ({ page }) => {
    await page.goto('/');
    await importPhotos(page, [await photoOf(), await photoOf(SECOND_PAGE)]);
    await expect(page.getByText('Page 1 of 2')).toBeVisible();
    await button(page, 'Rotate').click();
    await expect
      .poll(() =>
        sheet(page)
          .boundingBox()
          .then((box) => box!.width > box!.height),
      )
      .toBe(true);
    await radio(page, 'B&W').click();
    await button(page, 'B&W for all pages').click();
    await expect(button(page, 'B&W for all pages')).toBeHidden();
    await button(page, 'Delete').click();
    await inDialog(page, 'Delete').click();
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
    await expect(radio(page, 'B&W')).toBeChecked();
    await button(page, 'Clean up').click();
    await expect(paywall(page)).toBeVisible();
  });

  test('the brush takes words off the page and out of its text, until it is undone', async ({ page }) => {
    await becomePro(page);
    await importPhotos(page, [await photoOf()]);
    await button(page, 'Clean up').click();
    await expect(page.getByRole('dialog').locator('img')).toBeVisible();
    const { x, y, width, height } = (await sheet(page).boundingBox())!;
    const firstLine = y + height * 0.097;
    await drag(page, along({ x: x + width * 0.05, y: firstLine }, { x: x + width * 0.55, y: firstLine }));
    await expect(button(page, 'Undo')).toBeEnabled();
    await inDialog(page, 'Done').click();
    await saveScan(page);
    await expect(firstPage(page)).toContainText('4471920365');
    await expect(firstPage(page)).not.toContainText('Company');

    await reviewAgain(page);
    await button(page, 'Clean up').click();
    await button(page, 'Undo').click();
    await inDialog(page, 'Done').click();
    await button(page, 'Done').click();
    await expect(firstPage(page)).toContainText('Harbour Water Company');
  });

  test('a redacted page stays redacted in review, and a retake asks before it drops that', async ({ page, camera }) => {
    camera.play([await photoOf(SECOND_PAGE)]);
    await page.goto('/');
    await scanPhotos(page, [await photoOf()]);
    await redactWord(page, 'Account number');
    await reviewAgain(page);
    await expect(sheet(page).getByTestId('markup-blackout')).toBeVisible();
    await button(page, 'Crop').click();
    await expect(page.getByTestId('blackout').first()).toBeVisible();
    await page.keyboard.press('Escape');

    await button(page, 'Retake').click();
    await expect(page.getByText('Anything you redacted will show again.')).toBeVisible();
    await inDialog(page, 'Retake').click();
    await expect(sheet(page).getByTestId('markup-blackout')).toHaveCount(0);
    await expect(page.getByText('Page 1 of 1')).toBeVisible();
    await button(page, 'Done').click();
    await expect(firstPage(page)).toContainText('Terms of supply');
  });

  test('a saved document takes more pages, and its last page takes it to Recently Deleted', async ({
    page,
    camera,
  }) => {
    camera.play([await photoOf(SECOND_PAGE)]);
    await page.goto('/');
    await scanPhotos(page, [await photoOf()]);
    await button(page, 'More').click();
    await button(page, 'Add pages').click();
    await button(page, 'Review 2 pages').click();
    await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
    await expect(page.getByText('Page 2 of 2').last()).toBeVisible();

    for (const question of ['Delete this page?', 'Delete the whole document?']) {
      await button(page, 'Delete').first().click();
      await expect(page.getByText(question)).toBeVisible();
      await inDialog(page, 'Delete').click();
      await expect(page.getByText('Page 2 of 2')).toHaveCount(0);
    }
    await expect(page.getByText('No documents yet')).toBeVisible();
    await openFromMenu(page, 'Recently Deleted');
    await expect(page.getByText(/^Scan \d/)).toBeVisible();
  });
});
