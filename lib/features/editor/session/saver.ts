import { eq } from 'drizzle-orm';
import { patchDocument } from '@/lib/features/library/documents';
import { deleteRows, insertRows, markups, type MarkupRow } from '@/lib/features/markup/storage';
import { write, type Database } from '@/lib/features/storage/database';

interface Unsaved {
  stored: MarkupRow | null;
  wanted: MarkupRow | null;
}

/** Writes only what changed, so it neither undoes nor brings back what was changed elsewhere. */
async function store(db: Database, batch: [id: string, Unsaved][]) {
  await insertRows(
    db,
    batch.flatMap(([, { stored, wanted }]) => (wanted && !stored ? [wanted] : [])),
  );
  await deleteRows(
    db,
    batch.flatMap(([id, { wanted }]) => (wanted ? [] : [id])),
  );
  for (const [id, { stored, wanted }] of batch) {
    if (!stored || !wanted) continue;
    const columns = {
      ...(wanted.color !== stored.color && { color: wanted.color }),
      ...(wanted.geometry !== stored.geometry && { geometry: wanted.geometry }),
    };
    if (Object.keys(columns).length > 0) await db.update(markups).set(columns).where(eq(markups.id, id));
  }
}

/** Saves behind the editor's back. What fails to save stays here, and goes with the next attempt. */
export function createSaver(documentId: string, onOutcome: (failure: unknown) => void) {
  const unsaved = new Map<string, Unsaved>();
  let isCommitting = false;
  let latest = Promise.resolve();

  async function attempt() {
    if (unsaved.size === 0) return onOutcome(null);
    const batch = [...unsaved];
    try {
      await write(async (db) => {
        await store(db, batch);
        await patchDocument(db, documentId);
        isCommitting = true;
      });
      for (const [id, { wanted }] of batch) {
        const since = unsaved.get(id);
        if (!since || since.wanted === wanted) unsaved.delete(id);
        else unsaved.set(id, { stored: wanted, wanted: since.wanted });
      }
      onOutcome(null);
    } catch (failure) {
      onOutcome(failure);
    } finally {
      isCommitting = false;
    }
  }

  return {
    note(id: string, stored: MarkupRow | null, wanted: MarkupRow | null) {
      unsaved.set(id, { stored, ...unsaved.get(id), wanted });
    },
    /** Resolves once everything noted so far has been tried. */
    save: () => (latest = latest.then(attempt)),
    /** The rows as they will be once saved. What lay on a page that is gone is given up. */
    laidOver(rows: MarkupRow[], hasPage: (id: string) => boolean) {
      for (const [id, { wanted }] of unsaved) if (wanted && !hasPage(wanted.pageId)) unsaved.delete(id);
      const wanted = [...unsaved.values()].flatMap((entry) => entry.wanted ?? []);
      return [...rows.filter(({ id }) => !unsaved.has(id)), ...wanted];
    },
    /** For a write listener: whether the write that it hears is this saver's. */
    madeThisWrite() {
      const made = isCommitting;
      isCommitting = false;
      return made;
    },
  };
}
