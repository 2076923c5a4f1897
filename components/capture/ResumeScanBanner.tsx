import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { draftQuery } from '@/lib/features/capture/draft';
import { discardScan } from '@/lib/features/capture/finishScan';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Offers the scan that was left unsaved, if there is one. */
export function ResumeScanBanner() {
  const { t } = useTranslation();
  const { data: draft } = useLiveQuery(draftQuery());
  if (!draft) return null;
  return (
    <Banner icon="file-clock-outline" message={t('capture.unsaved', { count: draft.pages.length })}>
      <Button look="plain" label={t('capture.discard.confirm')} onPress={discardScan} />
      <Button look="plain" label={t('capture.resume')} onPress={() => router.push(`/review?document=${draft.id}`)} />
    </Banner>
  );
}
