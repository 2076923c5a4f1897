import { boundsOf, cornersOf, type Point, type Rect, type Size, type Turn } from '@/lib/model/geometry';

/** A rectangle on the page whose contents are turned within it. */
export interface TurnedBox {
  rect: Rect<'page'>;
  turn: Turn;
}

/** Its size as its own text sees it. */
export const innerSize = ({ rect: { width, height }, turn }: TurnedBox): Size =>
  turn % 2 === 0 ? { width, height } : { width: height, height: width };

/** The place on the page that is `along` the box's text and `down` from its first line. */
export function pointIn(
  { rect: { x, y, width, height }, turn }: TurnedBox,
  along: number,
  down: number,
): Point<'page'> {
  if (turn === 0) return { x: x + along, y: y + down };
  if (turn === 1) return { x: x + width - down, y: y + along };
  if (turn === 2) return { x: x + width - along, y: y + height - down };
  return { x: x + down, y: y + height - along };
}

export const rectIn = (box: TurnedBox, inner: Rect<'page'>) =>
  boundsOf(cornersOf(inner).map(({ x, y }) => pointIn(box, x, y)));
