import { useTranslation } from 'react-i18next';
import type { Workflow } from '@/lib/features/workflows/workflows';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Section } from '../Section';

export function WorkflowRows({
  title,
  workflows,
  onPress,
}: {
  title?: string;
  workflows: Workflow[];
  onPress(workflow: Workflow): unknown;
}) {
  const { t } = useTranslation();
  if (workflows.length === 0) return null;
  return (
    <Section title={title}>
      {workflows.map((workflow) => (
        <Row
          key={workflow.id}
          icon="lightning-bolt-outline"
          accent="amber"
          label={workflow.name}
          detail={workflow.steps.map(({ type }) => t(`workflows.steps.${type}`)).join(' › ')}
          trailing={<ProBadge />}
          onPress={() => onPress(workflow)}
        />
      ))}
    </Section>
  );
}
