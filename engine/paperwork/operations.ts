import type { Bytes } from '@/lib/model/bytes';
import { findTables } from '@/lib/model/paperwork/tables';
import { Problem } from '@/lib/model/problem';
import type { Word } from '@/lib/model/word';

/** The pages' tables as a Word or Excel file. The writers are set up on first use. */
export async function writeTables({ pages, format }: { pages: Word[][]; format: 'docx' | 'xlsx' }): Promise<Bytes> {
  const tables = pages.flatMap((words, page) =>
    findTables(words).map((rows, i) => ({ name: `${page + 1}.${i + 1}`, rows })),
  );
  if (tables.length === 0) throw new Problem('tables.none');
  const blob = await (await import('./writers'))[format](tables);
  return new Uint8Array(await blob.arrayBuffer());
}
