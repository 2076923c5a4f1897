import { and, eq, isNull } from 'drizzle-orm';
import { sqliteTable, integer, text } from 'drizzle-orm/sqlite-core';
import type { Folder } from '@/lib/platform/folder/types';
import { freeName } from '@/lib/model/freeName';
import { exportPdf } from '../export/exportPdf';
import { read, write } from '../storage/database';
import { documents } from '../storage/tables';
import { scopes } from '../sync/stateStore';

/** The PDFs that the app has put into the folder. It touches no other file there. */
const copies = sqliteTable('search_copies', {
  name: text().primaryKey(),
  documentId: text().notNull(),
  /** The document's change stamp when the copy was made; 0 until the file is whole. */
  stamp: integer().notNull(),
});

const readWanted = () =>
  read((db) =>
    db
      .select({ id: documents.id, stamp: scopes.stamp })
      .from(documents)
      .innerJoin(scopes, eq(scopes.id, documents.id))
      .where(and(eq(documents.isDraft, false), eq(documents.passwordProtected, false), isNull(documents.deletedAt))),
  );

/** Removes every copy that is not of a wanted document as it is now, and returns the ids of those that remain. */
async function removeStale(folder: Folder, wanted: Map<string, number>) {
  const names = new Set(await folder.list());
  const current = new Set<string>();
  for (const { name, documentId, stamp } of await read((db) => db.select().from(copies))) {
    if (names.has(name) && wanted.get(documentId) === stamp) current.add(documentId);
    else {
      await folder.remove(name);
      await write((db) => db.delete(copies).where(eq(copies.name, name)));
    }
  }
  return current;
}

export const removeCopies = (folder: Folder) => removeStale(folder, new Map());

async function addCopy(folder: Folder, documentId: string, stamp: number, signal: AbortSignal) {
  const file = await exportPdf(documentId, { signal });
  if (signal.aborted) return;
  const name = freeName(file.name, await folder.list());
  // Recorded first, so that a crash cannot leave a copy that a later redaction would miss.
  await write((db) => db.insert(copies).values({ name, documentId, stamp: 0 }));
  await folder.write(name, file.bytes);
  await write((db) => db.update(copies).set({ stamp }).where(eq(copies.name, name)));
}

/** Outdated copies all go before any new one is made: they may show what has since been redacted. */
export async function updateCopies(folder: Folder, signal: AbortSignal) {
  const wanted = new Map((await readWanted()).map(({ id, stamp }) => [id, stamp]));
  const current = await removeStale(folder, wanted);
  const failures: unknown[] = [];
  for (const [id, stamp] of wanted) {
    if (signal.aborted) return;
    if (!current.has(id)) await addCopy(folder, id, stamp, signal).catch((error) => failures.push(error));
  }
  if (failures.length > 0 && !signal.aborted) throw failures[0];
}
