import { sql, type SQL } from 'drizzle-orm';
import { onWrite, type Database } from '../storage/database';
import { fold } from '@/lib/model/fold';

/** A document in the library, with its pages in order. */
export interface Listing {
  id: string;
  foldedTitle: string;
  pages: { id: string; entry: number }[];
}

/** Thousands of rows cross from the database far quicker as one JSON text. */
export const selectJson = async <T>(db: Database, query: SQL): Promise<T> =>
  JSON.parse((await db.get<[string]>(query))[0]);

async function load(db: Database) {
  const titles = await selectJson<[string, string][]>(
    db,
    sql`SELECT json_group_array(json_array(id, title) ORDER BY created_at DESC)
        FROM documents WHERE NOT is_draft AND deleted_at IS NULL`,
  );
  const pages = await selectJson<[string, string, number][]>(
    db,
    sql`SELECT json_group_array(json_array(document_id, id, entry) ORDER BY position, id)
        FROM pages JOIN search_pages ON page_id = id`,
  );
  const listings = new Map<string, Listing>(
    titles.map(([id, title]) => [id, { id, foldedTitle: fold(title), pages: [] }]),
  );
  for (const [documentId, id, entry] of pages) listings.get(documentId)?.pages.push({ id, entry });
  return [...listings.values()];
}

let catalogue: Listing[] | undefined;

onWrite((tables) => {
  if (tables.has('documents') || tables.has('pages')) catalogue = undefined;
});

/** Newest first, without drafts or deleted documents. It stays in memory, so a keystroke costs no join. */
export const selectCatalogue = async (db: Database) => (catalogue ??= await load(db));
