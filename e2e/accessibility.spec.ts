import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { pdfOf, photoOf } from '../test/fixtures';
import { button } from './support/actions';
import { openEditor } from './support/editor';
import { dropFiles } from './support/library';
import { buyPro } from './support/pro';
import { importPhotos } from './support/scan';
import { expect, PHONE, test } from './support/test';

async function check(page: Page, screen: string) {
  await expect(page.getByRole('heading').last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, screen).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    // Contrast is judged on a sheet at rest, not on one that is sliding in.
    test.use({ ...PHONE, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen meets WCAG AA', async ({ page }) => {
      await page.goto('/');
      await expect(page.getByText('No documents yet')).toBeVisible();
      await check(page, 'empty library');
      await dropFiles(page, [await pdfOf()]);
      await expect(page.getByText('Text recognised')).toBeVisible();
      await check(page, 'viewer');
      const document = new URL(page.url()).pathname;
      await openEditor(page, 'Redact');
      await check(page, 'editor');
      await button(page, 'Find and redact').click();
      await expect(page.getByRole('textbox')).toBeVisible();
      await check(page, 'find and redact');

      await page.goto('/paywall');
      await check(page, 'paywall');
      await buyPro(page);
      const drawer = ['/', '/smart-library', '/signatures', '/workflows', '/recently-deleted', '/settings'];
      for (const path of [...drawer, '/receipts', `${document}/pages`, `${document}/details`]) {
        await page.goto(path);
        await check(page, path);
      }
      await page.goto(document);
      await button(page, 'Share').last().click();
      await expect(button(page, 'Export')).toBeVisible();
      await check(page, 'export');

      await page.goto('/');
      await importPhotos(page, [await photoOf()]);
      await expect(button(page, 'Crop')).toBeEnabled();
      await check(page, 'review');
    });
  });
}
