import { z } from 'zod';
import { definePreference } from '../storage/preferences';

export const PRODUCTS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCTS)[number];

/** Times are milliseconds since 1970. `isPro` is what the store granted: `isActive` also asks whether it has run out. */
export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.enum(PRODUCTS).nullable(),
  expiresAt: z.number().nullable(),
  source: z.enum(['subscription', 'lifetime', 'none']),
  /** Kept after the trial, which is given once. */
  trialEndsAt: z.number().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

const FREE: Entitlement = { isPro: false, productId: null, expiresAt: null, source: 'none', trialEndsAt: null };

export const entitlementRecord = definePreference('entitlement', FREE);

const endOf = ({ isPro, expiresAt }: Entitlement) => (isPro ? (expiresAt ?? Infinity) : -Infinity);

export const isActive = (entitlement: Entitlement, now = Date.now()) => now < endOf(entitlement);

/** Takes over a record from a purchase or another device, unless this device's own lasts as long. */
export async function adoptEntitlement(other: Entitlement) {
  const own = entitlementRecord.get();
  if (endOf(other) <= endOf(own)) return;
  await entitlementRecord.set({ ...other, trialEndsAt: other.trialEndsAt ?? own.trialEndsAt });
}
