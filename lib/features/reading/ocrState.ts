import { and, eq, sql } from 'drizzle-orm';
import type { TextState } from '@/lib/model/page';
import { selectDocument } from '../library/documents';
import { mayRecognise, onTierChange } from '../pro/limits';
import { onWrite, read, write, type Database } from '../storage/database';
import { liveQuery, queryClient } from '../storage/liveQueries';
import { documents, pages } from '../storage/tables';
import { useStuck } from './queue';

export type OcrState = 'none' | 'pending' | 'done' | 'blockedByTier' | 'failed';

export async function selectOcrState(db: Database, documentId: string): Promise<OcrState> {
  const rows = await db
    .select({ id: pages.id, state: pages.textState })
    .from(pages)
    .where(eq(pages.documentId, documentId));
  const has = (wanted: TextState) =>
    rows.some(({ id, state }) => (useStuck.getState().has(id) ? 'failed' : state) === wanted);
  if (rows.length === 0) return 'none';
  if (has('unread') || (has('pending') && mayRecognise(rows.length))) {
    return (await selectDocument(db, documentId))?.deletedAt ? 'none' : 'pending';
  }
  if (has('pending')) return 'blockedByTier';
  return has('failed') ? 'failed' : 'done';
}

export const readOcrState = (documentId: string) => read((db) => selectOcrState(db, documentId));

export const ocrStateQuery = (documentId: string) =>
  liveQuery(['ocrState', documentId], [pages, documents], () => readOcrState(documentId));

/** The state also depends on two things that no table tells. */
function onOtherChange(listener: () => void) {
  const stops = [onTierChange(listener), useStuck.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

onOtherChange(() => void queryClient.invalidateQueries({ queryKey: ['ocrState'] }));

/** Resolves, with the state, once nothing more will happen to the document's text by itself, or the signal ends the wait. */
export function whenRead(documentId: string, signal?: AbortSignal) {
  return new Promise<OcrState>((resolve, reject) => {
    const stops = [onWrite(check), onOtherChange(check)];
    function check() {
      readOcrState(documentId).then((state) => {
        if (state === 'pending' && !signal?.aborted) return;
        stops.forEach((stop) => stop());
        resolve(state);
      }, reject);
    }
    signal?.addEventListener('abort', check);
    check();
  });
}

/** Puts the document's failed pages back in the queue. */
export async function retryReading(documentId: string) {
  await write((db) =>
    db
      .update(pages)
      .set({ textState: sql`iif(${pages.source} ->> 'kind' = 'pdf', 'unread', 'pending')` })
      .where(and(eq(pages.documentId, documentId), eq(pages.textState, 'failed'))),
  );
  useStuck.setState(new Set(), true);
}
