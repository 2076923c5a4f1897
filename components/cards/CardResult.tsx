import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addToContacts, readCardOf } from '@/lib/features/cards/cards';
import { useIsPro } from '@/lib/features/pro/limits';
import type { Card } from '@/lib/model/paperwork/card';
import { Button } from '../Button';
import { Field } from '../Field';
import { ProPreview } from '../pro/ProPreview';
import { Screen } from '../Screen';
import { Steps } from '../Steps';

const ICON = 'card-account-phone-outline';
const KEYPADS = { name: 'text', company: 'text', phone: 'tel', email: 'email' } as const;

export function CardResult({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const pro = useIsPro();
  const { data: found } = useQuery({
    queryKey: ['card', documentId],
    queryFn: () => readCardOf(documentId),
    gcTime: 0,
  });
  const [typed, setTyped] = useState<Partial<Card>>({});
  const card = pro && found && { ...found, ...typed };
  const add = card && (
    <Button
      icon="account-plus-outline"
      label={t('cards.add')}
      disabled={!Object.values(card).some(Boolean)}
      onPress={() => addToContacts(card)}
      style={{ flex: 1 }}
    />
  );

  return (
    <Screen icon={ICON} accent="pink" title={t('common.category.businessCard')} footer={add}>
      {!pro && <ProPreview icon={ICON} title={t('cards.add')} detail={t('cards.preview')} />}
      {pro && !card && <Steps steps={[t('viewer.ocr.pending')]} current={0} />}
      {card &&
        (Object.keys(KEYPADS) as (keyof Card)[]).map((name) => (
          <Field
            key={name}
            label={t(`cards.${name}`)}
            value={card[name]}
            inputMode={KEYPADS[name]}
            autoCapitalize={name === 'email' ? 'none' : 'words'}
            onChangeText={(text) => setTyped({ ...typed, [name]: text })}
          />
        ))}
    </Screen>
  );
}
