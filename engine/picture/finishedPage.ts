import type { Size } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { flatPage } from '../photo/flatPage';
import type { Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { evenPage } from './evenPage';
import { FILTER_LOOKS } from './filters';
import { paintedOut } from './paintOut';

/** The page as it is shown and exported. Callers may share the result, so they must not change it. */
export async function finishedPage(source: PhotoSource, context: EngineContext, size?: Size): Promise<Raster> {
  if (source.filter === 'original') return paintedOut(await flatPage(source, context, size), source);
  return FILTER_LOOKS[source.filter](await evenPage(source, context, size));
}
