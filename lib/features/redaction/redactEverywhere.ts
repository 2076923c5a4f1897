import { findSecrets } from '@/lib/model/redaction/find';
import { unsearchedPages, type Finding } from '@/lib/model/redaction/passages';
import { readDocumentContent } from '../library/pageContent';
import { addMarkups } from '../markup/addMarkups';
import { redactionOf } from '../markup/drafts';

export const boxesOf = (findings: Finding[]) =>
  findings.flatMap(({ pageId, rects }) => rects.map((rect) => ({ pageId, rect })));

/** Find and redact without the review. Tells how many places it hid, and the numbers of the pages it could not search. */
export async function redactEverywhere(documentId: string, text: string) {
  const contents = await readDocumentContent(documentId);
  const findings = findSecrets(contents, text);
  const drafts = boxesOf(findings).map(({ pageId, rect }) => redactionOf(pageId, rect));
  if (drafts.length > 0) await addMarkups(documentId, drafts);
  return { places: findings.length, unsearched: unsearchedPages(contents) };
}
