import { distance, mapQuad } from '@/lib/model/geometry';
import { project, squareToQuad } from '@/lib/model/homography';
import { shapeOf } from '@/lib/model/paper';
import { sidesOf } from './candidates';
import { heightOver, lineThrough } from './lines';
import { AGREEMENT, COSINES, facingOf, indexAt, type Scene, type Spot } from './scene';
import type { Outline } from './trace';

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
const median = (values: number[]) => values.sort((a, b) => a - b)[values.length >> 1];

type Likeness = (at: number) => number;

/** From 0 to 1: how well a pixel could be the sheet's own paper, in better light or worse. */
function likenessTo({ light, red, blue }: Scene, sheet: number[]): Likeness {
  const [paper, paperRed, paperBlue] = [light, red, blue].map((values) => median(sheet.map((at) => values[at])));
  return (at) => {
    const shade = (light[at] + 8) / (paper + 8);
    const redder = red[at] - 128 - (paperRed - 128) * shade;
    const bluer = blue[at] - 128 - (paperBlue - 128) * shade;
    const difference = (redder * redder + bluer * bluer) / 80 + ((shade - 1) / 0.35) ** 2;
    return 1 / (1 + difference * difference);
  };
}

/** What lies on, just inside and just outside a path, every few pixels. */
function walk(scene: Scene, path: Spot[], likeness: Likeness) {
  const sums = { steps: 0, edge: 0, seen: 0, inward: 0, unrest: 0, print: 0, inside: 0, outside: 0, length: 0 };
  for (let i = 1; i < path.length; i++) {
    const [from, length] = [path[i - 1], distance(path[i - 1], path[i])];
    const { nx, ny } = lineThrough(from, path[i]);
    const facing = facingOf(nx, ny);
    sums.length += length;
    for (let along = 1; along < length; along += 3) {
      const aside = (depth: number) =>
        indexAt(scene, from.x + ny * along + nx * depth, from.y - nx * along + ny * depth);
      let [edge, angle] = [0, 0];
      for (let depth = -1; depth <= 1; depth++) {
        const at = aside(depth);
        const turn = (scene.facing[at] - facing) & 255;
        if (at >= 0 && scene.edge[at] * AGREEMENT[turn] > edge)
          [edge, angle] = [scene.edge[at] * AGREEMENT[turn], turn];
      }
      const [inner, outer] = [aside(4), aside(-5)];
      sums.steps++;
      sums.edge += edge;
      sums.seen += Math.min(1, edge / 0.25);
      sums.inward += edge * COSINES[angle];
      if (outer >= 0) sums.outside += likeness(outer);
      if (inner < 0) continue;
      sums.unrest += scene.slope[inner] / (scene.slope[inner] + 3);
      sums.print += Math.min(1, scene.ink[inner] * 6);
      sums.inside += likeness(inner);
    }
  }
  return sums;
}

/** The pixels that look like print: thin dark marks on a calm, light surface. */
export function printOf({ width, height, ink, slope, light }: Scene) {
  const marks = [];
  for (let y = 2; y < height - 2; y += 1) {
    for (let x = 2 + ((y * 2) % 5); x < width - 2; x += 5) {
      const at = y * width + x;
      const weight = Math.min(1, (ink[at] - 0.05) * 8) * (1 - slope[at] / (0.035 * light[at] + 1));
      if (ink[at] > 0.05 && weight > 0) marks.push({ x, y, at, weight });
    }
  }
  return marks;
}

/** What speaks for or against an outline. Most figures run from 0 to 1. */
export function evidenceFor(scene: Scene, print: ReturnType<typeof printOf>, { corners, paths, open }: Outline) {
  const toScene = squareToQuad(corners);
  const sheet = Array.from({ length: 144 }, (_, i) => {
    const { x, y } = project(toScene, { x: ((i % 12) + 0.5) / 12, y: (Math.floor(i / 12) + 0.5) / 12 });
    return indexAt(scene, x, y);
  }).filter((at) => at >= 0);
  const likeness = likenessTo(scene, sheet);
  const sides = sidesOf(corners);
  const walks = paths.map((path) => walk(scene, path, likeness));
  const closed = walks.filter((_, i) => !open[i]);
  const shares = (name: keyof (typeof walks)[number], among = closed) =>
    among.map((sums) => sums[name] / Math.max(1, sums.steps));
  const overshoots = sides
    .flatMap(({ nx, ny }, i) => {
      const past = ({ x, y }: Spot, by: number) => ({ x: x + ny * by, y: y - nx * by });
      const [from, to] = [corners[i], corners[(i + 1) % 4]];
      return open[i]
        ? []
        : [
            [past(from, -18), past(from, -3)],
            [past(to, 3), past(to, 18)],
          ];
    })
    .map((path) => walk(scene, path, likeness));
  let [kept, lost, all] = [0, 0, 0];
  for (const mark of print) {
    const depth = Math.min(
      heightOver(sides[0], mark),
      heightOver(sides[1], mark),
      heightOver(sides[2], mark),
      heightOver(sides[3], mark),
    );
    if (depth > 0) kept += mark.weight;
    else lost += mark.weight * likeness(mark.at);
    all += mark.weight;
  }
  const area =
    (distance(corners[0], corners[2]) *
      (Math.abs(heightOver(lineThrough(corners[0], corners[2]), corners[1])) +
        Math.abs(heightOver(lineThrough(corners[0], corners[2]), corners[3])))) /
    2;
  const shape = shapeOf(
    mapQuad(corners, ({ x, y }) => ({ x: x / scene.width, y: y / scene.height })),
    scene,
  );
  return {
    weakestEdge: Math.min(...shares('edge')),
    leastSeen: Math.min(...shares('seen')),
    inward: mean(shares('inward')),
    unrest: mean(shares('unrest', walks)),
    printAtEdge: mean(shares('print')),
    paperMargin: mean(shares('inside', walks)),
    paperOutside: mean(shares('outside')),
    mostPaperOutside: Math.max(...shares('outside')),
    paperInside: mean(sheet.map(likeness)),
    overshoot: mean(shares('edge', overshoots)),
    openSides: (4 - closed.length) / 4,
    printLost: Math.sqrt(lost / (kept + lost + 10)),
    printKept: kept / (all + 10),
    size: Math.log(area / (scene.width * scene.height)) / 3,
    oddShape: Math.min(1, Math.abs(Math.abs(Math.log(shape.ratio)) - 0.32)),
    offCentre:
      Math.hypot(
        mean(corners.map(({ x }) => x)) / scene.width - 0.5,
        mean(corners.map(({ y }) => y)) / scene.height - 0.5,
      ) * 2,
    crooked:
      mean(
        walks.map(({ length }, i) => Math.sqrt(Math.max(0, length / distance(corners[i], corners[(i + 1) % 4]) - 1))),
      ) * 4,
    lightness: mean(sheet.map((at) => scene.light[at])) / 255,
    colour: Math.min(1, mean(sheet.map((at) => Math.hypot(scene.red[at] - 128, scene.blue[at] - 128))) / 40),
  };
}
