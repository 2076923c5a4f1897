import { Problem } from '@/lib/model/problem';
import type { FileStore } from './types';

const addresses = new Map<string, string>();

const folder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
const open = async (name: string) => (await (await folder()).getFileHandle(name)).getFile();
const isNamed = (error: unknown, name: string) => error instanceof DOMException && error.name === name;

function forgetAddress(name: string) {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export const files = {
  async write(name, bytes) {
    try {
      const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
      forgetAddress(name);
    } catch (error) {
      throw isNamed(error, 'QuotaExceededError') ? new Problem('common.notEnoughSpace') : error;
    }
  },
  read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),
  // A file stays empty until its stream is closed.
  has: (name) =>
    open(name).then(
      (file) => file.size > 0,
      (error) => (isNamed(error, 'NotFoundError') ? false : Promise.reject(error)),
    ),
  async remove(name) {
    forgetAddress(name);
    await (await folder()).removeEntry(name).catch((error) => isNamed(error, 'NotFoundError') || Promise.reject(error));
  },
  async list() {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  async uri(name) {
    const address = addresses.get(name) ?? URL.createObjectURL(await open(name));
    addresses.set(name, address);
    return address;
  },
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
} satisfies FileStore;
