import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '@/lib/i18n/messageOf';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { space } from '../theme';
import { usePalette } from '../usePalette';

/** Stands in for a page's picture that could not be made. */
export function PictureFailure({ error, onRetry }: { error: Error; onRetry(): unknown }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={{ padding: space.lg, backgroundColor: palette.page }}>
      <Banner kind="error" message={messageOf(error)}>
        <Button look="plain" label={t('common.retry')} onPress={onRetry} />
      </Banner>
    </View>
  );
}
