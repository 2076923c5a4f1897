import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/lib/features/pro/limits';
import { daysToRemindOf, reminderDismissedAt } from '@/lib/features/pro/trial';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { usePlan } from './usePlan';

const CHECK_MS = 60_000;

function Reminder({ endsAt, message }: { endsAt: number; message: string }) {
  const { t } = useTranslation();
  const dismissedAt = reminderDismissedAt.useValue();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  const days = daysToRemindOf(endsAt, now);
  if (days === null || days === dismissedAt) return null;
  return (
    <Banner kind="warning" icon="clock-outline" message={message}>
      <Button look="plain" label={t('pro.seePlans')} onPress={() => openPaywall()} />
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => reminderDismissedAt.set(days)} />
    </Banner>
  );
}

/** Shown during a trial's last three days. */
export function TrialBanner() {
  const { trialEndsAt, summary } = usePlan();
  return trialEndsAt !== null && <Reminder endsAt={trialEndsAt} message={summary} />;
}
