import { AxeBuilder } from '@axe-core/playwright';
import { pdfOf } from '../test/fixtures';
import { openEditor } from './support/editor';
import { dropFiles } from './support/library';
import { expect, PHONE, test } from './support/test';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ ...PHONE, colorScheme });

    test('the library, the viewer and the editor meet WCAG AA', async ({ page }) => {
      async function check() {
        const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
        expect.soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
      }
      await page.goto('/');
      await expect(page.getByText('No documents yet')).toBeVisible();
      await check();
      await dropFiles(page, [await pdfOf()]);
      await expect(page.getByText('Text recognised')).toBeVisible();
      await check();
      await openEditor(page);
      await check();
    });
  });
}
