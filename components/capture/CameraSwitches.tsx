import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { autoShutterSetting, cameraSetting } from '@/lib/features/capture/cameraSettings';
import { notify } from '@/lib/features/notices/notices';
import type { LiveCamera } from '@/lib/platform/camera/types';
import { Choices } from '../Choices';
import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { usePalette } from '../usePalette';

function Switch({
  on,
  onChange,
  ...look
}: {
  icon: IconName;
  label: string;
  on: boolean;
  onChange(on: boolean): unknown;
}) {
  const palette = usePalette();
  return (
    <IconButton
      {...look}
      role="switch"
      aria-checked={on}
      color={on ? palette.link : palette.text}
      style={on && { backgroundColor: palette.selected }}
      onPress={() => onChange(!on)}
    />
  );
}

interface Props {
  camera: LiveCamera | null;
  flash: boolean;
  onFlash(on: boolean): void;
}

/** The header's actions: which camera, the auto shutter and the flash. */
export function CameraSwitches({ camera, flash, onFlash }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const choices = camera?.choices ?? [];
  const switchFlash = (on: boolean) =>
    on && camera?.hasFlash === false ? notify({ kind: 'info', message: t('capture.noFlash') }) : onFlash(on);
  return (
    <>
      {choices.length > 1 && (
        <IconButton icon="camera-switch-outline" label={t('capture.chooseCamera')} onPress={() => setChoosing(true)} />
      )}
      <Switch
        icon="alpha-a-circle-outline"
        label={t('capture.autoShutter')}
        on={autoShutterSetting.useValue()}
        onChange={autoShutterSetting.set}
      />
      <Switch icon={flash ? 'flash' : 'flash-off'} label={t('capture.flash')} on={flash} onChange={switchFlash} />
      {choosing && (
        <Sheet title={t('capture.chooseCamera')} onClose={() => setChoosing(false)}>
          <Choices
            label={t('capture.chooseCamera')}
            choices={choices.map(({ id, label }) => ({ value: id, label }))}
            value={choices.find(({ inUse }) => inUse)?.id ?? null}
            onChange={(id) => cameraSetting.set(id).then(() => setChoosing(false))}
          />
        </Sheet>
      )}
    </>
  );
}
