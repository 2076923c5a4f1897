import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isValidPassword, PASSWORD_LENGTH } from '@/lib/features/export/password';
import { Field } from '../Field';
import { space } from '../theme';

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

/** A password that is typed twice. `submit` hands it on, or shows what is wrong with it. */
export function usePasswordEntry(accept: (password: string) => void) {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const isValid = isValidPassword(password);

  function submit() {
    setTried(true);
    if (isValid && password === repeated) accept(password);
  }

  const fields = (
    <View style={{ gap: space.md }}>
      <Field
        {...SECRET}
        label={t('export.password.field')}
        value={password}
        onChangeText={setPassword}
        error={tried && !isValid ? t('export.problems.passwordLength', PASSWORD_LENGTH) : undefined}
      />
      <Field
        {...SECRET}
        label={t('export.password.repeat')}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
        error={tried && isValid && password !== repeated ? t('export.password.mismatch') : undefined}
      />
    </View>
  );
  return { fields, submit };
}
