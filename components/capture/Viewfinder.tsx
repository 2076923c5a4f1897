import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shooting } from '@/lib/features/capture/shooting';
import { reportFailure } from '@/lib/features/notices/notices';
import type { ShutterPhase } from '@/lib/model/capture/autoShutter';
import type { Size } from '@/lib/model/geometry';
import type { LiveCamera } from '@/lib/platform/camera/types';
import { accents } from '../theme';
import { LiveOutline, type OutlineControl } from './LiveOutline';
import { StageNote } from './StageNote';

interface Props {
  stage: Size;
  camera: LiveCamera;
  shooting: Shooting;
  auto: boolean;
  /** The page in view is ready to be taken. */
  onRipe(): void;
}

/** What lies over a running camera's preview: the page's outline, and what to do next. */
export function Viewfinder({ stage, camera, shooting, auto, onRipe }: Props) {
  const { t } = useTranslation();
  const outline = useRef<OutlineControl>(null);
  const [phase, setPhase] = useState<ShutterPhase | null>(null);
  const ripen = useEffectEvent(onRipe);

  useEffect(() => {
    const watching = new AbortController();
    shooting
      .watch(camera, watching.signal, (sight) => {
        outline.current?.show(sight.outline, sight.frame);
        setPhase(sight.phase);
        if (sight.ripe) ripen();
      })
      .catch(reportFailure);
    return () => watching.abort();
  }, [camera, shooting]);

  const hint = phase === null || (phase === 'steadying' && !auto) ? 'manual' : phase;
  return (
    <>
      <LiveOutline ref={outline} stage={stage} color={phase === 'taken' ? accents.green : accents.blue} />
      <StageNote text={t(`capture.hints.${hint}`)} />
    </>
  );
}
