import pLimit from 'p-limit';
import { create } from 'zustand';
import { searchFolder } from '@/lib/platform/searchFolder';
import { onDocumentChange } from '../library/documentChanges';
import { definePreference } from '../storage/preferences';
import { removeCopies, updateCopies } from './mirror';

const AFTER_EDIT_MS = 1500;

export const systemSearchSetting = definePreference('systemSearch', false);

type Status = { state: 'off' | 'updating' | 'upToDate' | 'unreachable' } | { state: 'failed'; error: unknown };

export const useSystemSearchStatus = create<Status>(() => ({ state: 'off' }));

const oneAtATime = pLimit(1);
let running = new AbortController();

async function runUpdate(signal: AbortSignal): Promise<Status> {
  if (!systemSearchSetting.get()) return { state: 'off' };
  const folder = await searchFolder.open();
  if (!folder) return { state: 'unreachable' };
  useSystemSearchStatus.setState({ state: 'updating' }, true);
  await updateCopies(folder, signal);
  return { state: signal.aborted ? 'updating' : 'upToDate' };
}

function update() {
  running.abort();
  const { signal } = (running = new AbortController());
  const failed = (error: unknown): Status => ({ state: 'failed', error });
  void oneAtATime(async () => useSystemSearchStatus.setState(await runUpdate(signal).catch(failed), true));
}

export const resumeSystemSearch = () => searchFolder.allow().then(update);

export async function turnSystemSearchOn() {
  if (await searchFolder.choose()) await systemSearchSetting.set(true).then(update);
}

/** Takes the copies away too, since nothing would keep their redactions current. False if the folder is out of reach. */
export async function turnSystemSearchOff() {
  await searchFolder.allow();
  const folder = await searchFolder.open();
  await systemSearchSetting.set(false);
  update();
  if (folder) await oneAtATime(() => removeCopies(folder));
  return folder !== null;
}

export function startSystemSearch() {
  let afterEdit: ReturnType<typeof setTimeout>;
  onDocumentChange(() => {
    if (!systemSearchSetting.get()) return;
    running.abort();
    clearTimeout(afterEdit);
    afterEdit = setTimeout(update, AFTER_EDIT_MS);
  });
  update();
}
