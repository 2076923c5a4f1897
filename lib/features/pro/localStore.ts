import { addDays, addMonths, addYears } from 'date-fns';
import { i18n } from '@/lib/i18n';
import { pickLanguage, type Language } from '@/lib/i18n/languages';
import { Problem } from '@/lib/model/problem';
import { adoptEntitlement, entitlementRecord, isActive, PRODUCTS } from './entitlement';
import type { Entitlement, ProductId } from './entitlement';
import type { EntitlementService } from './entitlementService';

declare global {
  /** Tests set this to decide how a purchase goes. */
  var localStoreAnswer: 'succeed' | 'cancel' | 'fail' | 'hang' | undefined;
}

const TRIAL_DAYS = 7;
const EUROS = { currency: 'EUR', monthly: 4.99, yearly: 29.99, lifetime: 79.99 };
const PRICES: Record<Language, { currency: string } & Record<ProductId, number>> = {
  en: { currency: 'USD', monthly: 4.99, yearly: 29.99, lifetime: 79.99 },
  de: EUROS,
  es: EUROS,
  fr: EUROS,
  nl: EUROS,
  'pt-BR': { currency: 'BRL', monthly: 14.9, yearly: 89.9, lifetime: 249.9 },
};

const trialDaysOf = (productId: ProductId) =>
  productId === 'yearly' && entitlementRecord.get().trialEndsAt === null ? TRIAL_DAYS : 0;

/** Nothing is charged, so nothing renews: a trial or a term simply ends. */
function grant(productId: ProductId): Entitlement {
  const granted = { isPro: true, productId, trialEndsAt: null };
  if (productId === 'lifetime') return { ...granted, source: 'lifetime', expiresAt: null };
  const start = Math.max(Date.now(), entitlementRecord.get().expiresAt ?? 0);
  const trialEndsAt = trialDaysOf(productId) > 0 ? addDays(start, TRIAL_DAYS).getTime() : null;
  const termEnd = (productId === 'monthly' ? addMonths : addYears)(start, 1).getTime();
  return { ...granted, source: 'subscription', trialEndsAt, expiresAt: trialEndsAt ?? termEnd };
}

const otherPlaces = new Set<() => Promise<Entitlement | null>>();

/** Adds a place where Restore Purchases looks for the record of a purchase made on another device. */
export const alsoRestoreFrom = (look: () => Promise<Entitlement | null>) => void otherPlaces.add(look);

/** The store that ships: it keeps its record on the device and takes no money. */
export const entitlements: EntitlementService = {
  async getOffers() {
    const language = pickLanguage([i18n.language]);
    const { currency, ...amounts } = PRICES[language];
    const money = new Intl.NumberFormat(language, { style: 'currency', currency });
    return PRODUCTS.map((productId) => ({
      productId,
      price: money.format(amounts[productId]),
      trialDays: trialDaysOf(productId),
    }));
  },
  async purchase(productId) {
    const answer = globalThis.localStoreAnswer;
    if (answer === 'hang') return new Promise(() => {});
    if (answer === 'fail') throw new Problem('pro.refused');
    if (answer === 'cancel') return 'cancelled';
    await adoptEntitlement(grant(productId));
    return 'purchased';
  },
  async restore() {
    for (const look of otherPlaces) {
      const found = await look();
      if (found) await adoptEntitlement(found);
    }
    return entitlements.current();
  },
  current() {
    const record = entitlementRecord.get();
    return { ...record, isPro: isActive(record) };
  },
};
