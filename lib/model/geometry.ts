/**
 * The coordinate spaces. All but `pdf` have their origin at the top left.
 * - photo: fractions of a source photo, as displayed after its EXIF turn
 * - fraction: fractions of a page or of the picture handed to a recogniser
 * - page: points (1/72 inch) on the page as it is shown
 * - pixel: pixels of a raster
 * - screen: layout points within a view
 * - pdf: a PDF page's own user space
 */
export type Space = 'photo' | 'fraction' | 'page' | 'pixel' | 'screen' | 'pdf';

export interface Point<S extends Space> {
  x: number;
  y: number;
  /** Never set: it only keeps the spaces apart for the compiler. */
  readonly space?: S;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect<S extends Space> extends Point<S>, Size {}

/** Clockwise from the top left. */
export type Quad<S extends Space> = [Point<S>, Point<S>, Point<S>, Point<S>];

/** Quarter turns, clockwise. */
export type Turn = 0 | 1 | 2 | 3;

export const addTurns = (turn: Turn, quarters: number) => ((((turn + quarters) % 4) + 4) % 4) as Turn;

export function clamp(value: number, low: number, high: number) {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

export const distance = <S extends Space>(a: Point<S>, b: Point<S>) => Math.hypot(a.x - b.x, a.y - b.y);

export const centreOf = <S extends Space>(rect: Rect<S>): Point<S> => ({
  x: rect.x + rect.width / 2,
  y: rect.y + rect.height / 2,
});

export const cornersOf = <S extends Space>({ x, y, width, height }: Rect<S>): Quad<S> => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

export const mapQuad = <From extends Space, To extends Space>(
  quad: Quad<From>,
  map: (point: Point<From>) => Point<To>,
) => quad.map((corner) => map(corner)) as Quad<To>;

export function boundsOf<S extends Space>(points: readonly Point<S>[]): Rect<S> {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export const unionOf = <S extends Space>(rects: readonly Rect<S>[]) => boundsOf(rects.flatMap(cornersOf));

export function intersectionOf<S extends Space>(a: Rect<S>, b: Rect<S>): Rect<S> | null {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export const contains = <S extends Space>(rect: Rect<S>, { x, y }: Point<S>) =>
  x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;

export const inflate = <S extends Space>(rect: Rect<S>, byX: number, byY = byX): Rect<S> => ({
  x: rect.x - byX,
  y: rect.y - byY,
  width: rect.width + 2 * byX,
  height: rect.height + 2 * byY,
});

/** Carries a rectangle into a space with the same origin. */
export const scaleRect = <To extends Space>(rect: Rect<Space>, byX: number, byY = byX): Rect<To> => ({
  x: rect.x * byX,
  y: rect.y * byY,
  width: rect.width * byX,
  height: rect.height * byY,
});
