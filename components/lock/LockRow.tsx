import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { turnLockOff, turnLockOn, useLock } from '@/lib/features/lock/lock';
import { usesOwnPasscode } from '@/lib/features/lock/passcode';
import { requirePro } from '@/lib/features/pro/limits';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ProBadge } from '../pro/ProBadge';
import { Row } from '../Row';
import { Text } from '../Text';
import { PasscodeForm } from './PasscodeForm';

export function LockRow() {
  const { t } = useTranslation();
  const { on } = useLock();
  const [asking, setAsking] = useState<'turnOn' | 'turnOff' | null>(null);
  const close = () => setAsking(null);

  async function toggle() {
    if (on) {
      if (!(await turnLockOff()) && usesOwnPasscode) setAsking('turnOff');
    } else if (usesOwnPasscode) {
      requirePro();
      setAsking('turnOn');
    } else await turnLockOn();
  }

  return (
    <>
      <Row
        role="switch"
        checked={on}
        icon="fingerprint"
        accent="green"
        label={t('lock.title')}
        detail={on ? t('lock.detail') : undefined}
        trailing={!on && <ProBadge compact />}
        onPress={toggle}
      />
      {asking && (
        <Dialog title={t('lock.title')} onDismiss={close}>
          {asking === 'turnOn' && <Text tone="quiet">{t('lock.choosePasscode')}</Text>}
          <PasscodeForm
            isNew={asking === 'turnOn'}
            submitLabel={t(`lock.${asking}`)}
            onSubmit={(passcode, repeated) => (on ? turnLockOff(passcode) : turnLockOn(passcode, repeated)).then(close)}
          />
          <Button look="plain" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
