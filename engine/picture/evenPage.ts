import type { PhotoSource } from '@/lib/model/page';
import { flatPage } from '../photo/flatPage';
import { createRaster, type Raster } from '../raster';
import type { EngineContext } from '../runtime/context';

const CELL = 32;

/** The flat page with its cleanup painted and its light evened, before the filter. Do not write to it. */
export async function evenPage(source: PhotoSource, context: EngineContext): Promise<Raster> {
  const { width, height, data } = await flatPage(source, context);
  const columns = Math.ceil(width / CELL) + 1;
  const paper = new Uint8Array(columns * (Math.ceil(height / CELL) + 1) * 3).fill(64);
  for (let y = 0; y < height; y += 2)
    for (let x = 0; x < width; x += 2)
      for (let c = 0; c < 3; c++) {
        const cell = (Math.round(y / CELL) * columns + Math.round(x / CELL)) * 3 + c;
        paper[cell] = Math.max(paper[cell], data[(y * width + x) * 4 + c]);
      }
  const even = createRaster(width, height);
  even.data.fill(255);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const [u, v] = [(x % CELL) / CELL, (y % CELL) / CELL];
      for (let c = 0; c < 3; c++) {
        const top = (Math.floor(y / CELL) * columns + Math.floor(x / CELL)) * 3 + c;
        const bottom = top + columns * 3;
        const light =
          (paper[top] * (1 - u) + paper[top + 3] * u) * (1 - v) + (paper[bottom] * (1 - u) + paper[bottom + 3] * u) * v;
        even.data[(y * width + x) * 4 + c] = (data[(y * width + x) * 4 + c] * 265) / light;
      }
    }
  return even;
}
