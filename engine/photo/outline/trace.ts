import { distance, type Quad } from '@/lib/model/geometry';
import { isConvex, type Candidate } from './candidates';
import { crossingOf, heightOver, lineThrough } from './lines';
import { AGREEMENT, facingOf, indexAt, type Scene, type Spot } from './scene';

/** A candidate whose sides follow the paper's edge round its folds and curls. Each path runs from corner to corner. */
export interface Outline extends Candidate {
  paths: Spot[][];
}

/** Pixels from one point of a path to the next, and the most that it moves sideways between them. */
const STRIDE = 6;
const SWERVE = 3;
/** How far a path may stray from its straight side, and run on past its ends, in lengths of that side. */
const BAND = 0.1;
const SWERVE_COST = 0.07;
const TURNS = Array.from({ length: 2 * SWERVE + 1 }, (_, i) => facingOf(STRIDE, i - SWERVE));

/** The path near a straight side that runs along the most edge, by dynamic programming. */
function follow(scene: Scene, from: Spot, to: Spot): Spot[] {
  const { nx, ny } = lineThrough(from, to);
  const length = distance(from, to);
  const band = Math.ceil(BAND * length) + 2;
  const lanes = 2 * band + 1;
  const lead = Math.ceil(band / STRIDE);
  const stations = Math.round(length / STRIDE) + 2 * lead + 1;
  const facing = facingOf(nx, ny);
  const spotAt = (station: number, lane: number) => ({
    x: from.x + ny * (station - lead) * STRIDE + nx * (lane - band),
    y: from.y - nx * (station - lead) * STRIDE + ny * (lane - band),
  });
  const totals = new Float32Array((stations + 1) * lanes);
  const swerves = new Int8Array(stations * lanes);
  for (let station = 0; station < stations; station++) {
    const weight = station < lead || station >= stations - lead ? 0.4 : 1;
    const { x, y } = spotAt(station, 0);
    for (let lane = 0, cell = station * lanes; lane < lanes; lane++, cell++) {
      const at = indexAt(scene, x + nx * lane, y + ny * lane);
      const edge = at < 0 ? 0 : weight * scene.edge[at];
      const angle = at < 0 ? 0 : scene.facing[at] - facing;
      let best = -Infinity;
      for (let swerve = Math.max(-SWERVE, lane + 1 - lanes); swerve <= Math.min(SWERVE, lane); swerve++) {
        const gain = edge * AGREEMENT[(angle - TURNS[swerve + SWERVE]) & 255] - SWERVE_COST * Math.abs(swerve);
        if (totals[cell - swerve] + gain <= best) continue;
        best = totals[cell - swerve] + gain;
        swerves[cell] = swerve;
      }
      totals[cell + lanes] = best - (0.15 * weight * Math.abs(lane - band)) / band;
    }
  }
  const last = totals.subarray(stations * lanes);
  let lane = last.indexOf(Math.max(...last));
  const path = [];
  for (let station = stations - 1; station >= 0; lane -= swerves[station-- * lanes + lane]) {
    path.push(spotAt(station, lane));
  }
  return path.reverse();
}

/** Where the end of one path crosses the start of the next. */
function meetingOf(before: Spot[], after: Spot[]) {
  let [i, j] = [before.length - 2, 0];
  for (let round = 0; round < 3; round++) {
    const next = lineThrough(after[j], after[j + 1]);
    i = Math.max(
      0,
      before.findLastIndex((spot, k) => k < before.length - 1 && heightOver(next, spot) > 0),
    );
    const last = lineThrough(before[i], before[i + 1]);
    j = Math.max(0, after.findIndex((spot, k) => k > 0 && heightOver(last, spot) > 0) - 1);
  }
  return { corner: crossingOf(lineThrough(before[i], before[i + 1]), lineThrough(after[j], after[j + 1])), i, j };
}

export const straight = (candidate: Candidate): Outline => ({
  ...candidate,
  paths: candidate.corners.map((corner, i) => [corner, candidate.corners[(i + 1) % 4]]),
});

export function trace(scene: Scene, { corners: rough, open }: Candidate): Outline | null {
  const long = rough.map((from, i) => (open[i] ? [from, rough[(i + 1) % 4]] : follow(scene, from, rough[(i + 1) % 4])));
  const meetings = long.map((path, i) => meetingOf(long[(i + 3) % 4], path));
  const corners = meetings.map(({ corner }) => corner) as Quad<'pixel'>;
  const paths = long.map((path, i) => {
    const [start, end] = [meetings[i], meetings[(i + 1) % 4]];
    return [start.corner, ...path.slice(start.j + 1, end.i + 1), end.corner];
  });
  return isConvex(corners) ? { corners, open, paths } : null;
}
