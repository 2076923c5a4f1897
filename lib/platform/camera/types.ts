import type { ComponentType } from 'react';
import type { Size } from '@/lib/model/geometry';
import type { PhotoFile } from '../photoPicker/types';

/** A small copy of what the preview shows, the same way up, row by row from the top. */
export interface CameraFrame extends Size {
  rgba: Uint8Array;
}

export interface LiveCamera {
  /** Waits for a frame that has not been handed out yet. Null if the camera gives none. */
  nextFrame(): Promise<CameraFrame | null>;
  /** At the camera's full resolution. */
  takePhoto(): Promise<PhotoFile>;
  hasFlash: boolean;
  /** The cameras to choose between. A phone offers none: it scans with its back camera. */
  choices: { id: string; label: string; inUse: boolean }[];
}

export type CameraFailure = 'denied' | 'missing' | 'busy';

export interface PreviewProps {
  /** The room that the preview has. It shows the whole picture, as large as fits, in the middle. */
  stage: Size;
  cameraId: string | null;
  /** The light stays on while aiming, so that edges are found in the dark too. */
  flash: boolean;
  /** Both must keep their identity between renders. */
  onReady(camera: LiveCamera): void;
  onFailure(failure: CameraFailure): void;
}

export interface CameraHost {
  /** Asks for the camera, and has it on for as long as it is mounted. */
  Preview: ComponentType<PreviewProps>;
  /** Opens the app's page in the system's settings. Null in a browser, where no page may. */
  openSettings: (() => Promise<void>) | null;
}
