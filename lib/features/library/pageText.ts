import { eq } from 'drizzle-orm';
import { betweenFrames } from '@/lib/model/frame';
import { addTurns, boundsOf, centreOf, contains, cornersOf, mapQuad, scaleRect } from '@/lib/model/geometry';
import { frameOf, sizeOf, type Page } from '@/lib/model/page';
import type { Word } from '@/lib/model/word';
import type { Database } from '../storage/database';
import { pageTexts, type PageText } from '../storage/tables';

export const putPageText = (db: Database, pageId: string, text: PageText) =>
  db.insert(pageTexts).values({ id: pageId, text }).onConflictDoUpdate({ target: pageTexts.id, set: { text } });

/** Stored words in the page's current frame, without those that a later crop cut off. */
export function placeWords({ words, frame }: PageText, page: Page): Word[] {
  const { width, height } = frame?.size ?? sizeOf(page);
  const placed = words.map((word): Word => ({ ...word, box: scaleRect(word.box, width, height) }));
  const current = frameOf(page);
  const map = betweenFrames(frame, current);
  if (!map || !frame || !current) return placed;
  return placed
    .map((word) => ({
      ...word,
      box: boundsOf(mapQuad(cornersOf(word.box), map)),
      turn: addTurns(word.turn ?? 0, current.turn - frame.turn),
    }))
    .filter(({ box }) => contains({ x: 0, y: 0, ...current.size }, centreOf(box)));
}

/** Every word, redacted or not. Anything that shows, indexes or exports words reads them through pageContent.ts. */
export async function selectAllWords(db: Database, page: Page) {
  const row = await db.select().from(pageTexts).where(eq(pageTexts.id, page.id)).get();
  return { words: row ? placeWords(row.text, page) : [], recognised: row?.text.recognised ?? false };
}
