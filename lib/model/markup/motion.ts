import { betweenFrames, pageToPhoto, photoToPage, type Frame, type PageMap } from '../frame';
import { addTurns, boundsOf, centreOf, cornersOf, distance, type Point, type Rect, type Space } from '../geometry';
import { innerSize, type TurnedBox } from './text/turnedBox';

/** A move, a resize or a change of frame. Each kind of markup knows how to follow one. */
export interface Motion {
  map: PageMap;
  /** A rectangle that holds everything that this one held. */
  cover(rect: Rect<'page'>): Rect<'page'>;
  quarters: number;
}

const affine = (map: PageMap): Motion => ({ map, cover: (rect) => boundsOf(cornersOf(rect).map(map)), quarters: 0 });

export const shift = (byX: number, byY: number) => affine(({ x, y }) => ({ x: x + byX, y: y + byY }));

export const stretch = (anchor: Point<'page'>, byX: number, byY = byX) =>
  affine(({ x, y }) => ({ x: anchor.x + (x - anchor.x) * byX, y: anchor.y + (y - anchor.y) * byY }));

const side = <S extends Space>(a: Point<S>, b: Point<S>, p: Point<S>) =>
  (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

const isClockwise = (corners: Point<'page'>[]) =>
  corners.every((corner, i) => side(corner, corners[(i + 1) % 4], corners[(i + 2) % 4]) >= 0);

/** The part of a convex polygon that lies within the crop. */
function within(polygon: Point<'photo'>[], { crop }: Frame) {
  return crop.reduce((kept, a, edge) => {
    const b = crop[(edge + 1) % 4];
    return kept.flatMap((from, i) => {
      const to = kept[(i + 1) % kept.length];
      const [here, there] = [side(a, b, from), side(a, b, to)];
      const share = here / (here - there);
      const crossing = { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
      return [...(here >= 0 ? [from] : []), ...(here * there < 0 ? [crossing] : [])];
    });
  }, polygon);
}

const RIM_STEPS = 64;

/** Points all round a rectangle: a book's curve bends its sides, so its corners alone do not hold it. */
const rimOf = (rect: Rect<'page'>) =>
  cornersOf(rect).flatMap((from, side, corners) => {
    const to = corners[(side + 1) % 4];
    return Array.from({ length: RIM_STEPS }, (_, i) => ({
      x: from.x + ((to.x - from.x) * i) / RIM_STEPS,
      y: from.y + ((to.y - from.y) * i) / RIM_STEPS,
    }));
  });

/** Null where nothing moves. */
export function reframing(from: Frame | null, to: Frame | null): Motion | null {
  const map = betweenFrames(from, to);
  if (!map || !from || !to) return null;
  function cover(rect: Rect<'page'>) {
    const corners = cornersOf(rect).map(map!);
    if (isClockwise(corners)) return boundsOf(from!.curve || to!.curve ? rimOf(rect).map(map!) : corners);
    // It reaches past the new crop's horizon, where corners change sides. Only what is on the page can be covered.
    const onPage = within(cornersOf(rect).map(pageToPhoto(from!)), to!).map(photoToPage(to!));
    return onPage.length > 0 ? boundsOf(onPage) : { x: -1, y: -1, width: 0, height: 0 };
  }
  return { map, cover, quarters: to.turn - from.turn };
}

/** How much lengths grow around a point. */
export function scaleAt({ map }: Motion, { x, y }: Point<'page'>) {
  const here = map({ x, y });
  return Math.sqrt(distance(here, map({ x: x + 1, y })) * distance(here, map({ x, y: y + 1 })));
}

export const carryPoints = <P extends Point<'page'>>(points: P[], { map }: Motion) =>
  points.map((point) => ({ ...point, ...map(point) }));

/** Lettering keeps its proportions and its lines: it follows with its centre, and turns with the page. */
export function carryLettering<M extends TurnedBox & { fontSize: number }>(markup: M, motion: Motion): M {
  const scale = scaleAt(motion, centreOf(markup.rect));
  const centre = motion.map(centreOf(markup.rect));
  const turned = innerSize({ rect: markup.rect, turn: addTurns(0, motion.quarters) });
  const [width, height] = [turned.width * scale, turned.height * scale];
  return {
    ...markup,
    rect: { x: centre.x - width / 2, y: centre.y - height / 2, width, height },
    turn: addTurns(markup.turn, motion.quarters),
    fontSize: markup.fontSize * scale,
  };
}
