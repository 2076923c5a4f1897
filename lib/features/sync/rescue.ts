import { COLUMNS, keyOf, parentKeyOf, type Row } from './rows';
import { hasSeen, type StampedRow, type State } from './state';

/** What a person set, as against what recognition, filing or reordering wrote. */
function editedColumns({ table, values }: Row) {
  if (table === 'markups') return COLUMNS.markups;
  if (table === 'pages') return ['source'];
  if (table !== 'documents') return [];
  return [...(values.title_is_own ? ['title'] : []), ...(values.deleted_at === null ? ['deleted_at'] : [])];
}

/**
 * Where `deleter` removed pages or a whole document without having seen an edit to them, returns a copy of them as a
 * document in Recently Deleted. Its ids follow from the edit, so devices that both make the copy make the same one.
 */
export function rescueEdited(editor: State, deleter: State, isGone: (key: string) => boolean, now: number): Row[] {
  const [document] = editor.rows;
  if (document?.table !== 'documents') return [];
  const wholeDocument = isGone(keyOf(document));
  const unitOf = (row: Row) =>
    wholeDocument || row === document ? keyOf(document) : row.table === 'pages' ? keyOf(row) : parentKeyOf(row)!;
  const unseenStamps = (row: StampedRow) =>
    editedColumns(row).flatMap((column) => (hasSeen(deleter, row.dots[column]) ? [] : [row.dots[column][0]]));

  const edits = editor.rows.filter((row) => isGone(unitOf(row)) && unseenStamps(row).length > 0);
  if (edits.length === 0) return [];
  const units = new Set(edits.map(unitOf));
  const stamp = edits.flatMap(unseenStamps).reduce((a, b) => Math.max(a, b));
  const renamed = (id: unknown) => `${id}~${stamp}`;

  return editor.rows
    .filter((row) => row === document || units.has(unitOf(row)))
    .map(({ table, id, values }) => ({
      table,
      id: renamed(id),
      values: {
        ...values,
        ...(table === 'documents' && { deleted_at: now }),
        ...(table === 'pages' && { document_id: renamed(values.document_id) }),
        ...(table === 'markups' && { page_id: renamed(values.page_id) }),
      },
    }));
}
