import { lumaOf, type Raster } from '../raster';

/**
 * How much of the contrast across three pixels happens within one, along the worse axis: near 1 for crisp edges and 0
 * for smeared ones, whatever the light and however much is printed.
 */
export function sharpnessOf(frame: Raster) {
  const { width, values } = lumaOf(frame);
  const along = (step: number) => {
    let [near, far] = [0, 0];
    for (let at = step; at < values.length - 2 * step; at++) {
      const wide = Math.abs(values[at + 2 * step] - values[at - step]);
      if (wide < 24 || (step === 1 && (at + 2) % width < 3)) continue;
      near += (values[at + step] - values[at]) ** 2;
      far += wide ** 2;
    }
    // A smooth ramp gives 1/9, and a perfect step 1/3.
    return far === 0 ? 0 : Math.max(0, Math.min(1, (near / far - 1 / 9) * 4.5));
  };
  return Math.min(along(1), along(width));
}
