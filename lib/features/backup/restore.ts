import { Problem } from '@/lib/model/problem';
import { archives } from '@/lib/platform/archive';
import type { ArchiveSource } from '@/lib/platform/archive/types';
import { files } from '@/lib/platform/files';
import { newId } from '@/lib/platform/ids';
import { patchDocument, selectDocument } from '../library/documents';
import { write, type Database } from '../storage/database';
import { removeUnnamed } from '../storage/storedFiles';
import { SHARED_SCOPE, sourcesOf, type Row } from '../sync/rows';
import { putRows, selectRows } from '../sync/rowStore';
import { openBackup } from './openBackup';

async function restoreShared(db: Database, rows: Row[]) {
  const present = await selectRows(db, SHARED_SCOPE);
  const hasDefault = (kind: unknown) => present.some(({ values }) => values.is_default && values.kind === kind);
  for (const { table, values } of rows) if (table === 'signatures' && hasDefault(values.kind)) values.is_default = 0;
  await putRows(db, rows, 'keep', newId);
}

/** Returns whether the document came back. One that is still here keeps its later edits and redactions. */
async function restoreDocument(db: Database, id: string, rows: Row[]) {
  const present = await selectDocument(db, id);
  if (!present) await putRows(db, rows, 'keep', newId);
  else if (present.deletedAt && rows[0]?.values.deleted_at === null) await patchDocument(db, id, { deletedAt: null });
  else return false;
  return rows.length > 0;
}

/** Adds what the library lacks, all of it or nothing, and returns how many documents came back. */
export async function restoreFrom(source: ArchiveSource, onProgress: (fraction: number) => void) {
  const { manifest, readSource, readRows } = await openBackup(source);
  const copied: string[] = [];
  try {
    for (const [index, name] of manifest.sources.entries()) {
      if (!(await files.has(name))) {
        copied.push(name);
        await files.write(name, await readSource(name));
      }
      onProgress((index + 1) / (manifest.sources.length + 1));
    }
    const available = new Set(manifest.sources);
    return await write(async (db) => {
      let restored = 0;
      for (const scope of manifest.scopes) {
        const rows = await readRows(scope);
        if (!sourcesOf(rows).every((name) => available.has(name))) throw new Problem('backup.damaged');
        if (scope === SHARED_SCOPE) await restoreShared(db, rows);
        else if (await restoreDocument(db, scope, rows)) restored++;
      }
      return restored;
    });
  } finally {
    await removeUnnamed(copied);
  }
}

/** Null if the user cancels. */
export async function restorePicked(onProgress: (fraction: number) => void) {
  const source = await archives.pick();
  return source && restoreFrom(source, onProgress).finally(source.release);
}
