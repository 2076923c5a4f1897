import { useTranslation } from 'react-i18next';
import { resumeSystemSearch, useSystemSearchStatus } from '@/lib/features/systemSearch/systemSearch';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** While the folder is out of reach, its copies miss new redactions, so this cannot wait in Settings. */
export function SystemSearchBanner() {
  const { t } = useTranslation();
  if (useSystemSearchStatus().state !== 'unreachable') return null;
  return (
    <Banner kind="warning" message={t('desktop.search.unreachable')}>
      <Button look="plain" label={t('desktop.search.allow')} onPress={resumeSystemSearch} />
    </Banner>
  );
}
