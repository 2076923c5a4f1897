import { carryPoints, scaleAt } from '../motion';
import { strokeOutline } from '../paths';
import type { PlacedSignature } from '../types';
import type { Kind } from './kind';

export const signature: Kind<PlacedSignature> = {
  layer: 'ink',
  resizing: 'proportional',
  shapes: ({ strokes, width, color }) =>
    strokes.map((stroke) => ({ kind: 'path', color, ...strokeOutline(stroke, width) })),
  follow: (markup, motion) => ({
    ...markup,
    strokes: markup.strokes.map((stroke) => carryPoints(stroke, motion)),
    width: markup.width * scaleAt(motion, markup.strokes[0][0]),
  }),
};
