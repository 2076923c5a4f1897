import { i18n } from '@/lib/i18n';
import { useNotice } from '../notices/notices';
import { write } from '../storage/database';
import { openLibrary } from '../storage/openLibrary';
import { loadPreferences } from '../storage/preferences';
import { preferences } from '../storage/tables';
import { adoptEntitlement, type Entitlement } from './entitlement';
import { claimSigning, isPro, mayRecognise, onTierChange, paywallRequests, requireSignatureSlot } from './limits';
import { alsoRestoreFrom, entitlements } from './localStore';
import { buy, queuedPurchase, restorePurchases, startPro } from './purchases';
import { daysToRemindOf, trialCalendarFile } from './trial';

const DAY = 86_400_000;
const START = Date.UTC(2030, 0, 15, 12);
const sign = (documentId: string) => write((db) => claimSigning(db, documentId));
const paywallOpened = jest.fn();
let stop: () => void;

beforeAll(async () => {
  await openLibrary();
  paywallRequests.subscribe(({ reason }) => paywallOpened(reason));
});
beforeEach(async () => {
  jest.useFakeTimers({ now: START });
  globalThis.localStoreAnswer = undefined;
  paywallOpened.mockClear();
  await write((db) => db.delete(preferences));
  await loadPreferences();
  stop = startPro();
});
afterEach(() => stop());

test('acceptance 2: six pages are recognised only once Pro is bought', async () => {
  const heard = jest.fn();
  const unsubscribe = onTierChange(heard);
  expect([mayRecognise(5), mayRecognise(6)]).toEqual([true, false]);
  await buy('monthly');
  unsubscribe();
  expect([mayRecognise(6), heard.mock.calls]).toEqual([true, [[true]]]);
});

test('acceptance 6: a fourth signed document opens the Paywall, until the next month', async () => {
  for (const id of ['a', 'b', 'b', 'c', 'a']) await sign(id);
  await expect(sign('d')).rejects.toThrow('pro.required');
  expect(paywallOpened.mock.calls).toEqual([['signing']]);
  jest.setSystemTime(START + 20 * DAY);
  await sign('d');
});

test('acceptance 7: a second signature, or any initials, opens the Paywall', async () => {
  requireSignatureSlot('signature', 0);
  expect(() => requireSignatureSlot('signature', 1)).toThrow('pro.required');
  expect(() => requireSignatureSlot('initials', 0)).toThrow('pro.required');
  await buy('lifetime');
  requireSignatureSlot('initials', 9);
  expect(paywallOpened).toHaveBeenCalledTimes(2);
});

test('a cancelled or refused purchase changes nothing', async () => {
  globalThis.localStoreAnswer = 'cancel';
  expect(await buy('yearly')).toBe('cancelled');
  globalThis.localStoreAnswer = 'fail';
  await expect(buy('yearly')).rejects.toThrow('pro.refused');
  expect([entitlements.current().source, queuedPurchase.get()]).toEqual(['none', null]);
});

test('a purchase that the store does not answer is queued and retried', async () => {
  globalThis.localStoreAnswer = 'hang';
  const outcome = buy('lifetime');
  await jest.advanceTimersByTimeAsync(50_000);
  expect([await outcome, isPro(), queuedPurchase.get()]).toEqual(['queued', false, 'lifetime']);
  globalThis.localStoreAnswer = 'succeed';
  await jest.advanceTimersByTimeAsync(30_000);
  expect([isPro(), queuedPurchase.get()]).toEqual([true, null]);
});

test('a trial is reminded of for three days, ends while the app is open, and is given once', async () => {
  await buy('yearly');
  const end = entitlements.current().trialEndsAt!;
  expect([3.01, 3, 0.1, 0].map((days) => daysToRemindOf(end, end - days * DAY))).toEqual([null, 3, 1, null]);
  expect(new TextDecoder().decode(trialCalendarFile(end).bytes)).toMatch(
    /DTSTART:20300122T120000Z\r\n[^]*TRIGGER:-P3D\r\n/,
  );

  const heard = jest.fn();
  const unsubscribe = onTierChange(heard);
  jest.setSystemTime(end);
  await jest.advanceTimersByTimeAsync(1000);
  unsubscribe();
  expect(heard.mock.calls).toEqual([[false]]);
  await buy('monthly');
  expect((await entitlements.getOffers()).map(({ trialDays }) => trialDays)).toEqual([0, 0, 0]);
});

test('Restore Purchases takes over a longer purchase from another device, never a shorter one', async () => {
  let elsewhere: Entitlement | null = null;
  alsoRestoreFrom(async () => elsewhere);
  await restorePurchases();
  expect(useNotice.getState().notice?.message).toBe('No active purchase was found.');
  elsewhere = { isPro: true, productId: 'lifetime', expiresAt: null, source: 'lifetime', trialEndsAt: null };
  await restorePurchases();
  await adoptEntitlement({ ...elsewhere, productId: 'monthly', source: 'subscription', expiresAt: START + DAY });
  expect(entitlements.current()).toEqual(elsewhere);
});

test('prices are in the language’s currency and format', async () => {
  const prices = [];
  for (const language of ['de', 'pt-BR', 'en']) {
    await i18n.changeLanguage(language);
    prices.push((await entitlements.getOffers())[0].price.replace(/\s/g, ' '));
  }
  expect(prices).toEqual(['4,99 €', 'R$ 14,90', '$4.99']);
});
