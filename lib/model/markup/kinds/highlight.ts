import { contains, inflate } from '@/lib/model/geometry';
import { carryPoints, scaleAt } from '../motion';
import { distanceToStroke, joined, rectOutline, strokeOutline } from '../paths';
import type { Highlight } from '../types';
import type { Kind } from './kind';

/** Text stays legible under it even where a reader cannot multiply. */
const OPACITY = 0.45;

export const highlight: Kind<Highlight> = {
  layer: 'tint',
  resizing: 'free',
  shapes({ rects, points, width, color }) {
    const outline = rects.length > 0 ? joined(rects.map(rectOutline)) : strokeOutline(points, width);
    return [{ kind: 'path', color, multiply: true, opacity: OPACITY, ...outline }];
  },
  follow: (markup, motion) => ({
    ...markup,
    rects: markup.rects.map(motion.cover),
    points: carryPoints(markup.points, motion),
    width: markup.width * scaleAt(motion, markup.points[0] ?? markup.rects[0]),
  }),
  isHit: ({ rects, points, width }, point, reach) =>
    rects.some((rect) => contains(inflate(rect, reach), point)) || distanceToStroke(point, points) <= reach + width / 2,
};
