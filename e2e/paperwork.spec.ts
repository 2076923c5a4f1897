import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { pdfOf, photoOf } from '../test/fixtures';
import { receiptLines, TABLE } from '../test/fixtures/paperwork';
import { pdfText } from '../test/poppler';
import { button, download, openFromMenu } from './support/actions';
import { startExport, takeExport } from './support/export';
import { exchangeFiles, pickFoldersAs } from './support/folders';
import { dropFiles, redactWord } from './support/library';
import { becomePro } from './support/pro';
import { scanPhotos } from './support/scan';
import { expect, test } from './support/test';

test.use({ viewport: { width: 600, height: 900 }, permissions: ['clipboard-read', 'clipboard-write'] });

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function scanReceipt(page: Page, vendor: string, total: string) {
  await page.goto('/');
  await scanPhotos(page, [await photoOf(receiptLines(vendor, total))]);
  await expect(page.getByText('Text recognised')).toBeVisible();
}

test('acceptance 11: two receipts export as a CSV with a header and two rows', async ({ page }) => {
  await scanReceipt(page, 'Orchard Market', '24.50');
  await page.goto('/smart-library');
  await expect(button(page, 'Get Pro')).toBeVisible();
  await becomePro(page);
  await expect(heading(page, 'Orchard Market')).toBeVisible();

  await scanReceipt(page, 'Harbour Bakery', '12.80');
  await expect(heading(page, 'Receipt Harbour Bakery 2024-03-14')).toBeVisible();
  await button(page, 'More').click();
  await button(page, /^Details/).click();
  await page.getByRole('textbox', { name: 'Vendor' }).fill('=Café, "du port"');
  await page.getByRole('textbox', { name: 'Total' }).fill('twelve');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toContainText('Write an amount');
  await page.getByRole('textbox', { name: 'Total' }).fill('1.012,80');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: /^Receipt =Café/ })).toBeVisible();

  await page.goto('/');
  await openFromMenu(page, 'Smart Library');
  await button(page, 'Export receipts').click();
  const { bytes } = await download(page, button(page, 'Export CSV'));
  expect(bytes.toString().split('\r\n')).toEqual([
    '\uFEFFvendor,date,total,currency,tax',
    `"'=Café, ""du port""",2024-03-14,1012.80,EUR,`,
    'Orchard Market,2024-03-14,24.50,EUR,',
    '',
  ]);
});

test('a redacted vendor leaves the title', async ({ page }) => {
  await becomePro(page);
  await scanReceipt(page, 'Orchard Market', '24.50');
  await expect(heading(page, 'Receipt Orchard Market 2024-03-14')).toBeVisible();
  await redactWord(page, 'Orchard Market');
  await expect(heading(page, 'Receipt Orchard 2024-03-14')).toBeVisible();
});

test('a table exports to Excel with numbers and to Word, and a page without one says so', async ({ page }) => {
  const partOf = async (part: string) =>
    (await JSZip.loadAsync((await takeExport(page)).bytes)).file(part)!.async('string');
  await becomePro(page);
  await dropFiles(page, [await pdfOf([[TABLE]])]);
  await startExport(page, 'Excel');
  expect(await partOf('xl/worksheets/sheet1.xml')).toMatch(/<c r="C2"[^>]*><v>1234.5<\/v>/);
  await startExport(page, 'Word');
  expect((await partOf('word/document.xml')).match(/<w:tr>/g)).toHaveLength(4);
  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  await startExport(page, 'Excel');
  await expect(page.getByRole('alert')).toContainText('No table was found');
});

test('a business card is read, corrected and saved as a vCard', async ({ page }) => {
  await becomePro(page);
  await page.goto('/scan');
  await page.getByRole('radio', { name: 'Business Card' }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import from Photos').first().click(),
  ]);
  await chooser.setFiles(
    await photoOf(['Harbour Water Ltd', 'Sample Person', 'Tel +44 20 7946 0000', 'sample@harbour.example']),
  );
  await button(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Company' })).toHaveValue('Harbour Water Ltd');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sample T. Person');
  const { bytes } = await download(page, button(page, 'Add to Contacts'));
  expect(bytes.toString()).toContain(
    'FN:Sample T. Person\r\nORG:Harbour Water Ltd\r\nTEL:+44 20 7946 0000\r\nEMAIL:sample@harbour.example',
  );
  await button(page, 'Back').last().click();
  await expect(button(page, 'Edit')).toBeVisible();
});

test('a workflow renames, saves and emails, from the viewer and from its link, and never overwrites', async ({
  page,
  context,
}) => {
  await pickFoldersAs(context, 'Taxes');
  await becomePro(page);
  await page.goto('/workflows');
  await button(page, 'New workflow').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('To the accountant');
  for (const step of ['Set category', 'Rename', 'Save to folder', 'Email to']) await button(page, step).click();
  await page.getByRole('textbox', { name: /^Pattern/ }).fill('{category} für März');
  await button(page, 'Choose folder').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Write one email address');
  await page.getByRole('textbox', { name: 'Email address' }).fill('books@harbour.example');
  await button(page, 'Save').click();
  await button(page, /^To the accountant/).click();
  await button(page, 'Copy link for shortcuts').click();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.goto('/');
  await dropFiles(page, [await pdfOf()]);
  await button(page, 'More').click();
  const draft = (await download(page, button(page, /^To the accountant/))).bytes.toString();
  expect(draft).toContain('To: books@harbour.example');
  expect(pdfText(Buffer.from(draft.split('base64\r\n\r\n')[1].split('--')[0], 'base64'))).toContain('Harbour Water');
  await expect(heading(page, 'Receipt für März')).toBeVisible();

  await page.goto(link);
  await expect(page.getByText('To the accountant is done')).toBeVisible();
  expect(Object.keys(await exchangeFiles(page, ['Taxes'])).sort()).toEqual([
    'Receipt für März (2).pdf',
    'Receipt für März.pdf',
  ]);
  await page.goto('/run/guess');
  await expect(page.getByRole('alert')).toContainText('belongs to no workflow');
});
