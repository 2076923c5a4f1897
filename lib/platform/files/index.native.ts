import { Directory, File, Paths } from 'expo-file-system';
import { Problem } from '@/lib/model/problem';
import type { FileStore } from './types';

function folder() {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

const fileAt = (name: string) => new File(folder(), name);

export const files = {
  async write(name, bytes) {
    if (Paths.availableDiskSpace < bytes.length) throw new Problem('common.notEnoughSpace');
    const partial = fileAt(`${name}.partial`);
    partial.write(bytes);
    partial.moveSync(fileAt(name), { overwrite: true });
  },
  read: (name) => fileAt(name).bytes(),
  has: async (name) => fileAt(name).exists,
  size: async (name) => fileAt(name).size,
  async remove(name) {
    const file = fileAt(name);
    if (file.exists) file.delete();
  },
  list: async () =>
    folder()
      .list()
      .map((entry) => entry.name),
  uri: async (name) => fileAt(name).uri,
  freeBytes: async () => Paths.availableDiskSpace,
} satisfies FileStore;
