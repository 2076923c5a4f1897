import { expect, test } from './support/test';

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another window')).toBeVisible();
  await page.close();
  await expect(second.getByRole('heading', { name: 'Library' })).toBeVisible();
});
