import { get, set } from 'idb-keyval';
import { browserFolder, nullOn } from './browserFolder';
import type { FolderPlace } from './types';

const WRITING = { mode: 'readwrite' } as const;

/** Safari and Firefox cannot pick folders. */
export const canPickDirectories = () => 'showDirectoryPicker' in window;

/** A folder that the user picks once in a browser, remembered under `key`. With `subfolder`, the app keeps to that within it. */
export const pickedFolder = (key: string, subfolder?: string): FolderPlace => ({
  async choose() {
    const directory = await showDirectoryPicker(WRITING).catch(nullOn('AbortError'));
    if (directory) await set(key, directory);
    return directory !== null;
  },
  async open() {
    const picked = await get<FileSystemDirectoryHandle>(key);
    if (!picked || (await picked.queryPermission(WRITING)) !== 'granted') return null;
    if (!subfolder || picked.name === subfolder) return browserFolder(picked);
    return picked.getDirectoryHandle(subfolder, { create: true }).then(browserFolder, nullOn('NotFoundError'));
  },
  allow: async () => void (await (await get<FileSystemDirectoryHandle>(key))?.requestPermission(WRITING)),
});
