import type { Page } from '@playwright/test';
import { pdfOf } from '../test/fixtures';
import { along, button, type Spot } from './support/actions';
import { dragOnPage, openEditor, outlines, spotAt } from './support/editor';
import { dropFiles } from './support/library';
import { expect, TABLET, test } from './support/test';

test.use(TABLET);

async function dragWithStylus(page: Page, [first, ...rest]: Spot[]) {
  const session = await page.context().newCDPSession(page);
  const send = (type: any, spot: Spot, force: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...spot,
      force,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
    });
  await send('mousePressed', first, 0.2);
  for (const [i, spot] of rest.entries()) await send('mouseMoved', spot, 0.2 + (0.8 * i) / rest.length);
  await send('mouseReleased', rest.at(-1)!, 0);
}

test('library and document stand side by side either way up, and a palm beside a stylus draws nothing', async ({
  page,
}) => {
  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  await expect(page.getByText('Text recognised')).toBeVisible();
  await page.goto('/');
  const row = page.getByRole('button', { name: 'statement' }).first();
  await row.tap();
  for (const size of [{ width: 768, height: 1024 }, TABLET.viewport]) {
    await page.setViewportSize(size);
    await expect(page.getByRole('group', { name: 'Page 1' })).toContainText('4471920365');
    const [list, pages] = await Promise.all([row.boundingBox(), page.getByTestId('pages').boundingBox()]);
    expect(pages!.x).toBeGreaterThanOrEqual(list!.x + list!.width);
  }

  await openEditor(page, 'Pen');
  await dragWithStylus(page, along(await spotAt(page, [0.2, 0.1]), await spotAt(page, [0.7, 0.15])));
  await expect(outlines(page, 'ink')).toHaveCount(1);
  await dragOnPage(page, [0.3, 0.3], [0.5, 0.3]);
  await button(page, 'Undo').click();
  await expect(outlines(page, 'ink')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
});
