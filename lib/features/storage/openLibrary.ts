import { files } from '@/lib/platform/files';
import { openDatabase } from './database';
import { definePreference, loadPreferences } from './preferences';
import { sweepFiles } from './storedFiles';

/** Files found beside a new database may be all that is left of a library, so from then on nothing is swept. */
const ownsEveryFile = definePreference('ownsEveryFile', false);

export async function openLibrary() {
  const { isNew } = await openDatabase();
  await loadPreferences();
  if (isNew) await ownsEveryFile.set((await files.list()).length === 0);
  else if (ownsEveryFile.get()) await sweepFiles();
}
