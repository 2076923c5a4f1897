import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { undoBrush } from '@/lib/features/capture/adjustPage';
import type { PhotoPage } from '@/lib/model/page';
import { Button } from '../Button';
import { StageLayout } from '../capture/StageLayout';
import { Choices } from '../Choices';
import { Overlay } from '../Overlay';
import { Screen } from '../Screen';
import { CleanupCanvas } from './CleanupCanvas';
import { Tools } from './Tools';

const BRUSHES = [
  { name: 'small', radius: 6 },
  { name: 'medium', radius: 14 },
  { name: 'large', radius: 28 },
] as const;

export function CleanupEditor({ page, onClose }: { page: PhotoPage; onClose(): void }) {
  const { t } = useTranslation();
  const [radius, setRadius] = useState<number>(BRUSHES[1].radius);
  const strokes = page.source.cleanup.length;
  const undo = (count: number) => (strokes > 0 ? () => undoBrush(page, count) : undefined);
  const title = t('capture.review.cleanup');
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Screen fill icon="eraser" accent="violet" title={title} subtitle={t('capture.cleanup.hint')} onBack={onClose}>
        <StageLayout stage={(size) => <CleanupCanvas page={page} stage={size} radius={radius} />}>
          <Choices<number>
            label={t('capture.cleanup.brush')}
            choices={BRUSHES.map((brush) => ({ value: brush.radius, label: t(`capture.cleanup.${brush.name}`) }))}
            value={radius}
            onChange={setRadius}
          />
          <Tools
            tools={[
              { icon: 'undo', label: t('common.undo'), onPress: undo(1) },
              { icon: 'backup-restore', label: t('capture.cleanup.undoAll'), onPress: undo(strokes) },
            ]}
          />
          <Button icon="check" label={t('common.done')} onPress={onClose} />
        </StageLayout>
      </Screen>
    </Overlay>
  );
}
