import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQuestion, type Question } from '@/lib/features/notices/questions';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Field } from '../Field';
import { Text } from '../Text';
import { space } from '../theme';

function Asking({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  field,
  answer,
}: Question & { answer(text: string | null): void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(field?.value ?? '');
  const incomplete = !!field && text.trim() === '';
  const accept = () => incomplete || answer(text);
  return (
    <Dialog title={title} onDismiss={() => answer(null)}>
      {!!message && <Text tone="quiet">{message}</Text>}
      {field && (
        <Field
          label={field.label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={accept}
          maxLength={200}
          autoFocus
          selectTextOnFocus
        />
      )}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm }}>
        <Button look="plain" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(null)} />
        <Button look={destructive ? 'danger' : 'filled'} label={confirmLabel} disabled={incomplete} onPress={accept} />
      </View>
    </Dialog>
  );
}

export function QuestionDialog() {
  const { asked } = useQuestion();
  return asked && <Asking key={asked.title} {...asked} />;
}
