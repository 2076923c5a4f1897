import type { PhotoSource } from '@/lib/model/page';
import { flatPage, naturalSize } from '../photo/flatPage';
import type { Raster } from '../raster';
import type { EngineContext } from '../runtime/context';
import { evenLight } from './light/evenLight';
import { paintedOut } from './paintOut';

let latest: { key: string; page: Raster } | undefined;

/**
 * The flat page with its light evened and its cleanup painted, before the filter. Its contrast is not stretched.
 * Callers share the result, so they must not change it.
 */
export async function evenPage(
  source: PhotoSource,
  context: EngineContext,
  size = naturalSize(source),
): Promise<Raster> {
  const key = JSON.stringify([source.file, source.frame, source.mode, size]);
  if (latest?.key !== key) {
    latest = undefined;
    latest = { key, page: evenLight(await flatPage(source, context, size), { isCard: source.mode === 'card' }) };
  }
  return paintedOut(latest.page, source);
}
