import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProductId } from '@/lib/features/pro/entitlement';
import type { Offer } from '@/lib/features/pro/entitlementService';
import { FREE_LIMITS } from '@/lib/features/pro/limits';
import { buy, offersQuery, queuedPurchase, restorePurchases } from '@/lib/features/pro/purchases';
import { trialCalendarFile } from '@/lib/features/pro/trial';
import { share } from '@/lib/platform/share';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { goBack } from '../Header';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { Text } from '../Text';
import { space } from '../theme';
import { Benefits } from './Benefits';
import { usePlan } from './usePlan';

function addReminder(trialEndsAt: number) {
  const file = trialCalendarFile(trialEndsAt);
  return share.openSheet ? share.openSheet(file) : share.save([file]);
}

function Checkout({ offer, onTrial }: { offer: Offer; onTrial(): void }) {
  const { t } = useTranslation();
  const [waiting, setWaiting] = useState(false);
  const { productId, price, trialDays } = offer;

  async function purchase() {
    setWaiting(true);
    const outcome = await buy(productId).finally(() => setWaiting(false));
    if (outcome !== 'purchased') return;
    // A trial stays on this screen, which offers its reminder.
    if (trialDays > 0) onTrial();
    else goBack();
  }

  return (
    <View style={{ flex: 1, gap: space.sm }}>
      <Text variant="detail" centred>
        {trialDays > 0 ? t('pro.trialTerms', { count: trialDays, price }) : t(`pro.terms.${productId}`, { price })}
      </Text>
      <Button label={t(waiting ? 'pro.waiting' : 'pro.buy')} onPress={purchase} />
      <Text variant="detail" tone="quiet" centred>
        {t('pro.chargesNothing')}
      </Text>
    </View>
  );
}

/** `reason` comes from the address, so it may be anything. */
export function Paywall({ reason }: { reason?: string }) {
  const { t, i18n } = useTranslation();
  const plan = usePlan();
  const { trialEndsAt } = plan;
  const queued = queuedPurchase.useValue();
  const { data: offers = [] } = useQuery(offersQuery(i18n.language));
  const [chosen, choose] = useState<ProductId>('yearly');
  const [changing, setChanging] = useState(false);
  const offer = offers.find(({ productId }) => productId === chosen);
  const choosing = !plan.isPro || changing;
  const footer = choosing ? (
    offer && <Checkout offer={offer} onTrial={() => setChanging(false)} />
  ) : (
    <Button label={t('common.done')} onPress={goBack} style={{ flex: 1 }} />
  );

  return (
    <Screen icon="star-four-points-outline" title={t('pro.title')} subtitle={t('pro.subtitle')} footer={footer}>
      {plan.isPro && <Banner kind="success" message={plan.summary} />}
      {trialEndsAt !== null && (
        <Button
          look="outlined"
          icon="calendar-plus"
          label={t('pro.addReminder')}
          onPress={() => addReminder(trialEndsAt)}
        />
      )}
      {!plan.isPro && reason === 'signing' && (
        <Banner message={t('pro.reasons.signing', { limit: FREE_LIMITS.signedDocuments })} />
      )}
      {!plan.isPro && reason === 'signatures' && <Banner message={t('pro.reasons.signatures')} />}
      {queued && (
        <Banner kind="warning" message={t('pro.queued')}>
          <Button look="plain" label={t('pro.cancelQueued')} onPress={() => queuedPurchase.set(null)} />
        </Banner>
      )}
      {choosing && (
        <Section>
          {offers.map(({ productId, price, trialDays }) => (
            <Row
              key={productId}
              role="radio"
              checked={productId === chosen}
              label={t(`pro.products.${productId}`)}
              detail={trialDays > 0 ? t('pro.trial', { count: trialDays }) : undefined}
              value={price}
              onPress={() => choose(productId)}
            />
          ))}
        </Section>
      )}
      <Benefits />
      {!choosing && plan.source === 'subscription' && (
        <Button look="outlined" label={t('pro.seePlans')} onPress={() => setChanging(true)} />
      )}
      {choosing && <Button look="plain" label={t('pro.restore')} onPress={restorePurchases} />}
    </Screen>
  );
}
