import { i18n } from '@/lib/i18n';
import type { Page } from '@/lib/model/page';
import { moveToRecentlyDeleted, selectDocument, updateDocument } from '../library/documents';
import { removePage, selectPages } from '../library/pages';
import { selectMarkups } from '../markup/storage';
import { confirm } from '../notices/questions';
import { read } from '../storage/database';
import { allArrived } from './arrivals';
import { discardScan } from './finishScan';

const hasMarkup = async (page: Page) => (await read((db) => selectMarkups(db, page))).length > 0;

const agreesTo = (question: 'retake' | 'deletePage' | 'deleteMarkedPage' | 'deleteLastPage') =>
  confirm({
    title: i18n.t(`capture.questions.${question}.title`),
    message: i18n.t(`capture.questions.${question}.message`),
    confirmLabel: i18n.t(question === 'retake' ? 'capture.review.retake' : 'common.delete'),
    destructive: true,
  });

/** A new photo has none of the old one's markup, redactions included, so a page that has some asks first. */
export const mayRetake = async (page: Page) => !(await hasMarkup(page)) || agreesTo('retake');

const isAlone = async (page: Page) => (await read((db) => selectPages(db, page.documentId))).length === 1;

/** Deletes a page after asking, and says what went. A saved document's only page takes it to Recently Deleted. */
export async function deletePage(page: Page): Promise<'nothing' | 'page' | 'document'> {
  if ((await isAlone(page)) && (await allArrived().then(() => isAlone(page)))) {
    const document = await read((db) => selectDocument(db, page.documentId));
    if (document?.isDraft) return (await discardScan()) ? 'document' : 'nothing';
    if (!(await agreesTo('deleteLastPage'))) return 'nothing';
    await moveToRecentlyDeleted(page.documentId);
    return 'document';
  }
  if (!(await agreesTo((await hasMarkup(page)) ? 'deleteMarkedPage' : 'deletePage'))) return 'nothing';
  await removePage(page.id);
  await updateDocument(page.documentId, {});
  return 'page';
}
