import { i18n } from '@/lib/i18n';
import { Problem } from '@/lib/model/problem';
import { attempt, notify } from '../notices/notices';
import { liveQuery } from '../storage/liveQueries';
import { definePreference } from '../storage/preferences';
import { preferences } from '../storage/tables';
import type { ProductId } from './entitlement';
import { isPro, refreshTier } from './limits';
import { entitlements } from './localStore';

const STORE_PATIENCE_MS = 8000;
const RETRY_MS = 30_000;
const EXPIRY_CHECK_MS = 1000;

/** A purchase that the store has not answered. It outlasts a restart. */
export const queuedPurchase = definePreference<ProductId | null>('queuedPurchase', null);

export const offersQuery = (language: string) =>
  liveQuery(['offers', language], [preferences], () => entitlements.getOffers());

function orSilence<T>(answer: Promise<T>) {
  return new Promise<T | 'silence'>((resolve, reject) => {
    const timer = setTimeout(() => resolve('silence'), STORE_PATIENCE_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function askStore(productId: ProductId) {
  const answer = await orSilence(entitlements.purchase(productId)).catch(async (error) => {
    await queuedPurchase.set(null);
    throw error;
  });
  if (answer === 'silence') return 'queued';
  await queuedPurchase.set(null);
  if (answer === 'purchased') notify({ kind: 'success', message: i18n.t('pro.welcome') });
  return answer;
}

export async function buy(productId: ProductId) {
  const outcome = await askStore(productId);
  if (outcome === 'queued') await queuedPurchase.set(productId);
  return outcome;
}

export async function retryQueuedPurchase() {
  const productId = queuedPurchase.get();
  if (!productId) return;
  // The first attempt may have gone through after all, and nobody should buy twice.
  if (isPro() && entitlements.current().productId === productId) await queuedPurchase.set(null);
  else await askStore(productId);
}

export async function restorePurchases() {
  const restored = await orSilence(entitlements.restore());
  if (restored === 'silence') throw new Problem('pro.unreachable');
  notify(
    restored.isPro
      ? { kind: 'success', message: i18n.t('pro.restored') }
      : { kind: 'info', message: i18n.t('pro.nothingToRestore') },
  );
}

/** Retries a queued purchase, and notices when Pro runs out while the app is open. Returns how to stop. */
export function startPro() {
  const retry = () => void attempt(retryQueuedPurchase);
  retry();
  // One long timer would not count the time that the device sleeps.
  const timers = [setInterval(refreshTier, EXPIRY_CHECK_MS), setInterval(retry, RETRY_MS)];
  return () => timers.forEach(clearInterval);
}
