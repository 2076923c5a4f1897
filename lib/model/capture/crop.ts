import { addTurns, clamp, distance, type Point, type Quad, type Turn } from '../geometry';

type Crop = Quad<'photo'>;
type Spot = Point<'photo'>;

/** A corner, or the edge that runs clockwise from it. */
export interface CropHandle {
  kind: 'corner' | 'edge';
  index: number;
}

export const CROP_HANDLES = (['edge', 'corner'] as const).flatMap((kind) =>
  [0, 1, 2, 3].map((index): CropHandle => ({ kind, index })),
);

const SHORTEST_SIDE = 0.04;
/** The sine of the flattest or sharpest corner allowed. Flatter ones stretch the page without bound. */
const LEAST_BEND = 0.2;
const HALVINGS = 12;

const at = (crop: Crop, index: number) => crop[(index + 4) % 4];
const between = (from: Spot, to: Spot): Spot => ({ x: to.x - from.x, y: to.y - from.y });
const cross = (a: Spot, b: Spot) => a.x * b.y - a.y * b.x;
const moved = (from: Spot, by: Spot, share: number): Spot => ({
  x: clamp(from.x + by.x * share, 0, 1),
  y: clamp(from.y + by.y * share, 0, 1),
});

/** 1 or more for a crop that is clockwise, convex and no sliver; 0 or less for one that is crossed or dented. */
export function soundnessOf(crop: Crop) {
  const atCorner = (corner: Spot, i: number) => {
    const [before, after] = [at(crop, i - 1), at(crop, i + 1)];
    const sides = distance(before, corner) * distance(corner, after);
    const bend = sides && cross(between(before, corner), between(corner, after)) / sides;
    return Math.min(bend / LEAST_BEND, distance(corner, after) / SHORTEST_SIDE);
  };
  return Math.min(...crop.map(atCorner));
}

export function placeOf(crop: Crop, { kind, index }: CropHandle): Spot {
  return kind === 'corner' ? crop[index] : moved(crop[index], between(crop[index], at(crop, index + 1)), 0.5);
}

function dragged(crop: Crop, { kind, index }: CropHandle, by: Spot, share: number) {
  const edge = between(crop[index], at(crop, index + 1));
  return crop.map((corner, i) => {
    const isStart = i === index;
    if (kind === 'corner') return isStart ? moved(corner, by, share) : corner;
    if (!isStart && i !== (index + 1) % 4) return corner;
    // An edge's ends slide along the two sides beside it, so those stay on the paper's edges.
    const side = between(at(crop, isStart ? i - 1 : i + 1), corner);
    return moved(corner, side, (share * cross(edge, by)) / cross(edge, side));
  }) as Crop;
}

/** Moves a handle as far as it can go: within the photo, and never so far that the crop would cross or collapse. */
export function moveHandle(crop: Crop, handle: CropHandle, by: Spot): Crop {
  const least = Math.min(1, soundnessOf(crop));
  // Pulled right through the crop, an edge would come out clockwise again on the other side.
  const keepsDirection = (next: Crop) =>
    handle.kind === 'corner' ||
    next.every((corner, i) => {
      const [was, is] = [between(crop[i], at(crop, i + 1)), between(corner, at(next, i + 1))];
      return was.x * is.x + was.y * is.y > 0;
    });
  let [best, share] = [crop, 0];
  for (let step = 1; step > 2 ** -HALVINGS && share < 1; step /= 2) {
    const next = dragged(crop, handle, by, share + step);
    if (soundnessOf(next) >= least && keepsDirection(next)) [best, share] = [next, share + step];
  }
  return best;
}

/** Where a point lies once its photo is turned clockwise. */
export const turnedPoint = ({ x, y }: Spot, turn: Turn): Spot =>
  turn === 0 ? { x, y } : turnedPoint({ x: 1 - y, y: x }, addTurns(turn, -1));

/** A crop on the turned photo, starting again from its top left. */
export const turnedCrop = (crop: Crop, turn: Turn) => crop.map((_, i) => turnedPoint(at(crop, i - turn), turn)) as Crop;
