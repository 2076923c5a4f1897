import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

export const button = (page: Page | Locator, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function openFromMenu(page: Page, destination: string) {
  await button(page, 'Menu').click();
  await button(page, destination).click();
}

export async function chooseFiles(page: Page, trigger: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles(files);
}

export async function download(page: Page, trigger: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), trigger.click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

export const along = (from: Spot, to: Spot, steps = 8): Spot[] =>
  Array.from({ length: steps + 1 }, (_, i) => ({
    x: from.x + ((to.x - from.x) * i) / steps,
    y: from.y + ((to.y - from.y) * i) / steps,
  }));

export async function dragWithMouse(page: Page, [first, ...rest]: Spot[]) {
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  for (const { x, y } of rest) await page.mouse.move(x, y);
  await page.mouse.up();
}

/** Moves one finger along each path, all at once. */
export async function dragWithFingers(page: Page, paths: Spot[][], { holdMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: any, step: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: paths.map((path, id) => ({ ...path[step], id })) });
  await touch('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step < paths[0].length; step++) await touch('touchMove', step);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
