import { count, eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { InkPoint, PlacedSignature } from '@/lib/model/markup/types';
import { newId } from '@/lib/platform/ids';
import { requireSignatureSlot } from '../pro/limits';
import { read, write, type Database } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { flag, json } from '../storage/tables';

export const SIGNATURE_KINDS = ['signature', 'initials'] as const;
export type SignatureKind = (typeof SIGNATURE_KINDS)[number];

/** In the points of the pad that it was drawn on. */
export interface Drawing {
  strokes: InkPoint[][];
  width: number;
  color: string;
}

export const signatures = sqliteTable('signatures', {
  id: text().primaryKey(),
  kind: text().$type<SignatureKind>().notNull(),
  drawing: json<Drawing>(),
  isDefault: flag(),
  createdAt: integer().notNull(),
});

export type Signature = typeof signatures.$inferSelect;

export const asMarkup = ({ id, drawing }: Pick<Signature, 'id' | 'drawing'>): PlacedSignature => ({
  ...drawing,
  kind: 'signature',
  id,
  signatureId: id,
  pageId: '',
  createdAt: 0,
});

/** Oldest first. Exactly one is the default, even after the default was deleted or two devices each chose one. */
export async function readSignatures(): Promise<Signature[]> {
  const saved = await read((db) => db.select().from(signatures).orderBy(signatures.createdAt, signatures.id));
  const chosen = saved.find(({ isDefault }) => isDefault) ?? saved.find(({ kind }) => kind === 'signature') ?? saved[0];
  return saved.map((signature) => ({ ...signature, isDefault: signature === chosen }));
}

export const signaturesQuery = () => liveQuery(['signatures'], [signatures], readSignatures);

async function requireSlot(db: Database, kind: SignatureKind) {
  const [{ saved }] = await db.select({ saved: count() }).from(signatures).where(eq(signatures.kind, kind));
  requireSignatureSlot(kind, saved);
}

/** Opens the Paywall and throws as saving would. For asking before the user draws. */
export const requireRoomFor = (kind: SignatureKind) => read((db) => requireSlot(db, kind));

export const saveSignature = (kind: SignatureKind, drawing: Drawing) =>
  write(async (db) => {
    await requireSlot(db, kind);
    const signature: Signature = { id: newId(), kind, drawing, isDefault: false, createdAt: Date.now() };
    await db.insert(signatures).values(signature);
    return signature;
  });

export const makeDefault = (id: string) =>
  write((db) => db.update(signatures).set({ isDefault: sql`${signatures.id} = ${id}` }));

/** Documents keep their own copy of the strokes. */
export const deleteSignature = (id: string) => write((db) => db.delete(signatures).where(eq(signatures.id, id)));
