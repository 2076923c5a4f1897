export const library = `
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  title_is_own INTEGER NOT NULL,
  category TEXT NOT NULL,
  category_is_own INTEGER NOT NULL,
  vendor TEXT,
  doc_date TEXT,
  needs_review INTEGER NOT NULL,
  password_protected INTEGER NOT NULL,
  is_draft INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  deleted_at INTEGER
);

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  position REAL NOT NULL,
  source TEXT NOT NULL,
  revision TEXT NOT NULL,
  text_state TEXT NOT NULL
);
CREATE INDEX pages_in_order ON pages (document_id, position, id);
CREATE INDEX pages_awaiting_text ON pages (text_state) WHERE text_state <> 'done';

CREATE TABLE page_texts (
  id TEXT PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
  text TEXT NOT NULL
);

CREATE TABLE markups (
  id TEXT PRIMARY KEY,
  page_id TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
  kind TEXT NOT NULL,
  color TEXT NOT NULL,
  geometry TEXT NOT NULL,
  created_at INTEGER NOT NULL
);
CREATE INDEX markups_by_page ON markups (page_id, kind);

CREATE TABLE signatures (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  drawing TEXT NOT NULL,
  is_default INTEGER NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE signing_usage (
  month_key TEXT NOT NULL,
  document_id TEXT NOT NULL,
  PRIMARY KEY (month_key, document_id)
);

CREATE TABLE receipts (
  id TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
  total TEXT,
  currency TEXT,
  tax TEXT,
  confirmed INTEGER NOT NULL
);

CREATE TABLE workflows (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  steps TEXT NOT NULL,
  created_at INTEGER NOT NULL
);

CREATE TABLE search_copies (
  name TEXT PRIMARY KEY,
  document_id TEXT NOT NULL,
  stamp INTEGER NOT NULL
);

CREATE TABLE preferences (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
`;
