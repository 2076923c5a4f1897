import { cornersOf, distance, type Quad } from '@/lib/model/geometry';
import { crossingOf, findLines, heightOver, lineThrough, placeAlong, supportAlong } from './lines';
import type { Scene } from './scene';

/** Four corners, clockwise. Side i runs from corner i to the next, and is open where it is only the photo's border. */
export interface Candidate {
  corners: Quad<'pixel'>;
  open: boolean[];
}

/** What each pixel of a side costs, to be earned back by the edge under it, and each pixel along the photo's border. */
const SIDE_COST = 0.22;
const BORDER_COST = 0.05;
/** Candidates whose corners are all this near, in diagonals, are the same. */
const ALIKE = 0.04;
/** The cosines of the widest angle between opposite sides, and of the sharpest corner. */
const NEARLY_PARALLEL = 0.78;
const NEARLY_SQUARE = 0.65;
/** How far a corner may lie outside the photo, and the shortest side, in longest sides of the photo. */
const OVERHANG = 0.12;
const SHORTEST_SIDE = 0.08;
/** How far past a corner to look for an edge that goes on, and so ends no sheet there. */
const OVERSHOOT = 14;

export const sidesOf = (corners: Quad<'pixel'>) =>
  corners.map((corner, i) => lineThrough(corner, corners[(i + 1) % 4]));

export const isConvex = (corners: Quad<'pixel'>) =>
  sidesOf(corners).every((side, i) => heightOver(side, corners[(i + 2) % 4]) > 0);

/** The quadrilaterals that the scene's lines and borders enclose best, no two alike. */
export function findCandidates(scene: Scene, most: number): Candidate[] {
  const { width, height } = scene;
  const longest = Math.max(width, height);
  const lines = [...sidesOf(cornersOf({ x: 0, y: 0, width, height })), ...findLines(scene)];
  const isBorder = (line: number) => line < 4;
  const supports = lines.map((line) => supportAlong(scene, line));
  const cosine = (i: number, j: number) => Math.abs(lines[i].nx * lines[j].nx + lines[i].ny * lines[j].ny);
  const crossings = lines.map((a, i) =>
    lines.map((b, j) => {
      if (cosine(i, j) > NEARLY_SQUARE) return null;
      const point = crossingOf(a, b);
      const outside = Math.max(-point.x, -point.y, point.x - width, point.y - height);
      return outside > OVERHANG * longest ? null : { point, place: placeAlong(a, point) };
    }),
  );

  /** What a line is worth as a side between two others, or NaN if it makes none. */
  function worth(line: number, from: number, to: number) {
    const [a, b] = [crossings[line][from]?.place ?? NaN, crossings[line][to]?.place ?? NaN];
    const [start, end] = a < b ? [a, b] : [b, a];
    if (!(end - start > SHORTEST_SIDE * longest)) return NaN;
    if (isBorder(line)) return -BORDER_COST * (end - start);
    const support = supports[line];
    const beyond = support(start - OVERSHOOT, start - 3) + support(end + 3, end + OVERSHOOT);
    return support(start, end) - SIDE_COST * (end - start) - beyond;
  }

  const pairs = lines.flatMap((_, i) =>
    lines.flatMap((_, j) => (i < j && cosine(i, j) > NEARLY_PARALLEL ? [{ i, j }] : [])),
  );
  const worths = pairs.map(({ i, j }) => Float32Array.from(lines, (_, line) => worth(line, i, j)));
  const found: { score: number; ring: number[] }[] = [];
  pairs.forEach(({ i, j }, p) => {
    for (let q = p + 1; q < pairs.length; q++) {
      const score = worths[p][pairs[q].i] + worths[p][pairs[q].j] + worths[q][i] + worths[q][j];
      if (score > 0) found.push({ score, ring: [i, pairs[q].i, j, pairs[q].j] });
    }
  });

  const candidates: Candidate[] = [];
  const cornersAround = (ring: number[]) =>
    ring.map((line, i) => crossings[line][ring[(i + 3) % 4]]!.point) as Quad<'pixel'>;
  for (const { ring } of found.sort((a, b) => b.score - a.score)) {
    if (!isConvex(cornersAround(ring))) ring.reverse();
    const corners = cornersAround(ring);
    const tolerance = ALIKE * distance(corners[0], corners[2]);
    const open = ring.map(isBorder);
    const isAlike = (other: Candidate) =>
      other.open.filter(Boolean).length === open.filter(Boolean).length &&
      corners.every((corner) => other.corners.some((its) => distance(corner, its) < tolerance));
    if (candidates.some(isAlike) || !isConvex(corners)) continue;
    if (candidates.push({ corners, open }) === most) break;
  }
  return candidates;
}
