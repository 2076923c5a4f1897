import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { saveScan } from '@/lib/features/capture/finishScan';
import { pagesQuery } from '@/lib/features/library/pages';

export default function ReviewScreen() {
  const { t } = useTranslation();
  const { document } = useLocalSearchParams<{ document: string }>();
  const { data: pages = [] } = useQuery(pagesQuery(document));
  async function save() {
    await saveScan(document);
    router.replace(`/document/${document}`);
  }
  return (
    <Screen title={t('capture.review.title')} footer={<Button label={t('common.save')} onPress={save} />}>
      <Text>{t('common.pages', { count: pages.length })}</Text>
    </Screen>
  );
}
