import { useTranslation } from 'react-i18next';
import { openPaywall, useIsPro } from '@/lib/features/pro/limits';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Tells a free user that only titles were searched. */
export function SearchHint() {
  const { t } = useTranslation();
  if (useIsPro()) return null;
  return (
    <Banner icon="text-search" message={t('search.titlesOnly')}>
      <Button look="plain" label={t('search.getPro')} onPress={() => openPaywall()} />
    </Banner>
  );
}
