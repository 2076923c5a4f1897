import { isWholePhoto, turnedSize } from '@/lib/model/frame';
import { distance, mapQuad, type Size } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { shrunkTo, WORKING_PIXELS } from '@/lib/model/photoFile';
import type { Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { openPhoto } from './decode';
import { warp } from './warp';

/** A4 at a little over 300 dpi, so that a flatbed's scan keeps its own pixels, and at 250, past which a lens adds little. */
const MOST_PIXELS = { uncropped: 9_200_000, cropped: 6_000_000 };

/** The page's size in pixels at which nothing that the photo shows is lost, and nothing is made up. */
export function naturalSize({ pixels, frame }: Pick<PhotoSource, 'pixels' | 'frame'>): Size {
  const working = shrunkTo(pixels, WORKING_PIXELS);
  const [a, b, c, d] = mapQuad<'photo', 'pixel'>(frame.crop, ({ x, y }) => ({
    x: x * working.width,
    y: y * working.height,
  }));
  const width = Math.max(1, Math.round(Math.max(distance(a, b), distance(d, c))));
  const height = Math.max(1, Math.round(Math.max(distance(a, d), distance(b, c))));
  const seen = turnedSize({ width, height }, frame.turn);
  const scales = [seen.width / frame.size.width, seen.height / frame.size.height];
  const scale = Math.max(...scales);
  const evenlyScaled = { width: Math.round(frame.size.width * scale), height: Math.round(frame.size.height * scale) };
  return shrunkTo(
    Math.min(...scales) > 0.988 * scale ? seen : evenlyScaled,
    MOST_PIXELS[isWholePhoto(frame.crop) ? 'uncropped' : 'cropped'],
  );
}

let latest: { key: string; page: Raster } | undefined;

/** The page cut from its photo, flat and turned. Callers share the result, so they must not change it. */
export async function flatPage(source: PhotoSource, context: EngineContext, size = naturalSize(source)) {
  const whole = { width: Math.max(1, Math.round(size.width)), height: Math.max(1, Math.round(size.height)) };
  const key = JSON.stringify([source.file, source.frame, whole]);
  if (latest?.key !== key) {
    latest = undefined;
    latest = { key, page: warp((await openPhoto(source.file, context)).raster, source.frame, whole) };
  }
  return latest.page;
}
