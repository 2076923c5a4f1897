import type { Locator, Page } from '@playwright/test';
import { along, button, dragWithFingers, dragWithMouse, type Spot } from './actions';
import { expect } from './test';

type Tool = 'Select' | 'Pen' | 'Highlight' | 'Text' | 'Fill' | 'Sign' | 'Redact';
/** A place on a page, as fractions of its width and height. */
export type Place = [x: number, y: number];

export const radio = (page: Page | Locator, name: string) => page.getByRole('radio', { name, exact: true });
export const editedPage = (page: Page, index = 0) => page.getByTestId('edited-page').nth(index);

/** What the editor draws in one layer: an outline for each stroke, highlight or box. */
export const outlines = (page: Page, layer: 'tint' | 'ink' | 'lettering' | 'blackout') =>
  page.getByTestId('edited-page').getByTestId(`markup-${layer}`).locator('path');

/** From the viewer. */
export async function openEditor(page: Page, tool?: Tool) {
  await button(page, 'Edit').click();
  await editedPage(page).getByTestId('page-picture').waitFor();
  if (tool) await chooseTool(page, tool);
}

/** Ends in the viewer. */
export async function closeEditor(page: Page) {
  await button(page, 'Back').last().click();
  await expect(editedPage(page)).toBeHidden();
}

export const chooseTool = (page: Page, tool: Tool) => radio(page, tool).click();

export async function spotAt(page: Page, [x, y]: Place, index = 0): Promise<Spot> {
  const box = (await editedPage(page, index).boundingBox())!;
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function centreOf(locator: Locator): Promise<Spot> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const hasTouch = (page: Page) => page.evaluate(() => navigator.maxTouchPoints > 0);

/** With a finger where the device has a touch screen, otherwise with the mouse. */
export const drag = async (page: Page, path: Spot[]) =>
  (await hasTouch(page)) ? dragWithFingers(page, [path]) : dragWithMouse(page, path);

export const tap = async (page: Page, { x, y }: Spot) =>
  (await hasTouch(page)) ? page.touchscreen.tap(x, y) : page.mouse.click(x, y);

export const tapOnPage = async (page: Page, place: Place) => tap(page, await spotAt(page, place));

/** Drags through places on the first page. */
export async function dragOnPage(page: Page, ...places: Place[]) {
  const spots = await Promise.all(places.map((place) => spotAt(page, place)));
  await drag(
    page,
    spots.slice(1).flatMap((spot, i) => along(spots[i], spot)),
  );
}

export async function typeNote(page: Page, place: Place, text: string) {
  await chooseTool(page, 'Text');
  await tapOnPage(page, place);
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await page.keyboard.insertText(text);
  await button(page, 'Done').click();
}

export async function redactBox(page: Page, from: Place, to: Place) {
  await chooseTool(page, 'Redact');
  await dragOnPage(page, from, to);
}

/** Draws a loop-the-loop on the open pad and saves it. */
export async function drawSignature(page: Page) {
  const pad = (await page.getByRole('img', { name: 'Drawing area' }).boundingBox())!;
  const loops = Array.from({ length: 48 }, (_, i) => ({
    x: pad.x + pad.width * (0.15 + i / 70) + 22 * Math.sin(i / 2),
    y: pad.y + pad.height * (0.5 + (0.25 - i / 300) * Math.cos(i / 2)),
  }));
  await drag(page, loops);
  await button(page, 'Save').click();
}
