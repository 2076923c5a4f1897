import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { requirePro } from '@/lib/features/pro/limits';
import { workflowsQuery, type Workflow } from '@/lib/features/workflows/workflows';
import { newId } from '@/lib/platform/ids';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ProBadge } from '../pro/ProBadge';
import { Screen } from '../Screen';
import { WorkflowEditor } from './WorkflowEditor';
import { WorkflowRows } from './WorkflowRows';

const ICON = 'lightning-bolt-outline';

export function Workflows() {
  const { t } = useTranslation();
  const { data: workflows } = useLiveQuery(workflowsQuery);
  const [edited, setEdited] = useState<Workflow | null>(null);

  function add() {
    requirePro();
    setEdited({ id: newId(), name: '', steps: [], createdAt: Date.now() });
  }

  return (
    <Screen
      leading="menu"
      icon={ICON}
      accent="amber"
      title={t('common.nav.workflows')}
      footer={<Button icon="plus" label={t('workflows.add')} badge={<ProBadge />} onPress={add} style={{ flex: 1 }} />}
    >
      {workflows?.length === 0 && (
        <EmptyState icon={ICON} accent="amber" title={t('workflows.none')} detail={t('workflows.noneDetail')} />
      )}
      <WorkflowRows workflows={workflows ?? []} onPress={setEdited} />
      {edited && (
        <WorkflowEditor
          workflow={edited}
          isSaved={!!workflows?.some(({ id }) => id === edited.id)}
          onClose={() => setEdited(null)}
        />
      )}
    </Screen>
  );
}
