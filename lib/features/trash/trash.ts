import { addDays } from 'date-fns';
import { desc, isNotNull } from 'drizzle-orm';
import type { Document } from '@/lib/model/document';
import { purgeDocuments } from '../library/documents';
import { read } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { documents } from '../storage/tables';

export const DAYS_KEPT = 30;
const DAY_MS = 86_400_000;

export type DeletedDocument = Document & { deletedAt: number };

export const readDeleted = () =>
  read((db) =>
    db.select().from(documents).where(isNotNull(documents.deletedAt)).orderBy(desc(documents.deletedAt)),
  ) as Promise<DeletedDocument[]>;

export const deletedQuery = () => liveQuery(['deleted'], [documents], readDeleted);

/** A part of a day counts as one. At 0 the next launch removes the document. */
export function daysLeft({ deletedAt }: DeletedDocument, now = Date.now()) {
  const days = Math.ceil((addDays(deletedAt, DAYS_KEPT).getTime() - now) / DAY_MS);
  return Math.max(0, Math.min(DAYS_KEPT, days));
}

async function purgeDeleted(isDue: (document: DeletedDocument) => boolean) {
  const due = (await readDeleted()).filter(isDue);
  if (due.length > 0) await purgeDocuments(due.map(({ id }) => id));
}

/** Removes these documents for good, unless they have been restored meanwhile. */
export function deleteNow(ids: string[]) {
  const chosen = new Set(ids);
  return purgeDeleted(({ id }) => chosen.has(id));
}

export const purgeExpired = () => purgeDeleted((document) => daysLeft(document) === 0);
