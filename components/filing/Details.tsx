import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { confirmFacts, filedQuery, type Filed } from '@/lib/features/filing/facts';
import { factsForm } from '@/lib/features/filing/factsForm';
import { firstPageQuery } from '@/lib/features/library/libraryList';
import { CATEGORIES } from '@/lib/model/document';
import { hasAmounts } from '@/lib/model/paperwork/analyse';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { goBack } from '../Header';
import { PageThumbnail } from '../pages/PageThumbnail';
import { ProBadge } from '../pro/ProBadge';
import { Screen } from '../Screen';
import { Touchable } from '../Touchable';

const KEYPADS = { vendor: 'text', date: 'text', total: 'decimal', currency: 'text', tax: 'decimal' } as const;
type Name = keyof typeof KEYPADS;

function Form({ filed: { document, facts } }: { filed: Filed }) {
  const { t } = useTranslation();
  const { data: page } = useLiveQuery(firstPageQuery(document.id));
  const [chosen, choose] = useState<typeof facts.category>();
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const [wrong, setWrong] = useState<PropertyKey[]>([]);
  const category = chosen ?? facts.category;
  const names = Object.keys(KEYPADS) as Name[];
  const shown = hasAmounts(category) ? names : names.slice(0, 2);
  const valueOf = (name: Name) => (shown.includes(name) ? (typed[name] ?? facts[name] ?? '') : '');

  async function confirm() {
    const { data, error } = factsForm.safeParse({
      category,
      ...Object.fromEntries(names.map((name) => [name, valueOf(name)])),
    });
    setWrong(error?.issues.map(({ path }) => path[0]) ?? []);
    if (data) await confirmFacts(document.id, data).then(goBack);
  }

  return (
    <Screen
      icon="card-text-outline"
      accent="amber"
      title={t('filing.details')}
      subtitle={document.title}
      footer={<Button label={t('filing.confirm')} badge={<ProBadge />} onPress={confirm} style={{ flex: 1 }} />}
    >
      {document.needsReview && <Banner kind="warning" message={t('filing.pleaseCheck')} />}
      <View style={{ alignItems: 'center' }}>
        <Touchable label={t('filing.showDocument')} onPress={() => router.push(`/document/${document.id}`)}>
          {page && <PageThumbnail page={page} width={140} height={160} />}
        </Touchable>
      </View>
      <Choices
        label={t('viewer.category')}
        choices={CATEGORIES.map((value) => ({ value, label: t(`common.category.${value}`) }))}
        value={category}
        onChange={choose}
      />
      {shown.map((name) => (
        <Field
          key={name}
          label={t(`filing.fields.${name}`)}
          value={valueOf(name)}
          inputMode={KEYPADS[name]}
          error={
            name !== 'vendor' && wrong.includes(name)
              ? t(`filing.expected.${name === 'tax' ? 'total' : name}`)
              : undefined
          }
          onChangeText={(text) => setTyped({ ...typed, [name]: text })}
        />
      ))}
    </Screen>
  );
}

export function Details({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const { data: filed } = useLiveQuery(filedQuery(documentId));
  return filed ? (
    <Form filed={filed} />
  ) : (
    <Screen title={t('filing.details')}>{filed === null && <Banner message={t('viewer.missing')} />}</Screen>
  );
}
