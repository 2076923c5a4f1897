import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePasswordRequest } from '@/lib/features/export/password';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { space } from '../theme';
import { usePasswordEntry } from './usePasswordEntry';

function Asking({ title, answer }: { title: string; answer(password: string | null): void }) {
  const { t } = useTranslation();
  const { fields, submit } = usePasswordEntry(answer);
  return (
    <Dialog title={t('export.password.title')} onDismiss={() => answer(null)}>
      <Text tone="quiet">{t('export.password.prompt', { title })}</Text>
      {fields}
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm }}>
        <Button look="plain" label={t('common.cancel')} onPress={() => answer(null)} />
        <Button label={t('export.start')} onPress={submit} />
      </View>
    </Dialog>
  );
}

/** Shows what `askPassword` asks. */
export function PasswordPrompt() {
  const { request } = usePasswordRequest();
  return request && <Asking key={request.title} {...request} />;
}
