import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { unparse } from 'papaparse';
import { i18n } from '@/lib/i18n';
import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import type { ExportedFile } from '@/lib/platform/share/types';
import { safeFileName } from '../export/fileName';
import { receipts } from '../filing/facts';
import { catchUpFiling } from '../filing/filing';
import { requirePro } from '../pro/limits';
import { read } from '../storage/database';
import { liveQuery } from '../storage/liveQueries';
import { documents } from '../storage/tables';

const COLUMNS = ['vendor', 'date', 'total', 'currency', 'tax'] as const;

const readReceipts = () =>
  read((db) =>
    db
      .select({
        id: documents.id,
        title: documents.title,
        category: documents.category,
        needsReview: documents.needsReview,
        passwordProtected: documents.passwordProtected,
        vendor: documents.vendor,
        date: documents.docDate,
        total: receipts.total,
        currency: receipts.currency,
        tax: receipts.tax,
      })
      .from(documents)
      .leftJoin(receipts, eq(receipts.id, documents.id))
      .where(
        and(
          inArray(documents.category, ['receipt', 'invoice']),
          eq(documents.isDraft, false),
          isNull(documents.deletedAt),
        ),
      )
      .orderBy(desc(documents.docDate), desc(documents.createdAt)),
  );

export const receiptsQuery = liveQuery(['receipts'], [documents, receipts], readReceipts);

export async function exportReceipts(ids: string[]): Promise<ExportedFile> {
  requirePro();
  await catchUpFiling();
  const chosen = new Set(ids);
  const rows = (await readReceipts()).filter(({ id }) => chosen.has(id));
  if (rows.some(({ passwordProtected }) => passwordProtected)) throw new Problem('export.cannotProtect');
  const csv = unparse(
    { fields: [...COLUMNS], data: rows.map((row) => COLUMNS.map((name) => row[name])) },
    { escapeFormulae: true },
  );
  // Without the byte order mark, Excel does not read the file as UTF-8.
  const bytes = new TextEncoder().encode(`\uFEFF${csv}\r\n`) as Bytes;
  return { name: safeFileName(i18n.t('filing.csv.fileName'), '.csv'), mimeType: 'text/csv', bytes };
}
