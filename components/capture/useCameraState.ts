import { useState } from 'react';
import { cameraSetting } from '@/lib/features/capture/cameraSettings';
import type { CameraFailure, LiveCamera } from '@/lib/platform/camera/types';
import { useCameraWanted } from './useCameraWanted';

/** Whether to mount the preview, and what came of it. Each return to the screen, as from Settings, is a fresh try. */
export function useCameraState() {
  const wanted = useCameraWanted();
  const cameraId = cameraSetting.useValue();
  const [outcome, setOutcome] = useState<LiveCamera | CameraFailure | null>(null);
  const [tried, setTried] = useState({ wanted, cameraId });
  if (tried.wanted !== wanted || tried.cameraId !== cameraId) {
    setTried({ wanted, cameraId });
    // A failure stays on show meanwhile, so that the screen does not change behind the photo picker.
    if (wanted || typeof outcome !== 'string') setOutcome(null);
  }
  return {
    camera: typeof outcome === 'string' ? null : outcome,
    failure: typeof outcome === 'string' ? outcome : null,
    preview: wanted ? { cameraId, onReady: setOutcome, onFailure: setOutcome } : null,
    retry: () => setOutcome(null),
  };
}
