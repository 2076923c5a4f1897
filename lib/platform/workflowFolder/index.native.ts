import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFolder, writeInto } from '../share/folders';
import type { WorkflowFolder } from './types';

/** iOS forgets a folder when the app ends. Android's grant lasts, so its address is kept in a file. */
const thisLaunch = new Map<string, Directory>();
const addressFile = (key: string) => new File(Paths.document, `${encodeURIComponent(key)}.folder`);

function remembered(key: string) {
  const folder = thisLaunch.get(key) ?? (addressFile(key).exists ? new Directory(addressFile(key).textSync()) : null);
  return folder?.exists ? folder : null;
}

export const workflowFolder = {
  async choose(key) {
    const folder = await pickFolder();
    if (folder) thisLaunch.set(key, folder);
    if (folder && Platform.OS === 'android') addressFile(key).write(folder.uri);
    return folder !== null;
  },
  async save(key, file) {
    const folder = remembered(key);
    if (folder) writeInto(folder, [file]);
    return folder !== null;
  },
} satisfies WorkflowFolder;
