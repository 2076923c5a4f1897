import { between, dropAt, type Curve } from '@/lib/model/curve';
import type { Point } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { evenPage } from '../picture/evenPage';
import type { Plane } from '../raster';
import { findLines } from '../reading/findLines';
import { greyOf, layoutOf } from '../reading/planes';
import type { EngineContext } from '../runtime/context';

const [ROWS, COLUMNS] = [6, 17];
const FEWEST_LINES = 4;
/** In letter heights. */
const SHORTEST_LINE = 6;
const STEP = 1 / 40;
/** How stiff the page is across and down, against the weight of one step along a line. */
const STIFFNESS = { across: 0.2, down: 0.25, still: 0.003 };
/** A step whose rise is this far from the curve's, in page heights, counts half: it may have jumped to another line. */
const OUTLIER = 0.0015;

/** Knots with their factors, whose sum should come to `target`. */
interface Equation {
  terms: [knot: number, factor: number][];
  target: number;
}

function baselinesOf(page: Plane) {
  const { layout } = layoutOf(page);
  return findLines(layout)
    .lines.filter(({ left, right, height }) => right - left > SHORTEST_LINE * height)
    .map(({ left, right, baseline }) => {
      const steps = Math.ceil((right - left) / layout.width / STEP);
      const xs = Array.from({ length: steps + 1 }, (_, i) => left + ((right - left) * i) / steps);
      return xs.map((x): Point<'fraction'> => ({ x: x / layout.width, y: baseline(x) / layout.height }));
    });
}

function termsAt(x: number, y: number, sign: number): Equation['terms'] {
  const [[row, down], [column, across]] = [between(y, ROWS), between(x, COLUMNS)];
  return [0, 1].flatMap((j) =>
    [0, 1].map((i): [number, number] => [
      (row + j) * COLUMNS + column + i,
      sign * (j ? down : 1 - down) * (i ? across : 1 - across),
    ]),
  );
}

/** Where no text tells, the page goes on as it does beside. */
const SMOOTHNESS = Array.from({ length: ROWS * COLUMNS }, (_, knot) => {
  const [row, column] = [Math.floor(knot / COLUMNS), knot % COLUMNS];
  const { across, down, still } = STIFFNESS;
  const bend: Equation['terms'] = [
    [knot - 1, across],
    [knot, -2 * across],
    [knot + 1, across],
  ];
  const twist: Equation['terms'] = [
    [knot, down],
    [knot - 1, -down],
    [knot - COLUMNS, -down],
    [knot - COLUMNS - 1, down],
  ];
  return [
    [[knot, still]] as Equation['terms'],
    ...(column > 0 && column < COLUMNS - 1 ? [bend] : []),
    ...(row > 0 && column > 0 ? [twist] : []),
  ];
})
  .flat()
  .map((terms): Equation => ({ terms, target: 0 }));

/** Least squares, by elimination on the normal equations. */
function solve(equations: Equation[], weights: number[]) {
  const count = ROWS * COLUMNS;
  const matrix = Array.from({ length: count }, () => new Float64Array(count + 1));
  equations.forEach(({ terms, target }, e) => {
    for (const [i, factor] of terms) {
      for (const [j, other] of terms) matrix[i][j] += (weights[e] ?? 1) * factor * other;
      matrix[i][count] += (weights[e] ?? 1) * factor * target;
    }
  });
  matrix.forEach((pivot, i) => {
    for (const row of matrix) {
      const share = row === pivot ? 0 : row[i] / pivot[i];
      for (let j = i; share !== 0 && j <= count; j++) row[j] -= share * pivot[j];
    }
  });
  return matrix.map((row, i) => row[count] / row[i]);
}

const gridOf = (at: (row: number, column: number) => number) =>
  Array.from({ length: ROWS }, (_, row) => Array.from({ length: COLUMNS }, (_, column) => at(row, column)));

/** The drops that make the lines level, or null if there are too few to tell. */
export function fitDrops(lines: Point<'fraction'>[][]) {
  if (lines.length < FEWEST_LINES) return null;
  let knots = new Array<number>(ROWS * COLUMNS).fill(0);
  let drops = gridOf(() => 0);
  for (let round = 0; round < 4; round++) {
    const steps = lines.flatMap((line) => {
      const middle = line[line.length >> 1];
      const level = middle.y - dropAt(drops, middle);
      return line
        .slice(1)
        .map((to, i) => ({
          terms: [...termsAt(to.x, level, 1), ...termsAt(line[i].x, level, -1)],
          target: to.y - line[i].y,
        }));
    });
    const missOf = ({ terms, target }: Equation) =>
      terms.reduce((rest, [knot, factor]) => rest - factor * knots[knot], target);
    knots = solve(
      [...steps, ...SMOOTHNESS],
      round === 0 ? [] : steps.map((step) => 1 / (1 + (missOf(step) / OUTLIER) ** 2)),
    );
    drops = gridOf((row, column) => knots[row * COLUMNS + column]);
  }
  // The flattened page reaches as far up and down as any part of the crop, so nothing is pushed off it.
  const [above, below] = [Math.max(0, ...drops[0]), -Math.min(0, ...drops[ROWS - 1])];
  return gridOf((row, column) => {
    const y = row / (ROWS - 1);
    const level = y * (1 + above + below) - above;
    return Number((level - y + dropAt(drops, { x: column / (COLUMNS - 1), y: level })).toFixed(4));
  });
}

/** How the lines of an upright, unflattened page bend. */
export async function findCurve({ source }: { source: PhotoSource }, context: EngineContext): Promise<Curve | null> {
  const drops = fitDrops(baselinesOf(greyOf(await evenPage(source, context))));
  return drops && { turn: source.frame.turn, drops };
}
