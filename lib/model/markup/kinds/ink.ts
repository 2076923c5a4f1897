import { carryPoints, scaleAt } from '../motion';
import { distanceToStroke, strokeOutline } from '../paths';
import type { Ink } from '../types';
import type { Kind } from './kind';

export const ink: Kind<Ink> = {
  layer: 'ink',
  resizing: 'proportional',
  shapes: ({ points, width, color }) => [{ kind: 'path', color, ...strokeOutline(points, width) }],
  follow: (markup, motion) => ({
    ...markup,
    points: carryPoints(markup.points, motion),
    width: markup.width * scaleAt(motion, markup.points[0]),
  }),
  isHit: ({ points, width }, point, reach) => distanceToStroke(point, points) <= reach + width / 2,
};
