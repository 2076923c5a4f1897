import type { Rect, Turn } from '@/lib/model/geometry';
import type { PageSource, PhotoSource } from '@/lib/model/page';
import { shrunkTo } from '@/lib/model/photoFile';
import type { Sheet } from '@/lib/model/recognition';
import { canvasOf, encodeJpeg } from '../canvas';
import { pdfPageRaster } from '../pdf/render';
import { flatPage, naturalSize } from '../photo/flatPage';
import { evenPage } from '../picture/evenPage';
import { createRaster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { greyOf, turnedPlane, whiten } from './planes';
import { cutStrips } from './strips';
import { uprightTurn } from './upright';

export interface PageToRead {
  source: PageSource;
  /** Clockwise turns to give the page first. */
  quarters: Turn;
  /** Where its text is known already. */
  known: Rect<'fraction'>[];
}

const PDF_DPI = 300;
const UPRIGHT_PIXELS = 1_500_000;

/** The recogniser's own picture, which is the same whatever filter is shown. */
async function greyPage({ source, quarters, known }: PageToRead, context: EngineContext) {
  const page = greyOf(
    await (source.kind === 'photo' ? evenPage(source, context) : pdfPageRaster(source, context, { dpi: PDF_DPI })),
  );
  for (const box of known) whiten(page, box);
  return turnedPlane(page, quarters);
}

export const pageStrips = async (input: PageToRead & { most?: number }, context: EngineContext) =>
  cutStrips(await greyPage(input, context), input.most);

export async function pageSheet(input: PageToRead, context: EngineContext): Promise<Sheet> {
  const { width, height, values } = await greyPage(input, context);
  const raster = createRaster(width, height);
  const pixels = new Uint32Array(raster.data.buffer);
  for (let i = 0; i < values.length; i++) pixels[i] = 0xff000000 | (values[i] * 0x010101);
  return { width, height, jpeg: await encodeJpeg(canvasOf(raster), 0.85) };
}

export async function findUprightTurn({ source }: { source: PhotoSource }, context: EngineContext) {
  const page = await flatPage(source, context, shrunkTo(naturalSize(source), UPRIGHT_PIXELS));
  return uprightTurn(greyOf(page));
}
