import type { Bytes } from '@/lib/model/bytes';
import type { Rect, Size } from '@/lib/model/geometry';
import type { Raster } from './raster';

export type Canvas = OffscreenCanvasRenderingContext2D;

/** A transparent canvas, kept in main memory because its pixels get read. */
export function clearCanvas({ width, height }: Size): Canvas {
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error(`No canvas of ${width} × ${height} is to be had`);
  return canvas;
}

/** A white canvas. */
export function createCanvas({ width, height }: Size): Canvas {
  const canvas = clearCanvas({ width, height });
  canvas.fillStyle = '#FFFFFF';
  canvas.fillRect(0, 0, width, height);
  return canvas;
}

export function canvasOf(raster: Raster): Canvas {
  const canvas = clearCanvas(raster);
  canvas.putImageData(new ImageData(raster.data, raster.width, raster.height), 0, 0);
  return canvas;
}

/** The raster, or a part of it, smoothly scaled to a size. */
export function resized(raster: Raster, size: Size, part?: Rect<'pixel'>): Canvas {
  const { x, y, width, height } = part ?? { x: 0, y: 0, width: raster.width, height: raster.height };
  const canvas = createCanvas(size);
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(canvasOf(raster).canvas, x, y, width, height, 0, 0, size.width, size.height);
  return canvas;
}

export const rasterOf = (canvas: Canvas): Raster =>
  canvas.getImageData(0, 0, canvas.canvas.width, canvas.canvas.height);

export async function encodeJpeg({ canvas }: Canvas, quality: number): Promise<Bytes> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}
