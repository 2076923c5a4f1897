import { eq } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { i18n } from '@/lib/i18n';
import type { Document } from '@/lib/model/document';
import type { Facts } from '@/lib/model/paperwork/analyse';
import { patchDocument, selectDocument } from '../library/documents';
import { fallbackTitle } from '../library/titles';
import { requirePro } from '../pro/limits';
import { read, write, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { documents, flag } from '../storage/tables';

/** One row for each document that has been filed. */
export const receipts = sqliteTable('receipts', {
  id: text().primaryKey(),
  total: text(),
  currency: text(),
  tax: text(),
  confirmed: flag(),
});

export interface Filed {
  document: Document;
  facts: Facts;
  isFiled: boolean;
  /** The user has checked the facts, so reading the document again leaves them alone. */
  confirmed: boolean;
}

export async function selectFiled(db: Database, id: string): Promise<Filed | null> {
  const document = await selectDocument(db, id);
  if (!document) return null;
  const row = await db.select().from(receipts).where(eq(receipts.id, id)).get();
  const { total = null, currency = null, tax = null, confirmed = false } = row ?? {};
  const { category, vendor, docDate: date } = document;
  return { document, facts: { category, vendor, date, total, currency, tax }, isFiled: !!row, confirmed };
}

export const readFiled = (id: string) => read((db) => selectFiled(db, id));

export const filedQuery = (id: string) => liveQuery(['filed', id], [documents, receipts], () => readFiled(id));

const nameOf = ({ category, vendor, date }: Facts) =>
  category === 'other' || !(vendor || date)
    ? null
    : [i18n.t(`common.category.${category}`), vendor, date].filter(Boolean).join(' ');

/** Writes only what differs, so that two synced devices that read the same facts leave each other alone. */
export async function putFacts(
  db: Database,
  before: Filed,
  facts: Facts,
  review: { needsReview: boolean; confirmed: boolean },
) {
  const { document } = before;
  const { category, vendor, date: docDate, ...amounts } = facts;
  const isRenamed = !document.titleIsOwn && nameOf(facts) !== nameOf(before.facts);
  const title = isRenamed ? (nameOf(facts) ?? fallbackTitle(document.createdAt)) : document.title;
  const fields = { title, category, vendor, docDate, needsReview: review.needsReview };
  if (Object.entries(fields).some(([name, value]) => document[name as keyof Document] !== value))
    await patchDocument(db, document.id, fields);
  const row = { total: amounts.total, currency: amounts.currency, tax: amounts.tax, confirmed: review.confirmed };
  await db
    .insert(receipts)
    .values({ id: document.id, ...row })
    .onConflictDoUpdate({ target: receipts.id, set: row });
}

/** Stores the facts as the user has corrected or checked them. */
export async function confirmFacts(id: string, facts: Facts) {
  requirePro();
  await write(async (db) => {
    const before = await selectFiled(db, id);
    if (!before) return;
    await putFacts(db, before, facts, { needsReview: false, confirmed: true });
    await patchDocument(db, id, { categoryIsOwn: true });
  });
}
