import { describePhoto, shrunkTo, WORKING_PIXELS } from '@/lib/model/photoFile';
import type { Size } from '@/lib/model/geometry';
import { Problem } from '@/lib/model/problem';
import { clearCanvas, createCanvas, rasterOf } from '../canvas';
import type { Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { decodeHeic } from './heic';

export interface Photo {
  /** Upright, on white, and no larger than the working size. */
  raster: Raster;
  /** The size as displayed. */
  pixels: Size;
}

async function decode(file: string, context: EngineContext): Promise<Photo> {
  const bytes = await context.readFile(file);
  const { format } = describePhoto(bytes);
  const encoded = format === 'heic' ? await decodeHeic(bytes, context) : new Blob([bytes]);
  const bitmap = await createImageBitmap(encoded).catch(() => Promise.reject(new Problem('photo.damaged')));
  const pixels = { width: bitmap.width, height: bitmap.height };
  const { width, height } = shrunkTo(pixels, WORKING_PIXELS);
  const canvas = (format === 'jpeg' ? clearCanvas : createCanvas)({ width, height });
  canvas.imageSmoothingQuality = 'medium';
  canvas.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { raster: rasterOf(canvas), pixels };
}

let latest: { file: string; photo: Photo } | undefined;

/** A stored photo's pixels. The latest photo is kept, so finding its page and flattening it decode it once. */
export async function openPhoto(file: string, context: EngineContext) {
  if (latest?.file !== file) {
    latest = undefined;
    latest = { file, photo: await decode(file, context) };
  }
  return latest.photo;
}
