import { format } from 'date-fns';
import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { Problem } from '@/lib/model/problem';
import { read, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { entitlementRecord } from './entitlement';
import { entitlements } from './localStore';

// Every limit of the free tier is decided here. Features ask, not screens, so no route or link gets round one.

export const FREE_LIMITS = { recognisedPages: 5, signedDocuments: 3, signatures: 1 };

export const isPro = () => entitlements.current().isPro;

const useTier = create(() => ({ pro: isPro() }));

/** Tells listeners if the tier is no longer what they last heard. */
export const refreshTier = () => useTier.setState({ pro: isPro() });
entitlementRecord.onChange(refreshTier);

export const onTierChange = (listener: (pro: boolean) => void) =>
  useTier.subscribe((now, before) => now.pro !== before.pro && listener(now.pro));

export const useIsPro = () => useSyncExternalStore(onTierChange, isPro);

/** The limit that the user met, for the Paywall to name. */
export type PaywallReason = 'signing' | 'signatures';

/** Features know no routes: `PaywallHost` listens to this. */
export const paywallRequests = create<{ reason?: PaywallReason }>(() => ({}));

export const openPaywall = (reason?: PaywallReason) => paywallRequests.setState({ reason });

/** For a free user, opens the Paywall and throws. */
export function requirePro(reason?: PaywallReason) {
  if (isPro()) return;
  openPaywall(reason);
  throw new Problem('pro.required');
}

export const mayRecognise = (pageCount: number) => pageCount <= FREE_LIMITS.recognisedPages || isPro();

export function requireSignatureSlot(kind: 'signature' | 'initials', savedCount: number) {
  if (kind === 'initials' || savedCount >= FREE_LIMITS.signatures) requirePro('signatures');
}

/** It names no foreign key: deleting a signed document gives no turn back. */
export const signingUsage = sqliteTable('signing_usage', { monthKey: text().notNull(), documentId: text().notNull() });

const thisMonth = () => format(Date.now(), 'yyyy-MM');

async function signedThisMonth(db: Database) {
  const rows = await db.select().from(signingUsage).where(eq(signingUsage.monthKey, thisMonth()));
  return rows.map((row) => row.documentId);
}

/** Throws as `claimSigning` would, without counting the document. For asking before the user draws or types. */
export async function requireSigning(db: Database, documentId: string) {
  const signed = await signedThisMonth(db);
  if (!signed.includes(documentId) && signed.length >= FREE_LIMITS.signedDocuments) requirePro('signing');
}

/** Counts a document as signed this month. Call it in the transaction that places a signature or a form fill. */
export async function claimSigning(db: Database, documentId: string) {
  if (isPro()) return;
  await requireSigning(db, documentId);
  await db.insert(signingUsage).values({ monthKey: thisMonth(), documentId }).onConflictDoNothing();
}

export const signingUsageQuery = () =>
  liveQuery(['signingUsage', thisMonth()], [signingUsage], async () => (await read(signedThisMonth)).length);
