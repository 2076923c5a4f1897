import { createPlane, type Plane } from '@/engine/raster';

/** The larger of two bytes without a branch, which noise would have mispredicted half the time. */
export const larger = (a: number, b: number) => a - ((a - b) & ((a - b) >> 31));
export const smaller = (a: number, b: number) => b + ((a - b) & ((a - b) >> 31));

const HIGH_BITS = 0x80808080 | 0;

/** Each byte becomes the larger of itself and the one `ahead`, four at a time. A `flip` of -1 takes the smaller. */
function keepExtremes(bytes: DataView, ahead: number, flip: number) {
  for (let at = 0, last = bytes.byteLength - ahead - 4; at <= last; at += 4) {
    const own = bytes.getInt32(at, true);
    const other = bytes.getInt32(at + ahead, true);
    const differing = own ^ other;
    const byLowBits = ((own | HIGH_BITS) - (other & ~HIGH_BITS)) | 0;
    const ownWins = ((own & differing) | (byLowBits & ~differing)) & HIGH_BITS;
    const mask = ownWins | (ownWins - (ownWins >>> 7));
    bytes.setInt32(at, other ^ (differing & (mask ^ flip)), true);
  }
}

/** Works on a copy with a margin that never wins. Each round doubles the square's side, to the right and down. */
function extremesOf({ width, height, values }: Plane, radius: number, flip: number): Plane {
  const side = 2 * radius + 1;
  const stride = width + radius;
  const padded = new Uint8Array(stride * (height + side) + side + 4).fill(flip);
  for (let y = 0; y < height; y++)
    padded.set(values.subarray(y * width, (y + 1) * width), (y + radius) * stride + radius);
  const bytes = new DataView(padded.buffer);
  for (let covered = 1; covered < side; covered *= 2) {
    const step = Math.min(covered, side - covered);
    keepExtremes(bytes, step, flip);
    keepExtremes(bytes, step * stride, flip);
  }
  const result = createPlane(width, height);
  for (let y = 0; y < height; y++) result.values.set(padded.subarray(y * stride, y * stride + width), y * width);
  return result;
}

/** The brightest value in the square around each cell. */
export const dilated = (plane: Plane, radius: number) => extremesOf(plane, radius, 0);

/** The darkest value in the square around each cell. */
export const eroded = (plane: Plane, radius: number) => extremesOf(plane, radius, -1);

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
