const queue = (documentId: string) => `
  INSERT INTO filing_queue SELECT id FROM documents WHERE id = ${documentId} ON CONFLICT DO NOTHING;`;
const queuePage = (pageId: string) => queue(`(SELECT document_id FROM pages WHERE id = ${pageId})`);

const trigger = (name: string, event: string, body: string) =>
  `CREATE TRIGGER filing_${name} AFTER ${event} BEGIN ${body} END;`;

/** A document is queued in the transaction that changes its visible words, so a crash cannot leave a hidden one in its title. */
export const filing = `
CREATE TABLE filing_queue (id TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE);

${trigger('text_added', 'INSERT ON page_texts', queuePage('new.id'))}
${trigger('text_changed', 'UPDATE ON page_texts', queuePage('new.id'))}
${trigger('page_changed', 'UPDATE OF source ON pages', queue('new.document_id'))}
${trigger('page_removed', 'DELETE ON pages', queue('old.document_id'))}
${trigger('category_chosen', 'UPDATE OF category ON documents WHEN new.category_is_own', queue('new.id'))}
${trigger('redaction_added', `INSERT ON markups WHEN new.kind = 'redaction'`, queuePage('new.page_id'))}
${trigger('redaction_changed', `UPDATE ON markups WHEN new.kind = 'redaction'`, queuePage('new.page_id'))}
${trigger('redaction_removed', `DELETE ON markups WHEN old.kind = 'redaction'`, queuePage('old.page_id'))}
`;
