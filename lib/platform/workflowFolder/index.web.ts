import { freeName } from '@/lib/model/freeName';
import { canPickDirectories, pickedFolder } from '../folder/pickedFolder';
import { share } from '../share';
import type { WorkflowFolder } from './types';

/** A browser that cannot pick folders saves into its downloads. */
export const workflowFolder = {
  choose: async (key) => !canPickDirectories() || pickedFolder(key).choose(),
  async save(key, file) {
    if (!canPickDirectories()) return share.save([file]);
    const folder = await pickedFolder(key).open();
    await folder?.write(freeName(file.name, await folder.list()), file.bytes);
    return folder !== null;
  },
} satisfies WorkflowFolder;
