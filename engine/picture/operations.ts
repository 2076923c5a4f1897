import { scaleRect, type Rect } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { encodeJpeg, resized } from '../canvas';
import type { EngineContext } from '../runtime/context';
import { encodeLayers } from './encodeLayers';
import { finishedPage } from './finishedPage';

const SCREEN_QUALITY = 0.88;

/** A JPEG of the page, or of a region of it, `width` pixels across. */
export async function renderPhotoPage(
  { source, width, region }: { source: PhotoSource; width: number; region?: Rect<'page'> },
  context: EngineContext,
) {
  const { size } = source.frame;
  const shown = region ?? { x: 0, y: 0, ...size };
  const page = await finishedPage(source, context);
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
