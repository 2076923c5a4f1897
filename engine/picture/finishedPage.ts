import type { PhotoSource } from '@/lib/model/page';
import { flatPage } from '../photo/flatPage';
import { createRaster, lumaOf, type Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { evenPage } from './evenPage';

/** The page as it is shown and exported. Do not write to it. */
export async function finishedPage(source: PhotoSource, context: EngineContext): Promise<Raster> {
  if (source.filter === 'original') return flatPage(source, context);
  const even = await evenPage(source, context);
  if (source.filter === 'colour') return even;
  const grey = createRaster(even.width, even.height);
  grey.data.fill(255);
  lumaOf(even).values.forEach((luma, i) =>
    grey.data.fill(source.filter === 'grey' ? luma : luma < 170 ? 0 : 255, i * 4, i * 4 + 3),
  );
  return grey;
}
