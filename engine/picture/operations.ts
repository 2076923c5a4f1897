import { clamp, scaleRect, type Rect } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { encodeJpeg, resized } from '../canvas';
import { naturalSize } from '../photo/flatPage';
import type { EngineContext } from '../runtime/context';
import { encodeLayers } from './encodeLayers';
import { finishedPage } from './finishedPage';

const SCREEN_QUALITY = 0.88;
/** A small picture is worked on small, but no smaller than this, where the warp would skip pixels. */
const LEAST_SHARE = 0.45;

/** A JPEG of the page, or of a region of it, `width` pixels across. */
export async function renderPhotoPage(
  { source, width, region }: { source: PhotoSource; width: number; region?: Rect<'page'> },
  context: EngineContext,
) {
  const { size } = source.frame;
  const shown = region ?? { x: 0, y: 0, ...size };
  const natural = naturalSize(source);
  const share = clamp((width * size.width) / shown.width / natural.width, LEAST_SHARE, 1);
  const page = await finishedPage(source, context, {
    width: Math.round(natural.width * share),
    height: Math.round(natural.height * share),
  });
  const from = scaleRect<'pixel'>(shown, page.width / size.width, page.height / size.height);
  const to = { width: Math.round(width), height: Math.max(1, Math.round((width * shown.height) / shown.width)) };
  return encodeJpeg(resized(page, to, from), SCREEN_QUALITY);
}

export async function encodePhotoPage(
  { source, blackouts }: { source: PhotoSource; blackouts: Rect<'page'>[] },
  context: EngineContext,
) {
  return encodeLayers(await finishedPage(source, context), {
    size: source.frame.size,
    blackouts,
    whole: source.filter === 'original',
  });
}
