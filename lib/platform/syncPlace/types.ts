import type { FolderPlace } from '../folder/types';

/** The subfolder that sync keeps to, in iCloud or in the folder that the user picked. */
export const SYNC_FOLDER = 'Offline Scanner Sync';

export interface SyncPlace extends FolderPlace {
  kind: 'iCloud' | 'picked' | 'none';
}
