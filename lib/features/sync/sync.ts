import pLimit from 'p-limit';
import { create } from 'zustand';
import { files } from '@/lib/platform/files';
import { newId } from '@/lib/platform/ids';
import { syncPlace } from '@/lib/platform/syncPlace';
import { entitlementRecord } from '../pro/entitlement';
import { isPro, onTierChange, requirePro } from '../pro/limits';
import { alsoRestoreFrom } from '../pro/localStore';
import { forgetDeleted, onWrite, read, write } from '../storage/database';
import { definePreference } from '../storage/preferences';
import { releaseFiles } from '../storage/storedFiles';
import { adoptPurchases, sharePurchase } from './proRecord';
import { syncOnce, type Replica } from './replica';
import { TABLES } from './rows';

const POLL_MS = 10_000;
/** Long enough that a run of strokes becomes one entry. */
const AFTER_EDIT_MS = 2000;

export type SyncStatus =
  | { state: 'off' | 'syncing' | 'upToDate' | 'needsPro' | 'unreachable' }
  | { state: 'waiting'; count: number }
  | { state: 'failed'; error: unknown };

export const syncSetting = definePreference('syncEnabled', false);
const deviceName = definePreference<string | null>('syncDevice', null);

export const useSyncStatus = create<SyncStatus>(() => ({ state: 'off' }));

const shortId = () => newId().replaceAll('-', '').slice(0, 12);
const oneAtATime = pLimit(1);
let actor: string;

async function ownReplica(): Promise<Replica> {
  if (!deviceName.get()) await deviceName.set(shortId());
  const release: Replica['release'] = (former) => releaseFiles(former).then(forgetDeleted);
  return { device: deviceName.get()!, actor: (actor ??= shortId()), read, write, files, newId, release };
}

async function runRound(): Promise<SyncStatus> {
  if (!syncSetting.get()) return { state: 'off' };
  if (!isPro()) return { state: 'needsPro' };
  const folder = await syncPlace.open();
  if (!folder) return { state: 'unreachable' };
  if (useSyncStatus.getState().state === 'off') useSyncStatus.setState({ state: 'syncing' }, true);
  await sharePurchase(folder);
  const count = await syncOnce(await ownReplica(), folder);
  return count > 0 ? { state: 'waiting', count } : { state: 'upToDate' };
}

/** Never rejects: what went wrong shows in the status, and the changes stay queued. */
export const syncNow = () =>
  oneAtATime(async () =>
    useSyncStatus.setState(await runRound().catch((error) => ({ state: 'failed' as const, error })), true),
  );

/** Call it from a press: the desktop asks for a folder. */
export async function turnSyncOn() {
  requirePro();
  if (!(await syncPlace.choose())) return;
  await syncSetting.set(true);
  void syncNow();
}

export const turnSyncOff = () => syncSetting.set(false).then(syncNow);

export const resumeSync = () => syncPlace.allow().then(syncNow);

/** Returns how to stop. */
export function startSync() {
  alsoRestoreFrom(async () => {
    const folder = await syncPlace.open();
    if (folder) await adoptPurchases(folder);
    return entitlementRecord.get();
  });
  const soon = () => void (oneAtATime.pendingCount === 0 && syncNow());
  let afterEdit: ReturnType<typeof setTimeout>;
  const poll = setInterval(soon, POLL_MS);
  const stops = [
    onTierChange(soon),
    onWrite((written) => {
      if (!syncSetting.get() || !TABLES.some((table) => written.has(table))) return;
      clearTimeout(afterEdit);
      afterEdit = setTimeout(soon, AFTER_EDIT_MS);
    }),
  ];
  soon();
  return () => {
    clearInterval(poll);
    clearTimeout(afterEdit);
    stops.forEach((stop) => stop());
  };
}
