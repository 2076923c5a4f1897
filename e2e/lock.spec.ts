import type { Page } from '@playwright/test';
import { button } from './support/actions';
import { becomePro } from './support/pro';
import { expect, PHONE, test } from './support/test';

test.use(PHONE);

const PASSCODE = 'clé 4417';
const lockScreen = (page: Page) => page.getByRole('heading', { name: 'Your documents are locked' });
const lockSwitch = (page: Page) => page.getByRole('switch', { name: 'App lock' });

const setTab = (page: Page, value: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function goAway(page: Page, seconds: number) {
  await setTab(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setTab(page, 'visible');
}

async function enter(page: Page, passcode: string) {
  await page.getByLabel('Passcode', { exact: true }).fill(passcode);
  await page.keyboard.press('Enter');
}

async function turnOn(page: Page) {
  await page.clock.install();
  await becomePro(page, 'Monthly');
  await page.goto('/settings');
  await lockSwitch(page).click();
  await page.getByLabel('Repeat passcode').fill(PASSCODE);
  await enter(page, 'other');
  await expect(page.getByText('The two passcodes differ.')).toBeVisible();
  await enter(page, PASSCODE);
  await expect(lockSwitch(page)).toBeChecked();
}

test('acceptance 10: after two minutes away the content is hidden until the passcode is right', async ({ page }) => {
  await turnOn(page);
  await button(page, /^Theme/).click();
  await goAway(page, 20);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();

  await goAway(page, 120);
  await expect(lockScreen(page)).toBeVisible();
  await enter(page, 'wrong');
  await expect(page.getByText('That passcode is wrong.')).toBeVisible();
  const body = page.locator('body');
  expect((await body.innerText()) + (await body.ariaSnapshot())).not.toMatch(/Settings|Theme|Dark/);
  await enter(page, PASSCODE);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
});

test('an address opens behind the lock, also after Pro ends, and wrong tries are slowed across reloads', async ({
  page,
}) => {
  await turnOn(page);
  await page.clock.setSystemTime(Date.now() + 40 * 86_400_000);
  await page.goto('/settings');
  for (let i = 0; i < 5; i++) {
    await enter(page, `wrong ${i}`);
    await expect(page.getByLabel('Passcode')).toHaveValue('');
  }
  await page.reload();
  await enter(page, PASSCODE);
  await expect(page.getByText('Too many tries')).toBeVisible();
  await expect(page.getByText('Pro ended on')).toBeHidden();
  await page.clock.fastForward(31_000);
  await enter(page, PASSCODE);
  await expect(page.getByText('Pro ended on')).toBeVisible();

  await lockSwitch(page).click();
  await enter(page, PASSCODE);
  await expect(lockSwitch(page)).not.toBeChecked();
});

test('the system’s prompt unlocks only when it verifies the user', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  await turnOn(page);
  await goAway(page, 120);
  await expect(lockSwitch(page)).toBeVisible();

  await session.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV: true });
  await page.reload();
  await button(page, 'Unlock with this device').click();
  await expect(button(page, 'Unlock with this device')).toBeEnabled();
  await expect(lockScreen(page)).toBeVisible();
  await session.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV: false });
  await button(page, 'Unlock with this device').click();
  await expect(lockSwitch(page)).toBeVisible();
});
