import { blackoutsOf, refilledFields } from '@/lib/model/exportPlan';
import type { Rect } from '@/lib/model/geometry';
import { shapesOf } from '@/lib/model/markup';
import type { Markup } from '@/lib/model/markup/types';
import { sizeOf, type PageSource, type PdfSource } from '@/lib/model/page';
import { canvasOf, encodeJpeg } from '../canvas';
import { pdfPageRaster } from '../pdf/render';
import { pixelsUnder } from '../picture/blackout';
import { encodeLayers } from '../picture/encodeLayers';
import { finishedPage } from '../picture/finishedPage';
import type { EngineContext } from '../runtime/context';
import { withDensity } from './jpegHeader';
import { paintShape } from './markup/paintShape';

const REBUILT_DPI = 300;
const JPEG_DPI = 200;
const JPEG_QUALITY = 0.88;

/** An imported page as the layers of a scan, with the boxes blacked out. */
export async function encodePdfPage(
  { source, blackouts, clearedFields }: { source: PdfSource; blackouts: Rect<'page'>[]; clearedFields: string[] },
  context: EngineContext,
) {
  const raster = await pdfPageRaster(source, context, { dpi: REBUILT_DPI, clearedFields });
  return encodeLayers(raster, { size: source.size, blackouts });
}

/** A page with its markup, as a JPEG that says how large the page is and nothing else. */
export async function writeJpeg(page: { source: PageSource; markups: Markup[] }, context: EngineContext) {
  const { source, markups } = page;
  const size = sizeOf(page);
  const raster = await (source.kind === 'photo'
    ? finishedPage(source, context)
    : pdfPageRaster(source, context, { dpi: JPEG_DPI, clearedFields: refilledFields(markups) }));
  const canvas = canvasOf(raster);
  canvas.scale(raster.width / size.width, raster.height / size.height);
  for (const shape of markups.flatMap(shapesOf)) await paintShape(canvas, shape, context);
  canvas.resetTransform();
  canvas.fillStyle = '#000000';
  // Whole pixels, since a smoothed edge would let some of what is under it through.
  for (const box of blackoutsOf(markups)) {
    const { x, y, width, height } = pixelsUnder(box, size, raster);
    canvas.fillRect(x, y, width, height);
  }
  return withDensity(await encodeJpeg(canvas, JPEG_QUALITY), (72 * raster.width) / size.width);
}
