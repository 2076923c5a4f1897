import { bent, flattened, type Curve } from './curve';
import { addTurns, cornersOf, type Point, type Quad, type Size, type Turn } from './geometry';
import { invert, project, squareToQuad } from './homography';

/**
 * How a page is cut from its photo. Markup and words are stored with the frame that they were made in and are carried
 * into the current one when read, so a re-crop loses nothing and cannot move a redaction off its content.
 */
export interface Frame {
  /** Clockwise from the corner that is top left before the turn. */
  crop: Quad<'photo'>;
  turn: Turn;
  /** The page's physical size in points, after the turn. */
  size: Size;
  /** Only in Book mode. */
  curve?: Curve;
}

export const WHOLE_PHOTO = cornersOf<'photo'>({ x: 0, y: 0, width: 1, height: 1 });

export const turnedSize = ({ width, height }: Size, quarters: number): Size =>
  quarters % 2 === 0 ? { width, height } : { width: height, height: width };

export const isWholePhoto = (crop: Quad<'photo'>) => crop.every(({ x, y }) => x % 1 === 0 && y % 1 === 0);

export type PageMap = (point: Point<'page'>) => Point<'page'>;

const turnedPoint = (point: Point<'fraction'>, quarters: Turn): Point<'fraction'> =>
  quarters === 0 ? point : turnedPoint({ x: 1 - point.y, y: point.x }, addTurns(quarters, -1));

/** A curve is laid out at a turn of its own, so the maps pass through the page at that turn. */
function stagesOf({ crop, turn, curve }: Frame) {
  const via = curve?.turn ?? turn;
  return {
    quarters: addTurns(via, -turn),
    toPhoto: squareToQuad(crop.map((_, i) => crop[(i + 4 - via) % 4]) as Quad<'photo'>),
  };
}

export function pageToPhoto(frame: Frame): (point: Point<'page'>) => Point<'photo'> {
  const { size, curve } = frame;
  const { quarters, toPhoto } = stagesOf(frame);
  return ({ x, y }) => {
    const flat = turnedPoint({ x: x / size.width, y: y / size.height }, quarters);
    return project(toPhoto, curve ? bent(curve, flat) : flat);
  };
}

export function photoToPage(frame: Frame): (point: Point<'photo'>) => Point<'page'> {
  const { size, curve } = frame;
  const { quarters, toPhoto } = stagesOf(frame);
  const fromPhoto = invert(toPhoto);
  return (point) => {
    const cropped = project<'fraction'>(fromPhoto, point);
    const { x, y } = turnedPoint(curve ? flattened(curve, cropped) : cropped, addTurns(0, -quarters));
    return { x: x * size.width, y: y * size.height };
  };
}

/** Where each point of one frame lies in another; null where nothing moves, as on a PDF page, which has no frame. */
export function betweenFrames(from: Frame | null, to: Frame | null): PageMap | null {
  if (!from || !to || JSON.stringify(from) === JSON.stringify(to)) return null;
  const [toPhoto, toPage] = [pageToPhoto(from), photoToPage(to)];
  return (point) => toPage(toPhoto(point));
}
