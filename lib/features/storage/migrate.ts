import { Problem } from '@/lib/model/problem';
import type { Connection } from '@/lib/platform/database/types';
import { library } from './migrations/001-library';
import { changeStamps } from './migrations/002-change-stamps';
import { search } from './migrations/003-search';
import { filing } from './migrations/004-filing';
import { waitingPhotos } from './migrations/005-waiting-photos';

/** A released migration never changes: add another. The schema's version is how many have run. */
const MIGRATIONS = [library, changeStamps, search, filing, waitingPhotos];

/** Brings the schema up to date and returns the version that it found: 0 for a new database. */
export async function migrate(connection: Connection) {
  const version = Number((await connection.query('PRAGMA user_version', []))[0][0]);
  if (version > MIGRATIONS.length) throw new Problem('common.newerLibrary');
  if (version < MIGRATIONS.length) {
    const steps = MIGRATIONS.slice(version).join('\n');
    await connection.script(`BEGIN IMMEDIATE; ${steps} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
  }
  return version;
}
