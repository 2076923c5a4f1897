import type { SeenPage } from '@/lib/model/capture/imprint';
import { findOutline } from '../photo/operations';
import { imprintOf } from './imprintOf';

/** The page in a frame of the camera's preview, with what the auto shutter needs to know of it. */
export function sightPage(frame: Parameters<typeof findOutline>[0]): SeenPage | null {
  const { quad, sharpness } = findOutline(frame);
  return quad && { quad, sharpness, imprint: imprintOf(frame, quad) };
}
