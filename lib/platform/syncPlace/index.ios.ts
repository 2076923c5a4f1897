import type { File } from 'expo-file-system';
import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
  CloudStorageScope,
  type CloudStorageError,
} from 'react-native-cloud-storage';
import { withoutPlaceholder } from '@/lib/model/freeName';
import type { Folder } from '../folder/types';
import { temporaryPlace } from '../share/folders';
import { SYNC_FOLDER, type SyncPlace } from './types';

const cloud = new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents });

const pathOf = (name: string) => `${SYNC_FOLDER}/${name}`;

/** The library moves bytes only from file to file, and wants a path, not an address. */
async function throughTemporaryFile<T>(work: (file: File, path: string) => Promise<T>) {
  const file = temporaryPlace('sync');
  try {
    return await work(file, decodeURIComponent(file.uri.replace('file://', '')));
  } finally {
    file.parentDirectory.delete();
  }
}

const folder: Folder = {
  list: async () => (await cloud.readdir(SYNC_FOLDER)).map(withoutPlaceholder),
  read: (name) =>
    throughTemporaryFile(async (file, path) => {
      try {
        await cloud.downloadFile(pathOf(name), path, CloudStorageScope.Documents);
        return await file.bytes();
      } catch (error) {
        if ((error as CloudStorageError).code !== CloudStorageErrorCode.FILE_NOT_FOUND) throw error;
        if (await cloud.exists(pathOf(`.${name}.icloud`))) await cloud.triggerSync(pathOf(name));
        return null;
      }
    }),
  write: (name, bytes) =>
    throughTemporaryFile((file, path) => {
      file.write(bytes);
      return cloud.uploadFile(pathOf(name), path, { mimeType: 'application/octet-stream' });
    }),
  async remove(name) {
    for (const path of [name, `.${name}.icloud`].map(pathOf)) if (await cloud.exists(path)) await cloud.unlink(path);
  },
};

export const syncPlace = {
  kind: 'iCloud',
  choose: async () => true,
  async open() {
    if (!(await cloud.isCloudAvailable())) return null;
    await cloud.mkdir(SYNC_FOLDER);
    return folder;
  },
  allow: async () => {},
} satisfies SyncPlace;
