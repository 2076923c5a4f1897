import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { renameDocument } from '@/lib/features/library/documents';
import { ask } from '@/lib/features/notices/questions';
import { runWorkflow } from '@/lib/features/workflows/runWorkflow';
import { workflowsQuery, type Workflow } from '@/lib/features/workflows/workflows';
import type { Document } from '@/lib/model/document';
import type { Page } from '@/lib/model/page';
import { deleteWithUndo } from '../library/deleteWithUndo';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { WorkflowRows } from '../workflows/WorkflowRows';

export type ViewerSheet = 'menu' | 'category' | 'export' | 'password';

interface Props {
  document: Document;
  page: Page;
  onSheet(sheet: ViewerSheet | null): void;
  onDeleted(): void;
}

export function DocumentMenu({ document, page, onSheet, onDeleted }: Props) {
  const { t } = useTranslation();
  const { id, title, category } = document;

  const { data: workflows = [] } = useLiveQuery(workflowsQuery);

  function run(workflow: Workflow) {
    onSheet(null);
    return runWorkflow(workflow, id);
  }

  async function rename() {
    const name = await ask({
      title: t('viewer.rename'),
      confirmLabel: t('common.save'),
      field: { label: t('viewer.title'), value: title },
    });
    if (name === null) return;
    await renameDocument(id, name);
    onSheet(null);
  }

  async function remove() {
    await deleteWithUndo(id);
    onSheet(null);
    onDeleted();
  }

  const goTo = (href: Href) => () => {
    onSheet(null);
    router.push(href);
  };

  return (
    <Sheet title={title} onClose={() => onSheet(null)}>
      <WorkflowRows title={t('common.nav.workflows')} workflows={workflows} onPress={run} />
      <Section>
        <Row icon="rename-box" label={t('viewer.rename')} onPress={rename} />
        <Row
          icon="tag-outline"
          accent="amber"
          label={t('viewer.category')}
          value={t(`common.category.${category}`)}
          onPress={() => onSheet('category')}
        />
        <Row
          icon="card-text-outline"
          accent="amber"
          label={t('filing.details')}
          detail={document.needsReview ? t('filing.segments.review') : undefined}
          trailing={<ProBadge />}
          onPress={goTo(`/document/${id}/details`)}
        />
        {category === 'businessCard' && (
          <Row
            icon="account-plus-outline"
            accent="pink"
            label={t('cards.add')}
            trailing={<ProBadge />}
            onPress={goTo(`/document/${id}/card`)}
          />
        )}
        {page.source.kind === 'photo' && (
          <Row
            icon="crop-rotate"
            accent="green"
            label={t('viewer.review')}
            onPress={goTo(`/review?document=${id}&page=${page.id}`)}
          />
        )}
        <Row
          icon="camera-plus-outline"
          accent="green"
          label={t('viewer.addPages')}
          onPress={goTo(`/scan?document=${id}`)}
        />
        <Row
          icon="file-multiple-outline"
          accent="violet"
          label={t('viewer.pageTools')}
          trailing={<ProBadge />}
          onPress={goTo(`/document/${id}/pages`)}
        />
        <Row
          icon="lock-outline"
          accent="red"
          label={t('viewer.password')}
          trailing={<ProBadge />}
          onPress={() => onSheet('password')}
        />
        <Row icon="export-variant" label={t('viewer.export')} onPress={() => onSheet('export')} />
        <Row icon="trash-can-outline" accent="red" label={t('common.delete')} onPress={remove} />
      </Section>
    </Sheet>
  );
}
