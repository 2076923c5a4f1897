import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { pickFolder } from '../share/folders';
import { ZIP_TYPE, type Archives } from './types';

export const archives = {
  async create(name) {
    const file = (await pickFolder())?.createFile(name, ZIP_TYPE);
    return file ? { writable: file.writableStream(), finish: async () => {}, abandon: () => file.delete() } : null;
  },
  async pick() {
    const { assets } = await getDocumentAsync({
      type: [ZIP_TYPE, 'application/x-zip-compressed'],
      copyToCacheDirectory: true,
    });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    const handle = copy.open(FileMode.ReadOnly);
    return {
      size: copy.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      release() {
        handle.close();
        copy.delete();
      },
    };
  },
} satisfies Archives;
