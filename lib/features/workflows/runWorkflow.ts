import { format } from 'date-fns';
import { i18n } from '@/lib/i18n';
import { messageOf } from '@/lib/i18n/messageOf';
import type { Document } from '@/lib/model/document';
import { Problem } from '@/lib/model/problem';
import { composeMail } from '@/lib/platform/mail';
import { workflowFolder } from '@/lib/platform/workflowFolder';
import { exportPdfAsking, type ExportedPdf } from '../export/exportPdf';
import { catchUpFiling } from '../filing/filing';
import { readDocument, renameDocument, setCategory } from '../library/documents';
import { readLibrary } from '../library/libraryList';
import { whenUnlocked } from '../lock/lock';
import { notify } from '../notices/notices';
import { confirm } from '../notices/questions';
import { requirePro } from '../pro/limits';
import { whenRead } from '../reading/ocrState';
import { readWorkflows, type Step, type Workflow } from './workflows';

function titleFrom(pattern: string, { title, category, vendor, docDate, createdAt }: Document) {
  const values: Record<string, string> = {
    title,
    category: i18n.t(`common.category.${category}`),
    vendor: vendor ?? '',
    date: docDate ?? format(createdAt, 'yyyy-MM-dd'),
  };
  return (
    pattern
      .replace(/\{(title|category|vendor|date)\}/g, (_, name) => values[name])
      .replace(/\s+/g, ' ')
      .trim() || title
  );
}

/** The question also gives a browser the press that it needs before it opens or allows a folder. */
async function saveInto(folderKey: string, file: ExportedPdf) {
  if (await workflowFolder.save(folderKey, file)) return;
  const agreed = await confirm({
    title: i18n.t('workflows.chooseFolder'),
    message: i18n.t('workflows.folderForgotten'),
    confirmLabel: i18n.t('workflows.chooseFolder'),
  });
  if (!(agreed && (await workflowFolder.choose(folderKey)) && (await workflowFolder.save(folderKey, file))))
    throw new Problem('common.cancelled');
}

/** Runs the steps in order and stops at the first that fails, saying which. Those before it stay done. */
export async function runWorkflow({ name, steps }: Workflow, documentId: string) {
  requirePro();
  await whenRead(documentId);
  await catchUpFiling();
  let pdf: ExportedPdf | undefined;

  async function run({ type, params }: Step) {
    if (type === 'category') return setCategory(documentId, params.category).then(catchUpFiling);
    if (type === 'rename') {
      const document = await readDocument(documentId);
      if (!document) throw new Problem('export.gone');
      pdf = undefined;
      return renameDocument(documentId, titleFrom(params.pattern, document));
    }
    pdf ??= await exportPdfAsking(documentId);
    return type === 'save' ? saveInto(params.folderKey, pdf) : composeMail(params.to, pdf);
  }

  for (const [index, step] of steps.entries()) {
    await run(step).catch((error) => {
      throw new Problem('workflows.stepFailed', {
        number: index + 1,
        step: i18n.t(`workflows.steps.${step.type}`),
        cause: messageOf(error),
      });
    });
  }
  const stillVisible = pdf?.notes.stillVisible?.length;
  notify({
    kind: stillVisible ? 'warning' : 'success',
    message: i18n.t(stillVisible ? 'workflows.doneStillVisible' : 'workflows.done', { name }),
  });
}

/** What a workflow's link does: runs it on the newest document, once the app is unlocked. */
export async function runFromLink(workflowId: string) {
  await whenUnlocked();
  const workflow = (await readWorkflows()).find(({ id }) => id === workflowId);
  if (!workflow) throw new Problem('workflows.unknownLink');
  const [newest] = await readLibrary();
  if (!newest) throw new Problem('workflows.noDocument');
  await runWorkflow(workflow, newest.id);
}
