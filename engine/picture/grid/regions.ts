import type { Plane } from '@/engine/raster';

/** Set cells that touch side to side. The bounds are inclusive. */
export interface Region {
  cells: Int32Array;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** How many of its cells lie on the grid's border. */
  onBorder: number;
  /** The length of its outline, holes included, away from the grid's border. */
  outline: number;
}

export function regionsOf({ width, height, values }: Plane): Region[] {
  const waiting = values.slice();
  const queue = new Int32Array(values.length);
  const regions: Region[] = [];
  let [head, tail, outline] = [0, 0, 0];
  function visit(i: number) {
    if (waiting[i]) {
      waiting[i] = 0;
      queue[tail++] = i;
    } else if (!values[i]) outline++;
  }
  for (let seed = 0; seed < values.length; seed++) {
    if (!waiting[seed]) continue;
    const start = head;
    let [left, top, right, bottom, onBorder] = [width, height, 0, 0, 0];
    outline = 0;
    visit(seed);
    while (head < tail) {
      const i = queue[head++];
      const y = (i / width) | 0;
      const x = i - y * width;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
      if (x === 0 || y === 0 || x === width - 1 || y === height - 1) onBorder++;
      if (x > 0) visit(i - 1);
      if (x < width - 1) visit(i + 1);
      if (y > 0) visit(i - width);
      if (y < height - 1) visit(i + width);
    }
    regions.push({ cells: queue.subarray(start, tail), left, top, right, bottom, onBorder, outline });
  }
  return regions;
}

export function meanOver({ cells }: Region, { values }: Plane) {
  let sum = 0;
  for (let i = 0; i < cells.length; i++) sum += values[cells[i]];
  return sum / cells.length;
}

export function mark({ cells }: Region, { values }: Plane, value = 1) {
  for (let i = 0; i < cells.length; i++) values[cells[i]] = value;
}
