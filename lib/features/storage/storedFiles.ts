import { sql } from 'drizzle-orm';
import type { Bytes } from '@/lib/model/bytes';
import type { Page } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { newId } from '@/lib/platform/ids';
import { read } from './database';
import { pages, waitingPhotos } from './tables';

// A file's name starts with its key: a source's own id, or the revision of the page that it was derived from.
const keyOf = (name: string) => name.split('.')[0];

/** Stores an original photo or PDF, which is never changed afterwards, and returns its name. */
export async function storeSource(bytes: Bytes, kind: 'photo' | 'pdf') {
  const name = `${newId()}.${kind}`;
  await files.write(name, bytes);
  return name;
}

/** The name of a file that can be made again from the page's source, such as `thumbnail.jpg`. */
export const derivedFile = (page: Pick<Page, 'revision'>, what: string) => `${page.revision}.${what}`;

export const keysOf = (page: Pick<Page, 'revision' | 'source'>) => [page.revision, keyOf(page.source.file)];

/** Removes those of the files that no row names. */
export async function removeUnnamed(names: string[]) {
  const named = await read(async (db) => {
    const rows = await db
      .select({ revision: pages.revision, file: sql<string>`${pages.source} ->> 'file'` })
      .from(pages);
    const waiting = await db.select({ file: waitingPhotos.file }).from(waitingPhotos);
    return new Set([...rows.map(({ revision }) => revision), ...[...rows, ...waiting].map(({ file }) => keyOf(file))]);
  });
  await Promise.all(names.filter((name) => !named.has(keyOf(name))).map((name) => files.remove(name)));
}

/** Removes the files of pages that are gone or changed, except those that another page shares. */
export async function releaseFiles(former: Pick<Page, 'revision' | 'source'>[]) {
  const keys = new Set(former.flatMap(keysOf));
  await removeUnnamed((await files.list()).filter((name) => keys.has(keyOf(name))));
}

/** Removes what a crash left behind. Only safe at launch, while no file is waiting for its row. */
export const sweepFiles = async () => removeUnnamed(await files.list());
