const viaPage = (pageId: string) => `(SELECT document_id FROM pages WHERE pages.id = ${pageId})`;

/** For each table: the scope that a row belongs to, and the columns whose changes are stamped. */
const STAMPED: Record<string, [scope: (row: string) => string, columns: string]> = {
  documents: [
    (row) => `${row}.id`,
    'title title_is_own category category_is_own vendor doc_date needs_review password_protected is_draft updated_at deleted_at',
  ],
  pages: [(row) => `${row}.document_id`, 'position source'],
  page_texts: [(row) => viaPage(`${row}.id`), 'text'],
  markups: [(row) => viaPage(`${row}.page_id`), 'color geometry'],
  receipts: [(row) => `${row}.id`, 'total currency tax confirmed'],
  signatures: [() => `'shared'`, 'drawing is_default'],
  workflows: [() => `'shared'`, 'name steps'],
};

const TICK = `UPDATE clock SET stamp = max(stamp + 1, CAST((julianday('now') - 2440587.5) * 86400000 AS INTEGER));`;

function triggers(table: string, scope: (row: string) => string, columns: string[]) {
  const differs = (column: string) => `new.${column} IS NOT old.${column}`;
  const touch = (row: string) => `UPDATE scopes SET stamp = (SELECT stamp FROM clock) WHERE id = ${scope(row)};`;
  const stamp = (field: string, condition: string) => `
    INSERT INTO changes SELECT '${table}', new.id, '${field}', ${scope('new')}, stamp, NULL FROM clock WHERE ${condition}
    ON CONFLICT DO UPDATE SET stamp = excluded.stamp, actor = NULL;`;
  return `
CREATE TRIGGER ${table}_created AFTER INSERT ON ${table} BEGIN
  ${TICK}
  INSERT INTO scopes (id) VALUES (${scope('new')}) ON CONFLICT DO NOTHING;
  ${touch('new')}
  ${stamp('*', 'true')}
END;
CREATE TRIGGER ${table}_changed AFTER UPDATE ON ${table} WHEN ${columns.map(differs).join(' OR ')} BEGIN
  ${TICK}
  ${touch('new')}
  ${columns.map((column) => stamp(column, differs(column))).join('')}
END;
CREATE TRIGGER ${table}_removed AFTER DELETE ON ${table} BEGIN
  ${TICK}
  ${touch('old')}
  DELETE FROM changes WHERE entity = '${table}' AND id = old.id;
END;`;
}

/** Triggers stamp every change, so no write can forget to. docs/formats.md explains the two tables. */
export const changeStamps = `
CREATE TABLE clock (stamp INTEGER NOT NULL);
INSERT INTO clock VALUES (0);

CREATE TABLE changes (
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  field TEXT NOT NULL,
  scope TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  actor TEXT,
  PRIMARY KEY (entity, id, field)
) WITHOUT ROWID;
CREATE INDEX changes_by_scope ON changes (scope);

CREATE TABLE scopes (
  id TEXT PRIMARY KEY,
  stamp INTEGER NOT NULL DEFAULT 0,
  sealed INTEGER NOT NULL DEFAULT 0,
  seen TEXT NOT NULL DEFAULT '{}',
  head TEXT,
  sources TEXT NOT NULL DEFAULT '{}'
);

CREATE TRIGGER unsynced_scope_removed AFTER DELETE ON documents BEGIN
  DELETE FROM scopes WHERE id = old.id AND seen = '{}';
END;
${Object.entries(STAMPED)
  .map(([table, [scope, columns]]) => triggers(table, scope, columns.split(' ')))
  .join('')}
`;
