import type { PDFContext } from '@cantoo/pdf-lib';
import { clearCanvas } from '@/engine/canvas';
import { pixelsUnder } from '@/engine/picture/blackout';
import type { Raster } from '@/engine/raster';
import type { EngineContext } from '@/engine/runtime/context';
import { scaleRect, type Rect } from '@/lib/model/geometry';
import type { Shape } from '@/lib/model/markup/shape';
import { channelsOf } from '../drawing';
import { paintShape } from './paintShape';

const PIXELS_PER_POINT = 6;
const MOST_PIXELS = 4_000_000;

/** The smallest rectangle around what was painted, or null if nothing was. */
function paintedPart({ width, height, data }: Raster): Rect<'pixel'> | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0, at = 3; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      if (data[at] === 0) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

function embed(objects: PDFContext, { width, height, data }: Raster, color: string) {
  const colors = new Uint8Array(width * height * 3);
  const alpha = new Uint8Array(width * height);
  // Clear pixels take the shape's colour, or readers that smooth the picture would give it a dark rim.
  const plain = channelsOf(color);
  for (let i = 0; i < alpha.length; i++) {
    alpha[i] = data[i * 4 + 3];
    for (let channel = 0; channel < 3; channel++)
      colors[i * 3 + channel] = alpha[i] === 0 ? plain[channel] : data[i * 4 + channel];
  }
  const image = { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, BitsPerComponent: 8 };
  const SMask = objects.register(objects.flateStream(alpha, { ...image, ColorSpace: 'DeviceGray' }));
  return objects.register(objects.flateStream(colors, { ...image, ColorSpace: 'DeviceRGB', SMask }));
}

/** The part of a shape within `area` as an image, without anything that lies under the boxes. Null if nothing is left. */
export async function pictureOfShape(
  objects: PDFContext,
  shape: Shape,
  { area, blackouts }: { area: Rect<'page'>; blackouts: Rect<'page'>[] },
  context: EngineContext,
) {
  const wanted = Math.min(PIXELS_PER_POINT, Math.sqrt(MOST_PIXELS / (area.width * area.height)));
  const size = { width: Math.ceil(area.width * wanted), height: Math.ceil(area.height * wanted) };
  const [scaleX, scaleY] = [size.width / area.width, size.height / area.height];
  const canvas = clearCanvas(size);
  canvas.setTransform(scaleX, 0, 0, scaleY, -area.x * scaleX, -area.y * scaleY);
  await paintShape(canvas, shape, context);
  canvas.resetTransform();
  for (const box of blackouts) {
    const { x, y, width, height } = pixelsUnder({ ...box, x: box.x - area.x, y: box.y - area.y }, area, size);
    canvas.clearRect(x, y, width, height);
  }
  const part = paintedPart(canvas.getImageData(0, 0, size.width, size.height));
  if (!part) return null;
  const place = scaleRect<'page'>(part, 1 / scaleX, 1 / scaleY);
  return {
    image: embed(objects, canvas.getImageData(part.x, part.y, part.width, part.height), shape.color),
    place: { ...place, x: place.x + area.x, y: place.y + area.y },
  };
}
