import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { lockKeys, unlock, useLock } from '@/lib/features/lock/lock';
import { messageOf } from '@/lib/i18n/messageOf';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { usePalette } from '../usePalette';
import { PasscodeForm } from './PasscodeForm';

export function LockScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { credential, passcode } = lockKeys.useValue() ?? {};
  const { inFront } = useLock();
  const prompted = useRef(false);
  // Notices are hidden with the rest of the app, so this screen shows its own failures.
  const [failure, setFailure] = useState<string>();
  const prompt = useCallback(() => unlock().catch((error) => setFailure(messageOf(error))), []);

  // Only once: the prompt itself takes the app out of the front and brings it back.
  useEffect(() => {
    if (!inFront || prompted.current) return;
    prompted.current = true;
    if (!passcode) Keyboard.dismiss();
    void prompt();
  }, [inFront, passcode, prompt]);

  // Android's back button would otherwise close the screens behind the lock.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (BackHandler.exitApp(), true));
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }} keyboardShouldPersistTaps="handled">
        <EmptyState icon="lock-outline" title={t('lock.locked')}>
          {!!failure && <Banner kind="error" message={failure} />}
          {passcode && <PasscodeForm submitLabel={t('lock.unlock')} onSubmit={unlock} />}
          {!!credential && (
            <Button
              look={passcode ? 'outlined' : 'filled'}
              icon="fingerprint"
              label={t(passcode ? 'lock.useDevice' : 'lock.unlock')}
              onPress={prompt}
            />
          )}
        </EmptyState>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
