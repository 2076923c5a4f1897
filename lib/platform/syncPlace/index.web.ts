import { browserFolder, nullOn } from '../folder/browserFolder';
import { canPickDirectories, pickedDirectory } from '../folder/pickedDirectory';
import { SYNC_FOLDER, type SyncPlace } from './types';

const picked = pickedDirectory('sync');

export const syncPlace = {
  ...picked,
  kind: canPickDirectories() ? 'picked' : 'none',
  async open() {
    const parent = await picked.open();
    if (!parent) return null;
    const directory =
      parent.name === SYNC_FOLDER
        ? parent
        : await parent.getDirectoryHandle(SYNC_FOLDER, { create: true }).catch(nullOn('NotFoundError'));
    return directory && browserFolder(directory);
  },
} satisfies SyncPlace;
