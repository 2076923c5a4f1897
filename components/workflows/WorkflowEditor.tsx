import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notify } from '@/lib/features/notices/notices';
import { confirm } from '@/lib/features/notices/questions';
import { deleteWorkflow, saveWorkflow, stepSchema, type Step, type Workflow } from '@/lib/features/workflows/workflows';
import { copyText } from '@/lib/platform/clipboard';
import { newId } from '@/lib/platform/ids';
import { Button } from '../Button';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { space } from '../theme';
import { StepFields } from './StepFields';

const ICONS = {
  rename: 'rename-box',
  category: 'tag-outline',
  save: 'folder-outline',
  email: 'email-outline',
} as const;

const newSteps = (): Step[] => [
  { type: 'rename', params: { pattern: '{category} {vendor} {date}' } },
  { type: 'category', params: { category: 'receipt' } },
  { type: 'save', params: { folderKey: newId() } },
  { type: 'email', params: { to: '' } },
];

export function WorkflowEditor({
  workflow,
  isSaved,
  onClose,
}: {
  workflow: Workflow;
  isSaved: boolean;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(workflow);
  const [checked, setChecked] = useState(false);
  const { id, name, steps } = draft;
  const setSteps = (next: Step[]) => setDraft({ ...draft, steps: next });
  const isWrong = (step: Step) => !stepSchema.safeParse(step).success;

  async function save() {
    setChecked(true);
    if (name.trim() && !steps.some(isWrong)) await saveWorkflow(draft).then(onClose);
  }
  async function leave() {
    if (
      draft === workflow ||
      (await confirm({ title: t('workflows.discardTitle'), confirmLabel: t('workflows.discard'), destructive: true }))
    )
      onClose();
  }
  async function remove() {
    if (await confirm({ title: t('workflows.deleteTitle'), confirmLabel: t('common.delete'), destructive: true }))
      await deleteWorkflow(id).then(onClose);
  }
  const copyLink = () =>
    copyText(createURL(`/run/${id}`)).then(() => notify({ kind: 'success', message: t('viewer.copied') }));

  return (
    <Overlay label={t('workflows.workflow')} onDismiss={leave}>
      <Screen
        icon="lightning-bolt-outline"
        accent="amber"
        title={t('workflows.workflow')}
        onBack={leave}
        actions={isSaved && <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove} />}
        footer={<Button label={t('common.save')} disabled={steps.length === 0} onPress={save} style={{ flex: 1 }} />}
      >
        <Field
          label={t('cards.name')}
          value={name}
          error={checked && !name.trim() ? t('workflows.required') : undefined}
          onChangeText={(text) => setDraft({ ...draft, name: text })}
        />
        {steps.map((step, index) => (
          <Section key={index}>
            <Row
              icon={ICONS[step.type]}
              accent="amber"
              label={`${index + 1}. ${t(`workflows.steps.${step.type}`)}`}
              trailing={
                <IconButton
                  icon="close"
                  label={t('workflows.removeStep')}
                  onPress={() => setSteps(steps.filter((other) => other !== step))}
                />
              }
            />
            <View style={{ padding: space.md }}>
              <StepFields
                step={step}
                isWrong={checked && isWrong(step)}
                onChange={(next) => setSteps(steps.map((other) => (other === step ? next : other)))}
              />
            </View>
          </Section>
        ))}
        <Section title={t('workflows.addStep')}>
          {newSteps().map((step) => (
            <Row
              key={step.type}
              icon={ICONS[step.type]}
              label={t(`workflows.steps.${step.type}`)}
              onPress={() => setSteps([...steps, step])}
            />
          ))}
        </Section>
        {isSaved && (
          <Section note={t('workflows.linkNote')}>
            <Row icon="link-variant" accent="violet" label={t('workflows.copyLink')} onPress={copyLink} />
          </Section>
        )}
      </Screen>
    </Overlay>
  );
}
