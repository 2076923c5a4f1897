import { get, set } from 'idb-keyval';
import { nullOn } from './browserFolder';

const WRITING = { mode: 'readwrite' } as const;

/** Safari and Firefox cannot pick folders. */
export const canPickDirectories = () => 'showDirectoryPicker' in window;

/** A directory that the user picks once in a browser, remembered under `key`. Picking and allowing need a press. */
export const pickedDirectory = (key: string) => ({
  /** False if the user cancels. */
  async choose() {
    const directory = await showDirectoryPicker(WRITING).catch(nullOn('AbortError'));
    if (directory) await set(key, directory);
    return directory !== null;
  },
  /** Null if none was picked, or the browser wants to ask again first. */
  async open() {
    const directory = await get<FileSystemDirectoryHandle>(key);
    return directory && (await directory.queryPermission(WRITING)) === 'granted' ? directory : null;
  },
  allow: async () => void (await (await get<FileSystemDirectoryHandle>(key))?.requestPermission(WRITING)),
});
