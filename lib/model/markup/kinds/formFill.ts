import { inflate, type Point } from '@/lib/model/geometry';
import { carryLettering } from '../motion';
import { pointsBetween, rectOutline, strokeOutline } from '../paths';
import type { PathShape } from '../shape';
import { layOutField } from '../text/fieldLayout';
import { textShapes } from '../text/textShapes';
import { innerSize, pointIn } from '../text/turnedBox';
import type { FormFill, Markup } from '../types';
import type { Kind } from './kind';
import { noteShapes } from './note';

export const belongsToField = (markup: Markup) => markup.kind === 'formFill' && markup.field !== undefined;

const PAPER = '#FFFFFF';

/** Straight lines, as x1 y1 x2 y2 from the middle of a unit square. */
const MARKS = {
  tick: {
    weight: 0.12,
    lines: [
      [-0.3, 0.02, -0.1, 0.24],
      [-0.1, 0.24, 0.3, -0.26],
    ],
  },
  cross: {
    weight: 0.11,
    lines: [
      [-0.26, -0.26, 0.26, 0.26],
      [0.26, -0.26, -0.26, 0.26],
    ],
  },
  dot: { weight: 0.5, lines: [[0, 0, 0.001, 0]] },
};

function markShapes(fill: FormFill, { weight, lines }: (typeof MARKS)['tick']): PathShape[] {
  const { width, height } = innerSize(fill);
  const size = Math.min(width, height);
  const at = (x: number, y: number): Point<'page'> => pointIn(fill, width / 2 + x * size, height / 2 + y * size);
  return lines.map(([x1, y1, x2, y2]) => ({
    kind: 'path',
    color: fill.color,
    ...strokeOutline(pointsBetween(at(x1, y1), at(x2, y2), size / 30), size * weight),
  }));
}

/** Hides the file's own value and leaves the field's border. */
function paperOver({ rect, look }: FormFill): PathShape {
  const size = Math.min(rect.width, rect.height);
  return { kind: 'path', color: PAPER, ...rectOutline(inflate(rect, -(look === 'dot' ? size * 0.2 : 1))) };
}

/** What was filled in, without the paper that hides a field's former value. */
export function valueShapes(fill: FormFill) {
  if (fill.look !== 'text') return fill.field?.value === '' ? [] : markShapes(fill, MARKS[fill.look]);
  if (!fill.field) return noteShapes(fill);
  const { fontSize, runs } = layOutField(fill, fill.field);
  return textShapes({ ...fill, fontSize }, runs);
}

export const formFill: Kind<FormFill> = {
  layer: 'lettering',
  resizing: 'proportional',
  shapes: (fill) => [...(fill.field?.replaces ? [paperOver(fill)] : []), ...valueShapes(fill)],
  follow: carryLettering,
  box: ({ rect }) => rect,
};
