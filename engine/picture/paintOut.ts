import { photoToPage } from '@/lib/model/frame';
import { clamp, type Point } from '@/lib/model/geometry';
import type { CleanupStroke, PhotoSource } from '@/lib/model/page';
import { copyOf, createPlane, type Plane, type Raster } from '../raster';
import { brightnessOf, cellSide, channelsLike, gridOf, luma, planeLike, quantileOf, histogramOf } from './grid/cells';
import { dilated } from './grid/morphology';
import { mark, regionsOf } from './grid/regions';
import { spread } from './grid/spread';

const BLOCKS_ACROSS = 70;
/** How far a block's paper may differ from most of the paper around a stroke, before it is taken for more finger. */
const MOST_DEVIATION = 0.16;

/** The brush's centres along a stroke, close enough for a smooth edge. */
function dabsOf({ points, radius }: CleanupStroke, aspect: number) {
  return points.flatMap((to, i) => {
    const from = points[Math.max(0, i - 1)];
    const count = Math.max(1, Math.ceil((4 * Math.hypot(to.x - from.x, (to.y - from.y) * aspect)) / radius));
    return Array.from({ length: count }, (_, k): Point<'photo'> => {
      const share = (k + 1) / count;
      return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
    });
  });
}

/** 1 under the brush. It is round on the photo, so perspective makes it an ellipse on the page. */
function brushedPixels({ width, height }: Raster, { cleanup, frame, pixels }: PhotoSource): Plane {
  const mask = createPlane(width, height);
  const aspect = pixels.height / pixels.width;
  const toPage = photoToPage(frame);
  const toPixel = (x: number, y: number) => {
    const point = toPage({ x, y });
    return [(point.x * width) / frame.size.width, (point.y * height) / frame.size.height];
  };
  for (const stroke of cleanup.filter(({ radius }) => radius > 0)) {
    for (const dab of dabsOf(stroke, aspect)) {
      const [x, y] = toPixel(dab.x, dab.y);
      const [ax, ay] = toPixel(dab.x + stroke.radius, dab.y).map((value, axis) => value - (axis ? y : x));
      const [bx, by] = toPixel(dab.x, dab.y + stroke.radius / aspect).map((value, axis) => value - (axis ? y : x));
      const tall = Math.hypot(ay, by);
      const lean = (ax * ay + bx * by) / tall ** 2;
      const wide = Math.abs(ax * by - ay * bx) / tall;
      for (let row = Math.max(0, Math.floor(y - tall)); row < Math.min(height, y + tall); row++) {
        const down = row + 0.5 - y;
        const half = wide * Math.sqrt(Math.max(0, 1 - (down / tall) ** 2));
        const [left, right] = [-half, half].map((side) => clamp(Math.round(x + lean * down + side), 0, width));
        mask.values.fill(1, row * width + left, row * width + right);
      }
    }
  }
  return mask;
}

/** The colour of the ground in each block, taken from the blocks in and next to the brushed ones. */
function groundAround({ width, height, data }: Raster, brushed: Plane, side: number) {
  const grid = gridOf({ width, height }, side);
  const [touched, known, colours] = [planeLike(grid), planeLike(grid), channelsLike(grid)];
  for (let i = brushed.values.indexOf(1); i >= 0; i = brushed.values.indexOf(1, i + 1)) {
    touched.values[Math.floor(i / width / side) * grid.width + Math.floor((i % width) / side)] = 1;
  }
  const step = Math.ceil(side / 12);
  const levelAt = (i: number) => luma(data[i * 4], data[i * 4 + 1], data[i * 4 + 2]);
  function sample(block: number) {
    const [left, top] = [(block % grid.width) * side, Math.floor(block / grid.width) * side];
    const bare: number[] = [];
    for (let y = top; y < Math.min(height, top + side); y += step) {
      for (let x = left; x < Math.min(width, left + side); x += step) {
        if (!brushed.values[y * width + x]) bare.push(y * width + x);
      }
    }
    if (bare.length < (side / step) ** 2 / 2) return false;
    // The pixels of middling brightness are ground, whether the ink is dark or light.
    const middle = bare.sort((a, b) => levelAt(a) - levelAt(b)).slice(bare.length * 0.45, Math.ceil(bare.length * 0.7));
    colours.forEach(
      ({ values }, c) =>
        (values[block] = Math.round(middle.reduce((sum, i) => sum + data[i * 4 + c], 0) / middle.length)),
    );
    return true;
  }
  const rings = regionsOf(dilated(touched, 2)).map((ring) => ({ ...ring, cells: ring.cells.filter(sample) }));
  const levels = brightnessOf(colours).values;
  for (const ring of rings) {
    const usual = quantileOf(histogramOf(Uint8Array.from(ring.cells, (block) => levels[block])), 0.65);
    const cells = ring.cells.filter((block) => Math.abs(levels[block] - usual) <= MOST_DEVIATION * usual + 4);
    mark({ ...ring, cells }, known);
  }
  if (!known.values.includes(1)) for (const { values } of colours) values.fill(255);
  return colours.map((channel) => spread(channel, known));
}

/** A copy with the cleanup brush's strokes in the colour of the paper around them. */
export function paintedOut(page: Raster, source: PhotoSource): Raster {
  if (source.cleanup.length === 0) return page;
  const brushed = brushedPixels(page, source);
  const side = cellSide(page, BLOCKS_ACROSS);
  const ground = groundAround(page, brushed, side);
  const { width: columns, height: rows } = ground[0];
  const painted = copyOf(page);
  for (let i = brushed.values.indexOf(1); i >= 0; i = brushed.values.indexOf(1, i + 1)) {
    const x = clamp(((i % page.width) + 0.5) / side - 0.5, 0, columns - 1);
    const y = clamp((Math.floor(i / page.width) + 0.5) / side - 0.5, 0, rows - 1);
    const [left, right, upper, lower] = [Math.floor(x), Math.ceil(x), Math.floor(y) * columns, Math.ceil(y) * columns];
    for (let c = 0; c < 3; c++) {
      const { values } = ground[c];
      const above = values[upper + left] + (x - left) * (values[upper + right] - values[upper + left]);
      const below = values[lower + left] + (x - left) * (values[lower + right] - values[lower + left]);
      painted.data[i * 4 + c] = above + (y - Math.floor(y)) * (below - above);
    }
  }
  return painted;
}
