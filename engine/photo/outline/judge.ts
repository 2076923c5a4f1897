import { cornersOf } from '@/lib/model/geometry';
import { evidenceFor, printOf } from './evidence';
import type { Scene } from './scene';
import { straight, type Outline } from './trace';

type Evidence = ReturnType<typeof evidenceFor>;
type Weights = Partial<Record<keyof Evidence, number>>;

// docs/edges.md tells how these were fitted.
const OUTLINE_WEIGHTS: Weights = {
  weakestEdge: 5.2,
  leastSeen: 6.2,
  inward: 3.3,
  unrest: -3,
  printAtEdge: -7.7,
  paperMargin: 3.9,
  paperOutside: 4,
  mostPaperOutside: -1.2,
  paperInside: 0.6,
  overshoot: -13.9,
  openSides: -9.4,
  printLost: -2.8,
  printKept: 3.9,
  size: -3.8,
  oddShape: -1.1,
  offCentre: -3.2,
  crooked: -3.6,
  lightness: -1.7,
  colour: -1.5,
};
/** The more the whole frame looks like paper, the better an outline within it must be. */
const FRAME_WEIGHTS: Weights = { paperInside: -7.6, paperMargin: -2.7, unrest: 6.4, lightness: -5.7, colour: -1.7 };
const BIAS = -0.2;

const weigh = (evidence: Evidence, weights: Weights) =>
  Object.entries(weights).reduce((sum, [name, weight]) => sum + weight * evidence[name as keyof Evidence], 0);

/** Scores outlines in a scene. Above 0, an outline is likelier to be the page than the whole frame is. */
export function judgeOf(scene: Scene) {
  const print = printOf(scene);
  const frame = straight({
    corners: cornersOf({ x: 0, y: 0, width: scene.width, height: scene.height }),
    open: [false, false, false, false],
  });
  const base = BIAS + weigh(evidenceFor(scene, print, frame), FRAME_WEIGHTS);
  return (outline: Outline) => base + weigh(evidenceFor(scene, print, outline), OUTLINE_WEIGHTS);
}
