import { LETTER, photoOf } from '../test/fixtures';
import { scanPhotos } from './support/scan';
import { expect, test } from './support/test';

for (const turn of [1, 2, 3]) {
  test(`a letter photographed at ${90 * turn}° stands upright and is read`, async ({ page }) => {
    await page.goto('/');
    await scanPhotos(page, [await photoOf(LETTER, { turn })]);
    await expect(page.getByText('Text recognised')).toBeVisible();
    const sheet = page.getByRole('group', { name: 'Page 1' });
    const [top, title, number] = await Promise.all(
      [sheet, sheet.getByText(LETTER[0]), sheet.getByText(LETTER[2])].map((part) => part.boundingBox()),
    );
    expect(top!.height).toBeGreaterThan(top!.width);
    expect(title!.y).toBeLessThan(number!.y);
  });
}

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('German and English are read without being chosen', async ({ page }) => {
    const lines = [
      'Wir bestätigen die Überweisung der Gebühren für März.',
      'Schöne Grüße aus der Geschäftsstelle',
      LETTER[4],
    ];
    await page.goto('/settings');
    await page.getByRole('button', { name: /^Sprache,/ }).click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    await page.goto('/');
    await scanPhotos(page, [await photoOf(lines)]);
    for (const word of lines.join(' ').split(' '))
      await expect(page.getByRole('group', { name: 'Page 1' })).toContainText(word);
  });
});
