import type { Page } from '@playwright/test';
import { pdfOf, photoOf } from '../test/fixtures';
import { formPdf } from '../test/fixtures/forms';
import { pdfText } from '../test/poppler';
import { along, button, chooseFiles, dragWithFingers } from './support/actions';
import {
  centreOf,
  chooseTool,
  closeEditor,
  drag,
  dragOnPage,
  drawSignature,
  editedPage,
  openEditor,
  outlines,
  radio,
  spotAt,
  tap,
  tapOnPage,
  typeNote,
} from './support/editor';
import { exportPdf } from './support/export';
import { dropFiles, spotOn } from './support/library';
import { paywall } from './support/pro';
import { scanPhotos } from './support/scan';
import { DESKTOP, expect, PHONE, test } from './support/test';

const lettering = (page: Page) => editedPage(page).getByTestId('markup-lettering');
const selection = (page: Page) => page.getByTestId('selection');
const boxOf = async (locator: ReturnType<Page['locator']>) => (await locator.boundingBox())!;

async function editLetter(page: Page) {
  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  const line = (text: string) => Promise.all([0.02, 0.98].map((share) => spotOn(page, text, share)));
  await expect(page.getByText('Text recognised')).toBeVisible();
  const sheet = await boxOf(page.getByRole('group', { name: 'Page 1' }));
  const placesOf = async (text: string) =>
    (await line(text)).map(({ x, y }): [number, number] => [(x - sheet.x) / sheet.width, (y - sheet.y) / sheet.height]);
  const lines = { account: await placesOf('Account number'), meter: await placesOf('The meter') };
  await openEditor(page);
  return lines;
}

