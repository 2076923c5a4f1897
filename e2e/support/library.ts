import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import { button } from './actions';
import { expect } from './test';

export async function dropFiles(page: Page, paths: string[]) {
  await page.getByRole('heading').first().waitFor();
  const files = paths.map((path) => ({ name: basename(path), base64: readFileSync(path, 'base64') }));
  await page.evaluate((dropped) => {
    const dataTransfer = new DataTransfer();
    for (const { name, base64 } of dropped)
      dataTransfer.items.add(new File([(Uint8Array as any).fromBase64(base64)], name));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer, cancelable: true }));
  }, files);
}

/** A point on a line of the viewer's text, from 0 at its start to 1 at its end. */
export async function spotOn(page: Page, text: string, share: number) {
  const { x, y, width, height } = (await page.getByTestId('pages').getByText(text).last().boundingBox())!;
  return { x: x + width * share, y: y + height / 2 };
}

/** In the viewer, with a mouse: redacts the last word of a line. */
export async function redactWord(page: Page, line: string) {
  const { x, y } = await spotOn(page, line, 0.95);
  await page.mouse.dblclick(x, y);
  await button(page, 'Redact').click();
  await expect(button(page, 'Edit')).toBeVisible();
}

export async function renameDocument(page: Page, title: string) {
  await button(page, 'More').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function deleteDocument(page: Page) {
  await button(page, 'More').click();
  await button(page, 'Delete').click();
}
