import { canPickDirectories, pickedFolder } from '../folder/pickedFolder';
import { SYNC_FOLDER, type SyncPlace } from './types';

export const syncPlace = {
  ...pickedFolder('sync', SYNC_FOLDER),
  kind: canPickDirectories() ? 'picked' : 'none',
} satisfies SyncPlace;
