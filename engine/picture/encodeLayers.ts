import type { Bytes } from '@/lib/model/bytes';
import { scaleRect, type Rect, type Size } from '@/lib/model/geometry';
import { canvasOf, encodeJpeg } from '../canvas';
import type { Raster } from '../raster';
import { blackedOut } from './blackout';
import { packLayers } from './layers/container';

export interface LayerOptions {
  /** The page's size in points. */
  size: Size;
  blackouts: Rect<'page'>[];
}

/** The page as the few small images that `drawLayers` puts into a PDF. The raster is left as it is. */
export async function encodeLayers(raster: Raster, { size, blackouts }: LayerOptions): Promise<Bytes> {
  const bytes = await encodeJpeg(canvasOf(blackedOut(raster, size, blackouts)), 0.7);
  const place = { x: 0, y: 0, width: 1, height: 1 };
  return packLayers({
    images: [{ kind: 'jpeg', width: raster.width, height: raster.height, place, bytes }],
    blackouts: blackouts.map((box) => scaleRect(box, 1 / size.width, 1 / size.height)),
  });
}
