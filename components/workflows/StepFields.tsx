import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Step } from '@/lib/features/workflows/workflows';
import { CATEGORIES } from '@/lib/model/document';
import { workflowFolder } from '@/lib/platform/workflowFolder';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { Field } from '../Field';

export function StepFields({ step, isWrong, onChange }: { step: Step; isWrong: boolean; onChange(step: Step): void }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(false);
  const { type, params } = step;
  const plain = { autoCapitalize: 'none', autoCorrect: false } as const;

  if (type === 'rename') {
    const error = isWrong ? t('workflows.required') : undefined;
    return (
      <Field
        {...plain}
        label={t('workflows.pattern')}
        value={params.pattern}
        error={error}
        onChangeText={(pattern) => onChange({ type, params: { pattern } })}
      />
    );
  }
  if (type === 'email') {
    const error = isWrong ? t('workflows.badAddress') : undefined;
    return (
      <Field
        {...plain}
        label={t('workflows.address')}
        inputMode="email"
        value={params.to}
        error={error}
        onChangeText={(to) => onChange({ type, params: { to } })}
      />
    );
  }
  if (type === 'category') {
    const choices = CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) }));
    return (
      <Choices
        label={t('viewer.category')}
        choices={choices}
        value={params.category}
        onChange={(category) => onChange({ type, params: { category } })}
      />
    );
  }
  return (
    <Button
      look="outlined"
      icon={chosen ? 'check' : 'folder-outline'}
      label={t('workflows.chooseFolder')}
      onPress={() => workflowFolder.choose(params.folderKey).then(setChosen)}
    />
  );
}
