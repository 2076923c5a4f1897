import { create } from 'zustand';
import { session } from '@/lib/platform/session';
import { definePreference } from '../storage/preferences';
import { useSyncStatus } from '../sync/sync';

const QUIET_MS = 14 * 86_400_000;

export const lastBackup = definePreference<number | null>('lastBackup', null);
const lastPutOff = definePreference('backupPutOff', 0);

const useRisk = create(() => ({ atRisk: false, judgedAt: 0 }));

export async function judgeStorage() {
  useRisk.setState({ atRisk: !(await session.keepStorage()), judgedAt: Date.now() });
}

export const putOffBackup = () => lastPutOff.set(Date.now());

/** True where nothing else keeps a copy and a document is newer than the last backup, at most once a fortnight. */
export function useBackupIsDue(newestDocumentAt: number) {
  const { atRisk, judgedAt } = useRisk();
  const synced = useSyncStatus(({ state }) => state === 'upToDate' || state === 'syncing');
  const backedUpAt = lastBackup.useValue() ?? 0;
  const quietUntil = Math.max(backedUpAt, lastPutOff.useValue()) + QUIET_MS;
  return atRisk && !synced && newestDocumentAt > backedUpAt && judgedAt > quietUntil;
}
