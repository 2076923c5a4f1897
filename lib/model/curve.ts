import { clamp, type Point, type Turn } from './geometry';

/** How a book's page bends: where each point of the flattened page lies in the plain crop, above or below itself. */
export interface Curve {
  /** The turn at which the page's lines run across. */
  turn: Turn;
  /** In page heights, at even steps down and across the flattened page. */
  drops: number[][];
}

const INVERSE_ROUNDS = 24;

/** The knot before a place from 0 to 1 among `count` even knots, and how far on it is towards the next. */
export function between(place: number, count: number) {
  const along = clamp(place, 0, 1) * (count - 1);
  const first = Math.min(count - 2, Math.floor(along));
  return [first, along - first];
}

export function dropAt(drops: Curve['drops'], { x, y }: Point<'fraction'>) {
  const [[row, down], [column, across]] = [between(y, drops.length), between(x, drops[0].length)];
  const along = (knots: number[]) => knots[column] + (knots[column + 1] - knots[column]) * across;
  return along(drops[row]) * (1 - down) + along(drops[row + 1]) * down;
}

export const bent = ({ drops }: Curve, point: Point<'fraction'>): Point<'fraction'> => ({
  x: point.x,
  y: point.y + dropAt(drops, point),
});

export function flattened({ drops }: Curve, { x, y }: Point<'fraction'>): Point<'fraction'> {
  let level = y;
  for (let round = 0; round < INVERSE_ROUNDS; round++) level = y - dropAt(drops, { x, y: level });
  return { x, y: level };
}
