import { eq } from 'drizzle-orm';
import { insertDocument } from '@/lib/features/library/documents';
import { appendPages, selectPages } from '@/lib/features/library/pages';
import { putPageText } from '@/lib/features/library/pageText';
import { write, type Database } from '@/lib/features/storage/database';
import { storeSource } from '@/lib/features/storage/storedFiles';
import { pages } from '@/lib/features/storage/tables';
import type { Word } from '@/lib/model/word';

const WORDS_PER_LINE = 8;

const laidOut = (text: string) =>
  text.split(' ').map((word, i): Word<'fraction'> => {
    const line = Math.floor(i / WORDS_PER_LINE);
    const box = { x: (5 + (i % WORDS_PER_LINE) * 11) / 100, y: (2 + line) / 40, width: 0.08, height: 0.015 };
    return { text: word, box, line, confidence: 1 };
  });

/** Adds a document with one page for each text, already read, without the engine. */
export async function insertReadDocument(db: Database, title: string, texts: string[], file: string) {
  const { id } = await insertDocument(db, { title });
  const source = { kind: 'pdf', file, pageIndex: 0, pageCount: 1, digitallySigned: false } as const;
  const sources = texts.map(() => ({ ...source, size: { width: 595, height: 842 } }));
  for (const [i, page] of (await appendPages(db, id, sources)).entries()) {
    await putPageText(db, page.id, { words: laidOut(texts[i]), frame: null, recognised: false });
  }
  await db.update(pages).set({ textState: 'done' }).where(eq(pages.documentId, id));
  return id;
}

/** The same with a file of its own, which cannot be rendered. */
export async function storeDocument(title: string, texts: string[]) {
  const file = await storeSource(new Uint8Array([1]), 'pdf');
  return write(async (db) => {
    const id = await insertReadDocument(db, title, texts, file);
    return { id, file, pages: await selectPages(db, id) };
  });
}
