import type { Plane } from '@/engine/raster';
import { gridOf, planeLike } from './cells';

function halved({ width, height, values }: Plane, known: Plane) {
  const grid = gridOf({ width, height }, 2);
  const [half, halfKnown] = [planeLike(grid), planeLike(grid)];
  const isKnown = known.values;
  for (let y = 0, cell = 0; y < height; y += 2) {
    const down = y + 1 < height ? width : 0;
    for (let x = 0; x < width; x += 2, cell++) {
      const a = y * width + x;
      const b = x + 1 < width ? a + 1 : a;
      const count = isKnown[a] + isKnown[b] + isKnown[a + down] + isKnown[b + down];
      if (count === 0) continue;
      const upper = values[a] * isKnown[a] + values[b] * isKnown[b];
      const lower = values[a + down] * isKnown[a + down] + values[b + down] * isKnown[b + down];
      half.values[cell] = (upper + lower) / count + 0.5;
      halfKnown.values[cell] = 1;
    }
  }
  return { half, halfKnown };
}

/** Fills the cells where `known` is 0 smoothly from those where it is 1, through ever coarser grids. */
export function spread(plane: Plane, known: Plane): Plane {
  const { width, height } = plane;
  if (width * height === 1 || !known.values.includes(0)) return plane;
  const { half, halfKnown } = halved(plane, known);
  const coarse = spread(half, halfKnown).values;
  const values = plane.values.slice();
  const beside = (at: number, length: number) => Math.min(length - 1, Math.max(0, (at >> 1) + (at & 1) * 2 - 1));
  for (let y = 0, i = 0; y < height; y++) {
    const near = (y >> 1) * half.width;
    const far = beside(y, half.height) * half.width;
    for (let x = 0; x < width; x++, i++) {
      if (known.values[i]) continue;
      const other = beside(x, half.width);
      const own = x >> 1;
      values[i] =
        (9 * coarse[near + own] + 3 * (coarse[near + other] + coarse[far + own]) + coarse[far + other] + 8) >> 4;
    }
  }
  return { width, height, values };
}
