const STAMPED: Record<string, string[]> = {
  documents: [
    ...['title', 'title_is_own', 'category', 'category_is_own', 'vendor', 'doc_date', 'needs_review'],
    ...['password_protected', 'is_draft', 'updated_at', 'deleted_at'],
  ],
  pages: ['document_id', 'position', 'source', 'revision', 'text_state'],
  page_texts: ['text'],
  markups: ['page_id', 'color', 'geometry'],
  signatures: ['drawing', 'is_default'],
  receipts: ['total', 'currency', 'tax', 'confirmed'],
  workflows: ['name', 'steps'],
};

const TICK = `UPDATE clock SET stamp = max(stamp + 1, CAST((julianday('now') - 2440587.5) * 86400000 AS INTEGER));`;

const stamp = (table: string, id: string, field: string, condition = 'true') => `
  INSERT INTO changes SELECT '${table}', ${id}, '${field}', stamp FROM clock WHERE ${condition}
  ON CONFLICT DO UPDATE SET stamp = excluded.stamp;`;

const triggers = (table: string, columns: string[]) => `
CREATE TRIGGER ${table}_created AFTER INSERT ON ${table} BEGIN
  ${TICK}
  DELETE FROM changes WHERE entity = '${table}' AND id = new.id;
  ${stamp(table, 'new.id', '+')}
END;
CREATE TRIGGER ${table}_changed AFTER UPDATE ON ${table} BEGIN
  ${TICK}
  ${columns.map((column) => stamp(table, 'new.id', column, `new.${column} IS NOT old.${column}`)).join('')}
END;
CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table} BEGIN
  ${TICK}
  DELETE FROM changes WHERE entity = '${table}' AND id = old.id;
  ${stamp(table, 'old.id', '-')}
END;`;

/** Triggers stamp every change, so no write can forget to. The field is a column, + for a new row or - for a removed one. */
export const changeStamps = `
CREATE TABLE clock (stamp INTEGER NOT NULL);
INSERT INTO clock VALUES (0);

CREATE TABLE changes (
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  field TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  PRIMARY KEY (entity, id, field)
) WITHOUT ROWID;
CREATE INDEX changes_in_order ON changes (stamp);
${Object.entries(STAMPED)
  .map(([table, columns]) => triggers(table, columns))
  .join('')}
`;
