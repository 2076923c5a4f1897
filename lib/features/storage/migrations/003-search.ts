/** The page leaves the index in the transaction that changes it, so a redacted word is never found, even briefly. */
const forget = (pageId: string) => `
  DELETE FROM search_index WHERE rowid = (SELECT entry FROM search_pages WHERE page_id = ${pageId} AND NOT stale);
  UPDATE search_pages SET stale = 1 WHERE page_id = ${pageId} AND NOT stale;`;

const trigger = (name: string, event: string, body: string) =>
  `CREATE TRIGGER search_${name} AFTER ${event} BEGIN ${body} END;`;

const changesWords = (row: string) => `WHEN ${row}.kind IN ('redaction', 'text', 'formFill')`;

export const search = `
CREATE VIRTUAL TABLE search_index USING fts5(body, tokenize = 'ascii', prefix = '1 2 3', columnsize = 0);
-- Otherwise a deleted row's words stay in the index until its segment is merged.
INSERT INTO search_index (search_index, rank) VALUES ('secure-delete', 1);

CREATE TABLE search_pages (
  entry INTEGER PRIMARY KEY,
  page_id TEXT NOT NULL UNIQUE REFERENCES pages ON DELETE CASCADE,
  stale INTEGER NOT NULL
);
CREATE INDEX search_pages_stale ON search_pages (stale) WHERE stale = 1;

${trigger('page_added', 'INSERT ON pages', 'INSERT INTO search_pages (page_id, stale) VALUES (new.id, 1);')}
${trigger('page_changed', 'UPDATE OF source ON pages', forget('new.id'))}
${trigger('page_removed', 'DELETE ON search_pages', 'DELETE FROM search_index WHERE rowid = old.entry;')}
${trigger('text_added', 'INSERT ON page_texts', forget('new.id'))}
${trigger('text_changed', 'UPDATE ON page_texts', forget('new.id'))}
${trigger('text_removed', 'DELETE ON page_texts', forget('old.id'))}
${trigger('markup_added', `INSERT ON markups ${changesWords('new')}`, forget('new.page_id'))}
${trigger('markup_changed', `UPDATE ON markups ${changesWords('new')}`, forget('old.page_id') + forget('new.page_id'))}
${trigger('markup_removed', `DELETE ON markups ${changesWords('old')}`, forget('old.page_id'))}
`;
