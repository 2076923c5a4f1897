import { useTranslation } from 'react-i18next';
import { entitlementRecord } from '@/lib/features/pro/entitlement';
import { useIsPro } from '@/lib/features/pro/limits';
import { formatDay } from '@/lib/i18n/dates';

/** The user's plan, with a line that describes it. */
export function usePlan() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { source, expiresAt, trialEndsAt } = entitlementRecord.useValue();
  const inTrial = isPro && trialEndsAt !== null && trialEndsAt === expiresAt;

  function summary() {
    if (expiresAt === null) return t(isPro ? 'pro.plan.lifetime' : 'pro.plan.free');
    const date = formatDay(expiresAt);
    if (!isPro) return t('pro.plan.ended', { date });
    return t(inTrial ? 'pro.plan.trial' : 'pro.plan.until', { date });
  }

  return { isPro, source, trialEndsAt: inTrial ? trialEndsAt : null, summary: summary() };
}
