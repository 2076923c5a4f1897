import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { FREE_LIMITS, openPaywall, signingUsageQuery } from '@/lib/features/pro/limits';
import { queuedPurchase, restorePurchases } from '@/lib/features/pro/purchases';
import { usePlan } from '../pro/usePlan';
import { Row } from '../Row';
import { Section } from '../Section';

export function PlanSection() {
  const { t } = useTranslation();
  const { isPro, summary } = usePlan();
  const queued = queuedPurchase.useValue();
  const { data: used } = useLiveQuery(signingUsageQuery());
  const usage = used === undefined ? ' ' : t('settings.used', { used, limit: FREE_LIMITS.signedDocuments });
  return (
    <Section title={t('settings.plan')} note={queued ? t('pro.queued') : undefined}>
      <Row icon="star-four-points-outline" label={t('pro.title')} detail={summary} onPress={() => openPaywall()} />
      <Row icon="draw" accent="pink" label={t('settings.signing')} detail={isPro ? t('settings.unlimited') : usage} />
      <Row icon="restore" accent="violet" label={t('pro.restore')} onPress={restorePurchases} />
    </Section>
  );
}
