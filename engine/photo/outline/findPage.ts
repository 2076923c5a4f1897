import type { Quad } from '@/lib/model/geometry';
import type { Raster } from '@/engine/raster';

/** The corners of the bright patch, where the frame's border is dark. */
export function findPage({ width, height, data }: Raster): Quad<'photo'> | null {
  const samples = [];
  for (let y = 0.002; y < 1; y += 0.004) {
    for (let x = 0.002; x < 1; x += 0.004) {
      samples.push({ x, y, light: data[(Math.floor(y * height) * width + Math.floor(x * width)) * 4 + 2] });
    }
  }
  const mean = samples.reduce((sum, { light }) => sum + light, 0) / samples.length;
  const bright = samples.filter(({ light }) => light > mean);
  if (bright.length === 0 || bright.some(({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < 0.004)) return null;
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([dx, dy]) => {
    const { x, y } = bright.reduce((a, b) => (b.x * dx + b.y * dy > a.x * dx + a.y * dy ? b : a));
    return { x, y };
  }) as Quad<'photo'>;
}
