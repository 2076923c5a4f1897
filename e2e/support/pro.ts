import { expect, type Page } from '@playwright/test';
import { button } from './actions';

export const paywall = (page: Page) => page.getByRole('heading', { name: 'Offline Scanner Pro' });

/** Buys a plan on the open Paywall. */
export async function buyPro(page: Page, plan: 'Monthly' | 'Yearly' | 'Lifetime' = 'Lifetime') {
  await page.getByRole('radio', { name: plan }).click();
  await button(page, 'Buy').click();
  await expect(page.getByText('Pro is on. Thank you!')).toBeVisible();
}

/** Buys Pro, then loads the screen that was open before, or the library. */
export async function becomePro(page: Page, plan?: Parameters<typeof buyPro>[1]) {
  const before = page.url().startsWith('http') ? page.url() : '/';
  await page.goto('/paywall');
  await buyPro(page, plan);
  await page.goto(before);
}
