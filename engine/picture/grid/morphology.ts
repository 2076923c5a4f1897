import { createPlane, type Plane } from '@/engine/raster';

/** The larger of two bytes without a branch, which noise would have mispredicted half the time. */
export const larger = (a: number, b: number) => a - ((a - b) & ((a - b) >> 31));
export const smaller = (a: number, b: number) => b + ((a - b) & ((a - b) >> 31));

function widenAcross({ width, height, values }: Plane, to: Uint8Array, step: number) {
  for (let row = 0; row < width * height; row += width) {
    const last = row + width - 1;
    for (let i = row; i <= last; i++) {
      to[i] = larger(values[i], larger(values[larger(i - step, row)], values[smaller(i + step, last)]));
    }
  }
}

function widenDown({ width, height, values }: Plane, to: Uint8Array, step: number) {
  for (let y = 0; y < height; y++) {
    const above = (Math.max(y - step, 0) - y) * width;
    const below = (Math.min(y + step, height - 1) - y) * width;
    for (let i = y * width, end = i + width; i < end; i++) {
      to[i] = larger(values[i], larger(values[i + above], values[i + below]));
    }
  }
}

/** The brightest value in the square around each cell. Each round triples the square's side. */
export function dilated(plane: Plane, radius: number): Plane {
  const [between, result] = [createPlane(plane.width, plane.height), createPlane(plane.width, plane.height)];
  for (let reach = 0, from = plane; reach < radius; from = result) {
    const step = Math.min(2 * reach + 1, radius - reach);
    widenAcross(from, between.values, step);
    widenDown(between, result.values, step);
    reach += step;
  }
  return result;
}

export function inverted({ width, height, values }: Plane): Plane {
  const result = createPlane(width, height);
  for (let i = 0; i < values.length; i++) result.values[i] = 255 - values[i];
  return result;
}

export const eroded = (plane: Plane, radius: number) => inverted(dilated(inverted(plane), radius));

/** Removes whatever is dark and too thin to hold the square. Steps and slopes stay where they are. */
export const closed = (plane: Plane, radius: number) => eroded(dilated(plane, radius), radius);

/** Removes whatever is bright and too thin to hold the square. */
export const opened = (plane: Plane, radius: number) => dilated(eroded(plane, radius), radius);

/** The level at which water would stand, were the values heights and the water free to run off at the border. */
export function flooded({ width, height, values }: Plane): Plane {
  const level = values.slice();
  for (let y = 1; y < height - 1; y++) level.fill(255, y * width + 1, (y + 1) * width - 1);
  for (const way of [1, -1, 1, -1]) {
    for (let row = 1; row < height - 1; row++) {
      let i = way > 0 ? row * width + 1 : (height - row) * width - 2;
      for (let left = width - 2; left > 0; left--, i += way) {
        level[i] = larger(values[i], smaller(level[i], smaller(level[i - way], level[i - way * width])));
      }
    }
  }
  return { width, height, values: level };
}
