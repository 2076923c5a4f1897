import { z } from 'zod';

/** The columns that travel in a sync folder or a backup, parents first. Each row also has its id. */
export const COLUMNS = {
  documents: [
    ...['created_at', 'title', 'title_is_own', 'category', 'category_is_own', 'vendor', 'doc_date', 'needs_review'],
    ...['password_protected', 'is_draft', 'updated_at', 'deleted_at'],
  ],
  pages: ['document_id', 'position', 'source'],
  page_texts: ['text'],
  markups: ['page_id', 'kind', 'color', 'geometry', 'created_at'],
  receipts: ['total', 'currency', 'tax', 'confirmed'],
  signatures: ['created_at', 'kind', 'drawing', 'is_default'],
  workflows: ['created_at', 'name', 'steps'],
};

export type TableName = keyof typeof COLUMNS;
export const TABLES = Object.keys(COLUMNS) as TableName[];

/** A scope is what travels as one piece: a document with all that is on it, or this one, of signatures and workflows. */
export const SHARED_SCOPE = 'shared';

/** Ids and source names become file names, so they are kept to harmless characters. */
export const idSchema = z.string().regex(/^[\w~-]+$/);
export const sourceNameSchema = z.string().regex(/^[\w-]+\.(photo|pdf)$/);

export const rowSchema = z.object({
  table: z.enum(TABLES),
  id: idSchema,
  values: z.record(z.string(), z.union([z.string(), z.number(), z.null()])),
});

export type Row = z.infer<typeof rowSchema>;

export const keyOf = ({ table, id }: Row) => `${table}/${id}`;

export function parentKeyOf({ table, id, values }: Row) {
  if (table === 'pages') return `documents/${values.document_id}`;
  if (table === 'receipts') return `documents/${id}`;
  if (table === 'markups') return `pages/${values.page_id}`;
  return table === 'page_texts' ? `pages/${id}` : null;
}

export const parentsFirst = (a: Row, b: Row) =>
  TABLES.indexOf(a.table) - TABLES.indexOf(b.table) || (a.id < b.id ? -1 : Number(a.id > b.id));

/** The photos and PDFs that the rows' pages are made from. */
export function sourcesOf(rows: Row[]) {
  const pages = rows.filter(({ table }) => table === 'pages');
  return [...new Set(pages.map(({ values }) => sourceNameSchema.parse(JSON.parse(String(values.source)).file)))];
}
