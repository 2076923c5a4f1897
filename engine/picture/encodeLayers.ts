import type { Bytes } from '@/lib/model/bytes';
import { scaleRect, type Rect, type Size } from '@/lib/model/geometry';
import { shrunkTo } from '@/lib/model/photoFile';
import { canvasOf, encodeJpeg, resized } from '../canvas';
import type { Raster } from '../raster';
import { blanked, pixelsUnder } from './blackout';
import { packLayers, type Encoded, type Layers } from './layers/container';
import { separate } from './layers/separate';
import type { Placed } from './layers/underlay';

const QUALITY = { whole: 0.7, smallWhole: 0.9, wash: 0.55, picture: 0.65, inkColour: 0.7 };
/** A4 at about 220 dpi. */
const MOST_WHOLE_PIXELS = 4_500_000;
/** On a smaller page JPEG's ripples are as large as the letters, and a finer one costs little. */
const SMALL_PIXELS = 500_000;

export interface LayerOptions {
  /** The page's size in points. */
  size: Size;
  blackouts: Rect<'page'>[];
  /** Keep the page as one photograph, with nothing cleaned away. */
  whole?: boolean;
}

async function jpegOf(raster: Raster, quality: number): Promise<Encoded> {
  const { width, height } = shrunkTo(raster, MOST_WHOLE_PIXELS);
  const canvas = width === raster.width ? canvasOf(raster) : resized(raster, { width, height });
  return { width: canvas.canvas.width, height: canvas.canvas.height, bytes: await encodeJpeg(canvas, quality) };
}

/** The page as the few small images that `drawLayers` puts into a PDF. The raster is left as it is. */
export async function encodeLayers(raster: Raster, { size, blackouts, whole }: LayerOptions): Promise<Bytes> {
  const hidden = blackouts.map((box) => pixelsUnder(box, size, raster)).filter((box) => box.width * box.height > 0);
  const page = blanked(raster, hidden);
  const parts = whole ? null : separate(page);

  const placeOf = (pixels: Rect<'pixel'>) => scaleRect<'fraction'>(pixels, 1 / page.width, 1 / page.height);
  const layers: Layers = { pictures: [], blackouts: hidden.map(placeOf) };
  async function add(pictures: Placed[], quality: number) {
    for (const picture of pictures) {
      layers.pictures.push({ ...(await jpegOf(picture.raster, quality)), place: placeOf(picture.covers) });
    }
  }
  if (!parts) {
    const quality = page.width * page.height < SMALL_PIXELS ? QUALITY.smallWhole : QUALITY.whole;
    await add([{ raster: page, covers: { x: 0, y: 0, width: page.width, height: page.height } }], quality);
    return packLayers(layers);
  }
  await add(parts.wash, QUALITY.wash);
  await add(parts.pictures, QUALITY.picture);
  if (parts.ink) {
    const { colour } = parts.ink;
    layers.ink = { ...parts.ink, colour: Array.isArray(colour) ? colour : await jpegOf(colour, QUALITY.inkColour) };
  }
  return packLayers(layers);
}
