import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { cameraHost } from '@/lib/platform/camera';
import type { CameraFailure } from '@/lib/platform/camera/types';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';

interface Props {
  failure: CameraFailure;
  onRetry(): void;
  /** The ways on without a camera. */
  children: ReactNode;
}

/** Why there is no picture, and what can be done about it. */
export function CameraTrouble({ failure, onRetry, children }: Props) {
  const { t } = useTranslation();
  const [explaining, setExplaining] = useState(false);
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="camera-off-outline"
        accent="amber"
        title={t(`capture.trouble.${failure}.title`)}
        detail={t(`capture.trouble.${failure}.detail`)}
      >
        {failure === 'denied' ? (
          <Button
            icon="cog-outline"
            label={t('capture.openSettings')}
            onPress={cameraHost.openSettings ?? (() => setExplaining(true))}
          />
        ) : (
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )}
        {children}
      </EmptyState>
      {explaining && (
        <Dialog title={t('capture.browserSettings.title')} onDismiss={() => setExplaining(false)}>
          <Text>{t('capture.browserSettings.steps')}</Text>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button look="plain" label={t('common.close')} onPress={() => setExplaining(false)} />
        </Dialog>
      )}
    </ScrollView>
  );
}