for (const [hand, device] of Object.entries({ finger: PHONE, mouse: DESKTOP })) {
  test.describe(`with a ${hand}`, () => {
    test.use(device);

    test('every tool makes its markup, and undo and redo take one step a gesture', async ({ page }) => {
      const { account, meter } = await editLetter(page);
      await dragOnPage(page, [0.6, 0.1], [0.7, 0.14], [0.8, 0.1]);
      await dragOnPage(page, [0.6, 0.2], [0.8, 0.2]);
      await expect(outlines(page, 'ink')).toHaveCount(2);
      await page.getByLabel('Eraser').click();
      await dragOnPage(page, [0.7, 0.17], [0.7, 0.23]);
      await expect(outlines(page, 'ink')).toHaveCount(1);

      await chooseTool(page, 'Highlight');
      await dragOnPage(page, ...meter);
      await expect(outlines(page, 'tint')).toHaveCount(1);
      await chooseTool(page, 'Fill');
      await radio(page, 'Tick').click();
      await tapOnPage(page, [0.5, 0.4]);
      await chooseTool(page, 'Sign');
      await tapOnPage(page, [0.7, 0.4]);
      await drawSignature(page);
      const placed = await boxOf(selection(page));
      const corner = { x: placed.x + placed.width, y: placed.y + placed.height };
      await drag(page, along(corner, { x: corner.x + 30, y: corner.y + 12 }));
      await expect.poll(async () => (await boxOf(selection(page))).width).toBeGreaterThan(placed.width + 15);

      await chooseTool(page, 'Redact');
      await dragOnPage(page, ...account);
      await expect(outlines(page, 'blackout')).toHaveCount(1);
      await button(page, 'Undo').click();
      await expect(outlines(page, 'blackout')).toHaveCount(0);
      await button(page, 'Redo').click();
      await typeNote(page, [0.15, 0.36], 'Paid\nin 三月 🙂');
      await button(page, 'More').last().click();
      await button(page, /^Remove all markup/).click();
      await expect(editedPage(page).locator('path')).toHaveCount(0);
      await button(page, 'Undo').click();
      await closeEditor(page);

      const text = pdfText((await exportPdf(page)).bytes);
      for (const kept of ['The meter was read', 'Paid', '三月', '🙂']) expect(text).toContain(kept);
      expect(text).not.toMatch(/Account|4471920365/);
    });

    test('a form is filled field by field, and its values show in the export', async ({ page }) => {
      await page.goto('/');
      await button(page, 'Import').click();
      await chooseFiles(page, button(page, 'Import PDF'), {
        name: 'form.pdf',
        mimeType: 'application/pdf',
        buffer: await formPdf(),
      });
      await openEditor(page);
      await tap(page, await centreOf(page.getByTestId('field-name')));
      for (const [name, value] of Object.entries({ name: 'Sample Person', town: 'Newtown', code: 'AB1234XYZ' })) {
        await page.getByRole('textbox', { name }).fill(value);
        await button(page, 'Next').click();
      }
      await tap(page, await centreOf(page.getByTestId('field-pay').last()));
      await tap(page, await centreOf(page.getByTestId('field-tariff')));
      await radio(page, 'Orchard').click();
      await closeEditor(page);
      const text = pdfText((await exportPdf(page)).bytes).replaceAll(' ', '');
      for (const value of ['SamplePerson', 'Newtown', 'AB1234', 'Orchard']) expect(text.split(value)).toHaveLength(2);
      expect(text).not.toMatch(/Oldtown|XYZ/);
    });
  });
}

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('acceptance 5: after reopening, ink is moved and a note deleted, and only the moved ink is on the scan', async ({
    page,
  }) => {
    await page.goto('/');
    await scanPhotos(page, [await photoOf()]);
    await expect(page.getByText('Text recognised')).toBeVisible();
    const original = await page
      .getByTestId('page-picture')
      .locator('img')
      .getAttribute('src')
      .then((src) => page.evaluate(async (from) => (await (await fetch(from!)).bytes()).toBase64(), src));
    await openEditor(page);
    await dragOnPage(page, [0.6, 0.1], [0.8, 0.1]);
    await typeNote(page, [0.15, 0.4], 'Call back');
    await closeEditor(page);

    await page.reload();
    await openEditor(page, 'Select');
    const before = await boxOf(outlines(page, 'ink'));
    await dragOnPage(page, [0.7, 0.1], [0.7, 0.2]);
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('Escape');
    await tap(page, await centreOf(lettering(page).getByText('Call back')));
    await page.keyboard.press('Delete');
    await page.keyboard.press('Control+z');
    await expect(lettering(page)).toContainText('Call back');
    await page.keyboard.press('Control+Shift+z');
    const { height } = await boxOf(editedPage(page));
    expect((await boxOf(outlines(page, 'ink'))).y - before.y).toBeCloseTo(0.1 * height, -1);
    await closeEditor(page);

    await page.reload();
    await expect(page.getByTestId('markup-ink').locator('path')).toHaveCount(1);
    await expect(page.getByText('Call back')).toHaveCount(0);
    const now = await page.getByTestId('page-picture').locator('img').getAttribute('src');
    expect(await page.evaluate(async (from) => (await (await fetch(from!)).bytes()).toBase64(), now)).toBe(original);
  });

  test('acceptance 6: signing a fourth document in a month opens the Paywall and places nothing', async ({ page }) => {
    for (const count of [1, 2, 3, 4]) {
      await editLetter(page);
      await chooseTool(page, 'Sign');
      await tapOnPage(page, [0.6, 0.35]);
      if (count === 1) await drawSignature(page);
      if (count === 4) break;
      await expect(selection(page)).toBeVisible();
      await closeEditor(page);
    }
    await expect(paywall(page)).toBeVisible();
    await button(page, 'Back').last().click();
    await expect(editedPage(page)).toBeVisible();
    await expect(editedPage(page).locator('path')).toHaveCount(0);
  });

  test('acceptance 7: adding a second signature opens the Paywall', async ({ page }) => {
    await page.goto('/signatures');
    await button(page, /^Add/).click();
    await drawSignature(page);
    await expect(button(page, 'Delete Signature 1')).toBeVisible();
    await button(page, /^Add/).click();
    await expect(paywall(page)).toBeVisible();
  });

  test('Find and redact suggests an IBAN, finds a phrase on every page, and a box can be peeked under', async ({
    page,
  }) => {
    await page.goto('/');
    await dropFiles(page, [
      await pdfOf([['Pay to DE89 3704 0044 0532 0130 00', 'for Blue Heron'], ['Signed by blue heron']]),
    ]);
    await openEditor(page, 'Redact');
    await button(page, 'Find and redact').click();
    await expect(page.getByRole('checkbox', { name: 'IBAN' })).toBeChecked();
    await button(page, 'Redact 1 place').click();
    await button(page, 'Find and redact').click();
    await page.getByRole('textbox').fill('Blue heron');
    await button(page, 'Redact 2 places').click();
    await tap(page, await centreOf(outlines(page, 'blackout').first()));
    const boxes = await outlines(page, 'blackout').count();
    await page.getByLabel('Peek').click();
    await expect(outlines(page, 'blackout')).toHaveCount(boxes - 1);
    await closeEditor(page);
    expect(pdfText((await exportPdf(page)).bytes)).toBe('Pay to for Signed by');
  });

  test('dark ink scribbled over words offers to redact them', async ({ page }) => {
    const {
      account: [[left, y], [right]],
    } = await editLetter(page);
    await radio(page, 'Black').click();
    await dragOnPage(
      page,
      ...[-6, -3, 0, 3, 6, -4, 2].map((step, i): [number, number] => [i % 2 ? right : left, y + step / 1000]),
    );
    await button(page, 'Redact them').click();
    await expect(outlines(page, 'blackout')).toHaveCount(1);
  });
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('two fingers zoom and draw nothing', async ({ page }) => {
    await editLetter(page);
    const [{ width }, { x, y }] = [await boxOf(editedPage(page)), await spotAt(page, [0.5, 0.5])];
    await dragWithFingers(page, [
      along({ x: x - 30, y }, { x: x - 120, y }),
      along({ x: x + 30, y }, { x: x + 120, y }),
    ]);
    await expect.poll(async () => (await boxOf(editedPage(page))).width).toBeGreaterThan(1.8 * width);
    await expect(outlines(page, 'ink')).toHaveCount(0);
  });
});
