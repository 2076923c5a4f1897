import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { retryReading } from '@/lib/features/reading/ocrState';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { column } from '../Screen';
import { space } from '../theme';

/** The two states of recognition that need the user. */
export function RecognitionNotice({ documentId, state }: { documentId: string; state: 'blockedByTier' | 'failed' }) {
  const { t } = useTranslation();
  return (
    <View style={[column, { padding: space.sm }]}>
      {state === 'failed' ? (
        <Banner kind="error" message={t('viewer.ocr.failed')}>
          <Button look="plain" label={t('common.retry')} onPress={() => retryReading(documentId)} />
        </Banner>
      ) : (
        <Banner icon="lock-outline" message={t('viewer.ocr.blockedByTier')}>
          <Button look="plain" label={t('viewer.getPro')} onPress={() => router.push('/paywall')} />
        </Banner>
      )}
    </View>
  );
}
