import { browserFolder, fileIn, nullOn } from '../folder/browserFolder';
import type { FileStore } from './types';

const addresses = new Map<string, string>();

const directory = async () => (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
const folder = async () => browserFolder(await directory());
const open = async (name: string) => fileIn(await directory(), name);

function forgetAddress(name: string) {
  URL.revokeObjectURL(addresses.get(name) ?? '');
  addresses.delete(name);
}

export const files = {
  async write(name, bytes) {
    await (await folder()).write(name, bytes);
    forgetAddress(name);
  },
  read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),
  has: async (name) => !!(await open(name).catch(nullOn('NotFoundError')))?.size,
  size: async (name) => (await open(name)).size,
  async remove(name) {
    forgetAddress(name);
    await (await folder()).remove(name);
  },
  list: async () => (await folder()).list(),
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
