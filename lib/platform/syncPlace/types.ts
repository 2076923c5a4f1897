import type { Folder } from '../folder/types';

/** The subfolder that sync keeps to, in iCloud or in the folder that the user picked. */
export const SYNC_FOLDER = 'Offline Scanner Sync';

export interface SyncPlace {
  kind: 'iCloud' | 'picked' | 'none';
  /** Lets the user pick the place, where there is a choice. False if they cancel. */
  choose(): Promise<boolean>;
  /** Null while the place cannot be reached. */
  open(): Promise<Folder | null>;
  /** Asks again for access that has lapsed. */
  allow(): Promise<void>;
}
