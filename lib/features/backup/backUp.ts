import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { format } from 'date-fns';
import { eq } from 'drizzle-orm';
import { i18n } from '@/lib/i18n';
import type { Bytes } from '@/lib/model/bytes';
import { archives } from '@/lib/platform/archive';
import { files } from '@/lib/platform/files';
import { read } from '../storage/database';
import { documents } from '../storage/tables';
import { encodeJson } from '../sync/folderLayout';
import { SHARED_SCOPE, sourcesOf } from '../sync/rows';
import { selectRows } from '../sync/rowStore';
import { BACKUP_FORMAT, MANIFEST, recordsPath, sourcePath, yielding, type Manifest } from './format';
import { lastBackup } from './reminder';

export async function writeBackup(writable: WritableStream<Uint8Array>, onProgress: (fraction: number) => void) {
  const zip = new ZipWriter(writable, { level: 0 });
  const add = (path: string, bytes: Bytes) => zip.add(path, new Uint8ArrayReader(bytes), yielding);
  const saved = await read((db) => db.select({ id: documents.id }).from(documents).where(eq(documents.isDraft, false)));
  const scopes = [SHARED_SCOPE, ...saved.map(({ id }) => id)];
  const sources = new Set<string>();

  for (const [index, scope] of scopes.entries()) {
    const rows = await read((db) => selectRows(db, scope));
    await add(recordsPath(scope), encodeJson(rows));
    for (const name of sourcesOf(rows).filter((source) => !sources.has(source))) {
      await add(sourcePath(name), await files.read(name));
      sources.add(name);
    }
    onProgress((index + 1) / scopes.length);
  }
  await add(
    MANIFEST,
    encodeJson({ format: BACKUP_FORMAT, createdAt: Date.now(), scopes, sources: [...sources] } satisfies Manifest),
  );
  await zip.close();
}

/** Saves the whole library as one ZIP. False if the user cancels. */
export async function backUp(onProgress: (fraction: number) => void) {
  const startedAt = Date.now();
  const sink = await archives.create(`${i18n.t('backup.fileName')} ${format(startedAt, 'yyyy-MM-dd HH.mm.ss')}.zip`);
  if (!sink) return false;
  try {
    await writeBackup(sink.writable, onProgress);
    await sink.finish();
  } catch (error) {
    sink.abandon();
    throw error;
  }
  await lastBackup.set(startedAt);
  return true;
}
