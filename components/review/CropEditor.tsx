import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cropPage, findCrop, photoQuery } from '@/lib/features/capture/adjustPage';
import { pageContentQuery } from '@/lib/features/library/pageContent';
import { messageOf } from '@/lib/i18n/messageOf';
import { turnedCrop } from '@/lib/model/capture/crop';
import { shiftBetween } from '@/lib/model/capture/outline';
import { pageToPhoto, turnedSize, WHOLE_PHOTO } from '@/lib/model/frame';
import { addTurns, cornersOf, mapQuad, type Size } from '@/lib/model/geometry';
import type { PhotoPage } from '@/lib/model/page';
import { Button } from '../Button';
import { StageLayout } from '../capture/StageLayout';
import { StageNote } from '../capture/StageNote';
import { Overlay } from '../Overlay';
import { Screen } from '../Screen';
import { CropCanvas } from './CropCanvas';
import { Tools } from './Tools';

export function CropEditor({ page, onClose }: { page: PhotoPage; onClose(): void }) {
  const { t } = useTranslation();
  // The page as it was when cropping began: recognition may yet turn the stored one upright.
  const [opened] = useState(page);
  const { frame, pixels } = opened.source;
  const { turn } = frame;
  const [crop, setCrop] = useState(() => turnedCrop(frame.crop, turn));
  const { data: uri, error } = useQuery(photoQuery(opened));
  const { data: content } = useQuery(pageContentQuery(opened));

  const blackouts = content?.markups.flatMap((markup) =>
    markup.kind === 'redaction' ? [turnedCrop(mapQuad(cornersOf(markup.rect), pageToPhoto(frame)), turn)] : [],
  );

  async function apply() {
    if (shiftBetween(crop, turnedCrop(frame.crop, turn)) > 0)
      await cropPage(page, turnedCrop(crop, addTurns(0, -turn)));
    onClose();
  }

  function stage(size: Size) {
    if (!uri || !blackouts) return <StageNote text={error ? messageOf(error) : t('capture.crop.opening')} />;
    const photo = { uri, turn, shape: turnedSize(pixels, turn), blackouts };
    return <CropCanvas photo={photo} stage={size} crop={crop} onChange={setCrop} />;
  }

  const title = t('capture.review.crop');
  return (
    <Overlay label={title} onDismiss={onClose}>
      <Screen fill icon="crop" title={title} subtitle={t('capture.crop.hint')} onBack={onClose}>
        <StageLayout stage={stage}>
          <Tools
            tools={[
              {
                icon: 'auto-fix',
                label: t('capture.crop.auto'),
                onPress: async () => setCrop(turnedCrop(await findCrop(page), turn)),
              },
              { icon: 'fullscreen', label: t('capture.crop.whole'), onPress: () => setCrop(WHOLE_PHOTO) },
            ]}
          />
          <Button icon="check" label={t('capture.crop.apply')} onPress={apply} />
        </StageLayout>
      </Screen>
    </Overlay>
  );
}
