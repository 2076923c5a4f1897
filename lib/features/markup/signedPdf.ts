import { eq } from 'drizzle-orm';
import { i18n } from '@/lib/i18n';
import { selectPages } from '../library/pages';
import { confirm } from '../notices/questions';
import { read } from '../storage/database';
import { pages } from '../storage/tables';
import { markups } from './storage';

/** Ask before adding markup. It warns while a PDF's digital signature is still intact, and is false if the user backs out. */
export async function mayEdit(documentId: string) {
  const isIntact = await read(async (db) => {
    const sources = (await selectPages(db, documentId)).map(({ source }) => source);
    if (!sources.some((source) => source.kind === 'pdf' && source.digitallySigned)) return false;
    const marked = await db
      .select({ id: markups.id })
      .from(markups)
      .innerJoin(pages, eq(pages.id, markups.pageId))
      .where(eq(pages.documentId, documentId))
      .limit(1);
    return marked.length === 0;
  });
  if (!isIntact) return true;
  return confirm({
    title: i18n.t('editor.signed.title'),
    message: i18n.t('editor.signed.message'),
    confirmLabel: i18n.t('editor.signed.confirm'),
  });
}
