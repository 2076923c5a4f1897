import { Reader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/lib/zip-core-custom.js';
import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import type { ArchiveSource } from '@/lib/platform/archive/types';
import { decodeJson } from '../sync/folderLayout';
import { BACKUP_FORMAT, MANIFEST, manifestSchema, recordsPath, recordsSchema, sourcePath, yielding } from './format';

class SourceReader extends Reader<ArchiveSource> {
  constructor(private readonly source: ArchiveSource) {
    super(source);
    this.size = source.size;
  }

  override readUint8Array(offset: number, length: number) {
    return this.source.read(offset, Math.min(length, this.size - offset));
  }
}

async function orDamaged<T>(work: () => Promise<T>) {
  try {
    return await work();
  } catch {
    throw new Problem('backup.damaged');
  }
}

/** Whatever is missing, fails its checksum or has the wrong shape throws `backup.damaged`. */
export async function openBackup(source: ArchiveSource) {
  const listing = await orDamaged(() => new ZipReader(new SourceReader(source)).getEntries());
  const entries = new Map(listing.flatMap((entry) => (entry.directory ? [] : [[entry.filename, entry] as const])));
  if (!entries.has(MANIFEST)) throw new Problem('backup.notABackup');

  const bytesOf = (path: string) =>
    orDamaged(
      () => entries.get(path)!.getData(new Uint8ArrayWriter(), { checkSignature: true, ...yielding }) as Promise<Bytes>,
    );
  const manifest = await orDamaged(async () => manifestSchema.parse(decodeJson(await bytesOf(MANIFEST))));
  if (manifest.format > BACKUP_FORMAT) throw new Problem('backup.newerFormat');
  return {
    manifest,
    readSource: (name: string) => bytesOf(sourcePath(name)),
    readRows: (scope: string) =>
      orDamaged(async () => recordsSchema.parse(decodeJson(await bytesOf(recordsPath(scope))))),
  };
}
