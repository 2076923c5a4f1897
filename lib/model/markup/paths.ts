import { getStroke } from 'perfect-freehand';
import { boundsOf, cornersOf, distance, type Point, type Rect } from '../geometry';
import type { PathShape } from './shape';

export type Outline = Pick<PathShape, 'path' | 'bounds'>;
type Stroke = readonly (Point<'page'> & { pressure?: number })[];

/** perfect-freehand has thresholds in absolute units. Outlining at one size makes a stroke look the same at any scale. */
const NIB = 8;
const PEN = { size: NIB, thinning: 0.55, smoothing: 0.3, streamline: 0, simulatePressure: false, last: true };

const pair = (x: number, y: number) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

export const joined = (outlines: Outline[]): Outline => ({
  path: outlines.map(({ path }) => path).join(''),
  bounds: boundsOf(outlines.flatMap(({ bounds }) => cornersOf(bounds))),
});

export const rectOutline = (rect: Rect<'page'>): Outline => ({
  path: `M${cornersOf(rect)
    .map(({ x, y }) => pair(x, y))
    .join('L')}Z`,
  bounds: rect,
});

/** The edge of a line drawn through the points, as a smooth closed curve. */
export function strokeOutline(stroke: Stroke, width: number): Outline {
  const unit = width / NIB;
  const samples = stroke.map(({ x, y, pressure = 0.5 }) => [x / unit, y / unit, pressure]);
  const edge = getStroke(samples, PEN).map(([x, y]): Point<'page'> => ({ x: x * unit, y: y * unit }));
  const middle = (i: number) => {
    const [a, b] = [edge[i], edge[(i + 1) % edge.length]];
    return pair((a.x + b.x) / 2, (a.y + b.y) / 2);
  };
  const curves = edge.map(({ x, y }, i) => `Q${pair(x, y)} ${middle(i)}`);
  return { path: `M${middle(edge.length - 1)}${curves.join('')}Z`, bounds: boundsOf(edge) };
}

/** Points along a straight line, both ends included, no further apart than `gap`. */
export function pointsBetween(from: Point<'page'>, to: Point<'page'>, gap: number): Point<'page'>[] {
  const steps = Math.max(1, Math.ceil(distance(from, to) / gap));
  return Array.from({ length: steps + 1 }, (_, i) => ({
    x: from.x + ((to.x - from.x) * i) / steps,
    y: from.y + ((to.y - from.y) * i) / steps,
  }));
}

export function distanceToStroke(point: Point<'page'>, stroke: Stroke) {
  return stroke.reduce((nearest, to, i) => {
    const from = stroke[Math.max(0, i - 1)];
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const share = Math.min(1, Math.max(0, along));
    return Math.min(nearest, distance(point, { x: from.x + dx * share, y: from.y + dy * share }));
  }, Infinity);
}
