import { cornersOf, type Point, type Quad, type Size, type Turn } from './geometry';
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
}

export const WHOLE_PHOTO = cornersOf<'photo'>({ x: 0, y: 0, width: 1, height: 1 });

export const turnedSize = ({ width, height }: Size, quarters: number): Size =>
  quarters % 2 === 0 ? { width, height } : { width: height, height: width };

export const isWholePhoto = (crop: Quad<'photo'>) => crop.every(({ x, y }) => x % 1 === 0 && y % 1 === 0);

export type PageMap = (point: Point<'page'>) => Point<'page'>;

const uprightCrop = ({ crop, turn }: Frame) => crop.map((_, i) => crop[(i + 4 - turn) % 4]) as Quad<'photo'>;

export function pageToPhoto(frame: Frame): (point: Point<'page'>) => Point<'photo'> {
  const transform = squareToQuad(uprightCrop(frame));
  return ({ x, y }) => project(transform, { x: x / frame.size.width, y: y / frame.size.height });
}

export function photoToPage(frame: Frame): (point: Point<'photo'>) => Point<'page'> {
  const transform = invert(squareToQuad(uprightCrop(frame)));
  return (point) => {
    const { x, y } = project<'fraction'>(transform, point);
    return { x: x * frame.size.width, y: y * frame.size.height };
  };
}

/** Where each point of one frame lies in another; null where nothing moves, as on a PDF page, which has no frame. */
export function betweenFrames(from: Frame | null, to: Frame | null): PageMap | null {
  if (!from || !to || JSON.stringify(from) === JSON.stringify(to)) return null;
  const [toPhoto, toPage] = [pageToPhoto(from), photoToPage(to)];
  return (point) => toPage(toPhoto(point));
}
