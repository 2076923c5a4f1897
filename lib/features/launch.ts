import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { documentPicker } from '@/lib/platform/documentPicker';
import { keepInstalled } from '@/lib/platform/installation';
import { photoPicker } from '@/lib/platform/photoPicker';
import { session } from '@/lib/platform/session';
import { startPro } from './pro/purchases';
import { judgeStorage } from './backup/reminder';
import { resumeArrivals } from './capture/arrivals';
import { clearTemporaryFiles } from './export/deliver';
import { startFiling } from './filing/filing';
import { attempt, notify } from './notices/notices';
import { startReading } from './reading/queue';
import { startSync } from './sync/sync';
import { startIndexing } from './search/searchIndex';
import { startSystemSearch } from './systemSearch/systemSearch';
import { purgeExpired } from './trash/trash';
import { followLanguageSetting } from './settings/language';
import { openLibrary } from './storage/openLibrary';

export type Launch = { state: 'opening' | 'openElsewhere' | 'ready' } | { state: 'failed'; error: unknown };

export const useLaunch = create<Launch>(() => ({ state: 'opening' }));

async function open() {
  followLanguageSetting();
  await session.claimLibrary(() => useLaunch.setState({ state: 'openElsewhere' }));
  await openLibrary();
  clearTemporaryFiles();
  void judgeStorage();
  startPro();
  await resumeArrivals();
  startReading();
  startIndexing();
  startFiling();
  startSync();
  startSystemSearch();
  keepInstalled(() => notify({ kind: 'info', message: i18n.t('desktop.updateWaits') })).catch(console.warn);
  documentPicker.clearLeftovers();
  await attempt(purgeExpired);
  photoPicker.clearLeftovers();
}

let launched: Promise<void> | undefined;

/** Opens the library and starts the work that goes on behind the screens. */
export const launch = () =>
  (launched ??= open().then(
    () => useLaunch.setState({ state: 'ready' }),
    (error) => useLaunch.setState({ state: 'failed', error }),
  ));
