import { afterShot, newShutter, watchPage, type ShutterPhase } from '@/lib/model/capture/autoShutter';
import type { Imprint, SeenPage } from '@/lib/model/capture/imprint';
import { NO_OUTLINE, steadyOutline } from '@/lib/model/capture/outline';
import type { Quad, Size } from '@/lib/model/geometry';
import type { CaptureMode, Page } from '@/lib/model/page';
import type { Destination } from '@/lib/model/photoRequest';
import type { LiveCamera } from '@/lib/platform/camera/types';
import { callEngine } from '../engine/callEngine';
import { addPhoto, requireSpace } from './arrivals';
import { requireMode } from './scanPhotos';

/** What one frame adds to the preview. */
export interface Sight {
  frame: Size;
  outline: Quad<'photo'> | null;
  phase: ShutterPhase;
  /** The page has held still and sharp, and has not been taken. */
  ripe: boolean;
}

const NO_FRAME_PAUSE_MS = 250;

/** By page, so that a page still lying under the camera is not taken again on the next visit, unless it was deleted. */
const imprints = new Map<string, Imprint>();

/** One visit to the camera. `pages` are those that the scan has already. */
export function startShooting(destination: Destination, pages: Page[]) {
  const kept = pages.filter(({ id }) => id !== destination.replacing);
  let shutter = newShutter(kept.reverse().flatMap(({ id }) => imprints.get(id) ?? []));
  let seen: SeenPage | null = null;
  let exposing = false;

  return {
    /** Looks at the camera's frames, as fast as the engine takes them, until the signal stops it. */
    async watch(camera: LiveCamera, signal: AbortSignal, onSight: (sight: Sight) => void) {
      let outline = NO_OUTLINE;
      // The page must come to rest anew: the camera may have been off for hours.
      shutter = newShutter(shutter.taken);
      let coming = camera.nextFrame();
      while (!signal.aborted) {
        const frame = await coming;
        // Copying a large camera's frame takes as long as searching one, so the two overlap.
        coming = camera.nextFrame();
        if (!frame) {
          await new Promise((resolve) => setTimeout(resolve, NO_FRAME_PAUSE_MS));
          continue;
        }
        const time = performance.now();
        const page = await callEngine('sightPage', frame, { affinity: 'camera' });
        if (signal.aborted) return;
        const watched = watchPage(shutter, page, time);
        shutter = watched.shutter;
        outline = steadyOutline(outline, page?.quad ?? null, time);
        seen = page ?? (outline.shown && seen);
        onSight({ frame, outline: outline.shown, phase: shutter.phase, ripe: !!watched.fire });
      }
    },

    /**
     * Takes a photo, and resolves once the camera has it: `arrival` is the page that it becomes. Null while the camera
     * is still busy with the last one.
     */
    async shoot(camera: LiveCamera, mode: CaptureMode) {
      if (exposing) return null;
      exposing = true;
      const page = seen;
      // Counted even if it fails, or a full disk would be reported again with every pause.
      if (page) shutter = afterShot(shutter, page);
      try {
        requireMode(mode);
        await requireSpace();
        const arrival = addPhoto(await camera.takePhoto(), { mode, ...destination });
        return { arrival: arrival.then((added) => (page && imprints.set(added.id, page.imprint), added)) };
      } finally {
        exposing = false;
      }
    },
  };
}

export type Shooting = ReturnType<typeof startShooting>;
