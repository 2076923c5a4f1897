import type { Raster } from '@/engine/raster';
import type { Quad } from '@/lib/model/geometry';
import { isConvex } from './candidates';
import { crossingOf, fittedLine, heightOver, lineThrough, type Line } from './lines';
import { indexAt, type Scene, type Spot } from './scene';
import type { Outline } from './trace';

const STATIONS = 32;
// In pixels of the scene.
const SEARCH = 2.5;
const STRAIGHT_WITHIN = 0.6;
/** Each side is taken in by this much, so that no sliver of the desk shows. */
const INSET = 0.5;

/** Where the colour changes most along the normal through a spot. */
function edgeNear(photo: Raster, { x, y }: Spot, { nx, ny }: Line, zoom: number): Spot {
  const colourAt = (depth: number, channel: number) => {
    let sum = 0;
    for (let along = -2; along <= 2; along++) {
      const at = indexAt(photo, x + nx * depth + (ny * along * zoom) / 2, y + ny * depth - (nx * along * zoom) / 2);
      sum += at < 0 ? NaN : photo.data[4 * at + channel];
    }
    return sum;
  };
  const reach = Math.max(1, zoom / 3);
  let best = { depth: 0, change: 0 };
  for (let depth = -SEARCH * zoom; depth <= SEARCH * zoom; depth++) {
    const change = Math.hypot(
      ...[0, 1, 2].map((channel) => colourAt(depth + reach, channel) - colourAt(depth - reach, channel)),
    );
    if (change > best.change) best = { depth, change };
  }
  return { x: x + nx * best.depth, y: y + ny * best.depth };
}

/** The side as the photo's own pixels show it, if it is straight there. A folded one keeps its corners. */
function sharpSide(photo: Raster, from: Spot, to: Spot, zoom: number) {
  const rough = lineThrough(from, to);
  const spots = Array.from({ length: STATIONS }, (_, i) => {
    const share = (i + 1) / (STATIONS + 1);
    return edgeNear(photo, { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }, rough, zoom);
  });
  let line = rough;
  for (const tolerance of [SEARCH, 2 * STRAIGHT_WITHIN, STRAIGHT_WITHIN]) {
    const near = spots.filter((spot) => Math.abs(heightOver(line, spot)) <= tolerance * zoom);
    if (near.length < 0.7 * STATIONS) return rough;
    line = fittedLine(near, rough);
  }
  return line;
}

/** An outline found in the small scene, in pixels of the photo. */
export function refine(photo: Raster, scene: Scene, { corners, open }: Outline): Quad<'pixel'> {
  const zoom = photo.width / scene.width;
  const rough = corners.map(({ x, y }) => ({ x: x * zoom, y: (y * photo.height) / scene.height })) as Quad<'pixel'>;
  const sides = rough.map((from, i) => {
    if (open[i]) return lineThrough(from, rough[(i + 1) % 4]);
    const line = sharpSide(photo, from, rough[(i + 1) % 4], zoom);
    return { ...line, offset: line.offset + INSET * zoom };
  });
  const sharp = sides.map((side, i) => crossingOf(sides[(i + 3) % 4], side)) as Quad<'pixel'>;
  const found = isConvex(sharp) ? sharp : rough;
  // The side that runs most nearly from left to right is the top.
  const levelness = found.map((corner, i) => lineThrough(corner, found[(i + 1) % 4]).ny);
  const first = levelness.indexOf(Math.max(...levelness));
  return found.map((_, i) => found[(first + i) % 4]) as Quad<'pixel'>;
}
