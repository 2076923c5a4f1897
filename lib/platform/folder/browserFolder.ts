import { Problem } from '@/lib/model/problem';
import type { Folder } from './types';

export const isNamed = (error: unknown, name: string) => error instanceof DOMException && error.name === name;

/** A handler for `catch` that turns one kind of failure into null. */
export const nullOn = (name: string) => (error: unknown) => (isNamed(error, name) ? null : Promise.reject(error));

export const fileIn = async (directory: FileSystemDirectoryHandle, name: string) =>
  (await directory.getFileHandle(name)).getFile();

/** A directory of the browser's own storage, or one that the user picked. A file stays empty until it is whole. */
export const browserFolder = (directory: FileSystemDirectoryHandle): Folder => ({
  async list() {
    const names = [];
    for await (const name of directory.keys()) names.push(name);
    return names;
  },
  read: (name) =>
    fileIn(directory, name)
      .then(async (file) => new Uint8Array(await file.arrayBuffer()))
      .catch(nullOn('NotFoundError')),
  async write(name, bytes) {
    try {
      const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    } catch (error) {
      throw isNamed(error, 'QuotaExceededError') ? new Problem('common.notEnoughSpace') : error;
    }
  },
  remove: async (name) => void (await directory.removeEntry(name).catch(nullOn('NotFoundError'))),
});
