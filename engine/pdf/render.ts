import type { Rect } from '@/lib/model/geometry';
import type { PdfSource } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import { encodeJpeg, rasterOf, type Canvas } from '../canvas';
import type { Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { CanvasFactory } from './canvasFactories';
import { widgetsOf } from './fields';
import { openPage } from './openPdf';
import { loadPdfjs, MOST_CANVAS_PIXELS } from './pdfjs';

const LONGEST_CANVAS_SIDE = 16_000;
const SCREEN_QUALITY = 0.92;

interface View {
  /** The whole page, if left out. */
  region?: Rect<'page'>;
  /** Names of form fields to draw empty, because the user has given them new values. */
  clearedFields?: string[];
}

/** Draws at `scale` pixels a point, or as near to it as a canvas can hold. */
async function drawPage(source: PdfSource, context: EngineContext, scale: number, view: View): Promise<Canvas> {
  const { region = { x: 0, y: 0, ...source.size }, clearedFields = [] } = view;
  const possible = Math.min(
    scale,
    Math.sqrt(MOST_CANVAS_PIXELS / (region.width * region.height)),
    LONGEST_CANVAS_SIDE / Math.max(region.width, region.height),
  );
  const [width, height] = [region.width, region.height].map((side) => Math.max(1, Math.round(side * possible)));
  const [scaleX, scaleY] = [width / region.width, height / region.height];

  const { AnnotationMode } = await loadPdfjs();
  const { pdf, page } = await openPage(source, context);
  const widgets = clearedFields.length > 0 ? await widgetsOf(page) : [];
  const cleared = widgets.filter(({ fieldName }) => clearedFields.includes(fieldName));
  for (const { id } of cleared) pdf.annotationStorage.setValue(id, { value: '' });

  const { canvas, context: drawn } = new CanvasFactory().create(width, height);
  const task = page.render({
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport: page.getViewport({ scale: 1 }),
    transform: [scaleX, 0, 0, scaleY, -region.x * scaleX, -region.y * scaleY],
    annotationMode: AnnotationMode.ENABLE_STORAGE,
  });
  for (const { id } of cleared) pdf.annotationStorage.remove(id);
  // pdf.js would wait for a window's animation frames, and offers no setting against that.
  for (const { renderTasks = [] } of page._intentStates.values()) {
    for (const running of renderTasks) running._useRequestAnimationFrame = false;
  }
  await task.promise.catch(() => {
    throw new Problem('pdf.pageDamaged', { page: source.pageIndex + 1 });
  });
  return drawn;
}

/** A page with its annotations and form values. A very large one gets less than `dpi`: read the raster's size. */
export const pdfPageRaster = async (
  source: PdfSource,
  context: EngineContext,
  { dpi, ...view }: View & { dpi: number },
): Promise<Raster> => rasterOf(await drawPage(source, context, dpi / 72, view));

/** A JPEG, `width` pixels across the region or the page. */
export async function renderPdfPage(
  { source, width, ...view }: View & { source: PdfSource; width: number },
  context: EngineContext,
) {
  const canvas = await drawPage(source, context, width / (view.region ?? source.size).width, view);
  return encodeJpeg(canvas, SCREEN_QUALITY);
}
