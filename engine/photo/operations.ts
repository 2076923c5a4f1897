import { WHOLE_PHOTO, type Frame } from '@/lib/model/frame';
import type { Quad, Size } from '@/lib/model/geometry';
import type { CaptureMode } from '@/lib/model/page';
import { paperSize } from '@/lib/model/paper';
import { canvasOf, createCanvas, encodeJpeg } from '../canvas';
import type { EngineContext } from '../runtime/context';
import { openPhoto } from './decode';
import { findPage } from './outline/findPage';
import { fittedTo } from './planes';
import { sharpnessOf } from './sharpness';

export { findCurve } from './findCurve';

interface Inspection {
  file: string;
  mode: CaptureMode;
  /** Where it is not given, the page's edges are found. */
  crop?: Quad<'photo'>;
}

/** A stored photo's size as displayed, and the frame of its page before any turn. */
export async function inspectPhoto({ file, mode, crop: given }: Inspection, context: EngineContext) {
  const { raster, pixels } = await openPhoto(file, context);
  const crop = given ?? findPage(raster) ?? WHOLE_PHOTO;
  const frame: Frame = { crop, turn: 0, size: paperSize(crop, pixels, mode) };
  return { pixels, frame };
}

/** The whole photo as a JPEG, for cropping by hand. */
export async function previewPhoto(input: { file: string; longestSide: number }, context: EngineContext) {
  const { raster } = await openPhoto(input.file, context);
  const { width, height } = fittedTo(raster, input.longestSide);
  const canvas = createCanvas({ width, height });
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(canvasOf(raster).canvas, 0, 0, width, height);
  return encodeJpeg(canvas, 0.85);
}

/** The page in a frame of the camera's preview, and how sharp the frame is, from 0 to 1. */
export function findOutline({ width, height, rgba }: Size & { rgba: Uint8Array }) {
  const data = new Uint8ClampedArray(rgba);
  const quad = findPage({ width, height, data }, 'live');
  return { quad, sharpness: sharpnessOf({ width, height, data }) };
}
