import { AGREEMENT, COSINES, facingOf, indexAt, SINES, type Scene, type Spot } from './scene';

/** The points whose dot product with the unit normal (nx, ny) is `offset`. */
export interface Line {
  nx: number;
  ny: number;
  offset: number;
}

export function lineThrough(a: Spot, b: Spot): Line {
  const length = Math.hypot(b.x - a.x, b.y - a.y);
  const [nx, ny] = [(a.y - b.y) / length, (b.x - a.x) / length];
  return { nx, ny, offset: nx * a.x + ny * a.y };
}

/** Positive inside, for a side of a clockwise outline. */
export const heightOver = ({ nx, ny, offset }: Line, { x, y }: Spot) => nx * x + ny * y - offset;

export function crossingOf(a: Line, b: Line): Spot {
  const determinant = a.nx * b.ny - a.ny * b.nx;
  return { x: (a.offset * b.ny - b.offset * a.ny) / determinant, y: (a.nx * b.offset - b.nx * a.offset) / determinant };
}

/** The line nearest to the points, by least squares, facing the same way as `like`. */
export function fittedLine(points: Spot[], like: Line): Line {
  const x = points.reduce((sum, point) => sum + point.x, 0) / points.length;
  const y = points.reduce((sum, point) => sum + point.y, 0) / points.length;
  let [spread, shear] = [0, 0];
  for (const point of points) {
    spread += (point.x - x) ** 2 - (point.y - y) ** 2;
    shear += 2 * (point.x - x) * (point.y - y);
  }
  const angle = Math.atan2(shear, spread) / 2;
  const sign = Math.sign(Math.cos(angle) * like.ny - Math.sin(angle) * like.nx) || 1;
  const [nx, ny] = [-Math.sin(angle) * sign, Math.cos(angle) * sign];
  return { nx, ny, offset: nx * x + ny * y };
}

const MOST_LINES = 36;
const ANGLES = 128;
/** An edge votes for lines this many angles to either side of its own. */
const ANGLE_DOUBT = 5;
const BIN = 2;

/** The pixels on the crest of an edge. */
function crestsOf(scene: Scene) {
  const { width, edge, slope, facing } = scene;
  const crests: (Spot & { weight: number; angle: number })[] = [];
  for (let at = 0; at < edge.length; at++) {
    if (edge[at] < 0.12) continue;
    const step = Math.round(SINES[facing[at]]) * width + Math.round(COSINES[facing[at]]);
    if (slope[at] < slope[at + step] || slope[at] <= slope[at - step]) continue;
    crests.push({ x: (at % width) + 0.5, y: Math.floor(at / width) + 0.5, weight: edge[at], angle: facing[at] });
  }
  return crests;
}

/** The scene's straight edges, strongest first, by a Hough transform in which each line takes its voters away. */
export function findLines(scene: Scene): Line[] {
  const reach = Math.ceil(Math.hypot(scene.width, scene.height) / BIN) + 1;
  const votes = new Float32Array(ANGLES * 2 * reach);
  let crests = crestsOf(scene);
  const vote = ({ x, y, weight, angle }: (typeof crests)[number], sign: number) => {
    for (let turn = -ANGLE_DOUBT; turn <= ANGLE_DOUBT; turn++) {
      const a = (angle + turn) & (ANGLES - 1);
      const place = (x * COSINES[a] + y * SINES[a]) / BIN + reach;
      const bin = place | 0;
      votes[a * 2 * reach + bin] += sign * weight * (1 - place + bin);
      votes[a * 2 * reach + bin + 1] += sign * weight * (place - bin);
    }
  };
  for (const crest of crests) vote(crest, 1);
  const least = Math.max(scene.width, scene.height) / 80;
  const peaks: number[] = [];
  for (let bin = 0; bin < votes.length; bin++) if (votes[bin] > least) peaks.push(bin);
  const lines: Line[] = [];
  while (lines.length < MOST_LINES && peaks.length > 0) {
    let best = peaks[0];
    for (let i = 1; i < peaks.length; i++) if (votes[peaks[i]] > votes[best]) best = peaks[i];
    if (votes[best] <= least) break;
    const a = Math.floor(best / (2 * reach));
    const rough = { nx: COSINES[a], ny: SINES[a], offset: ((best % (2 * reach)) - reach) * BIN };
    const voters: typeof crests = [];
    crests = crests.filter((crest) => {
      const isVoter = Math.abs(heightOver(rough, crest)) <= BIN && AGREEMENT[(crest.angle - a) & 255] > 0.5;
      if (isVoter) voters.push(crest);
      return !isVoter;
    });
    for (const voter of voters) vote(voter, -1);
    lines.push(fittedLine(voters, rough));
  }
  return lines;
}

/** Sums the edge under a line, so that any stretch of it can be weighed at once. */
export function supportAlong(scene: Scene, line: Line) {
  const { nx, ny, offset } = line;
  const reach = Math.ceil(Math.hypot(scene.width, scene.height));
  const facing = facingOf(nx, ny);
  const sums = new Float32Array(2 * reach + 1);
  for (let i = 0; i < 2 * reach; i++) {
    let best = 0;
    for (let aside = -2; aside <= 2; aside += 2) {
      const at = indexAt(scene, nx * (offset + aside) + ny * (i - reach), ny * (offset + aside) - nx * (i - reach));
      if (at >= 0) best = Math.max(best, scene.edge[at] * AGREEMENT[(scene.facing[at] - facing) & 255]);
    }
    sums[i + 1] = sums[i] + best;
  }
  const sumTo = (place: number) => sums[Math.max(0, Math.min(2 * reach, Math.round(place) + reach))];
  return (from: number, to: number) => Math.abs(sumTo(to) - sumTo(from));
}

/** Where a point lies along a line, as `supportAlong` counts. */
export const placeAlong = ({ nx, ny }: Line, { x, y }: Spot) => ny * x - nx * y;
