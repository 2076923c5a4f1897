import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '@/lib/i18n/messageOf';
import { Problem } from '@/lib/model/problem';
import { Button } from '../Button';
import { Field } from '../Field';
import { space } from '../theme';

interface Props {
  submitLabel: string;
  /** A new passcode is entered twice. */
  isNew?: boolean;
  /** What it throws is shown under the field. */
  onSubmit(passcode: string, repeated: string): Promise<unknown>;
}

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function PasscodeForm({ submitLabel, isNew, onSubmit }: Props) {
  const { t } = useTranslation();
  const [passcode, setPasscode] = useState('');
  const [repeated, setRepeated] = useState('');
  const [error, setError] = useState<unknown>();
  const checking = useRef(false);
  const message = error ? messageOf(error) : undefined;
  const mismatch = error instanceof Problem && error.code === 'lock.mismatch';

  async function submit() {
    if (checking.current || (!isNew && passcode === '')) return;
    checking.current = true;
    setError(undefined);
    try {
      await onSubmit(passcode, repeated);
    } catch (failure) {
      setError(failure);
      if (!isNew) setPasscode('');
    } finally {
      checking.current = false;
    }
  }

  const shared = { ...SECRET, onSubmitEditing: submit, blurOnSubmit: false };
  return (
    <View style={{ gap: space.md }}>
      <Field
        {...shared}
        autoFocus
        label={t('lock.passcode')}
        value={passcode}
        onChangeText={setPasscode}
        error={mismatch ? undefined : message}
      />
      {isNew && (
        <Field
          {...shared}
          label={t('lock.repeat')}
          value={repeated}
          onChangeText={setRepeated}
          error={mismatch ? message : undefined}
        />
      )}
      <Button label={submitLabel} onPress={submit} />
    </View>
  );
}
