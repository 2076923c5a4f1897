import type { Rect, Size } from '../geometry';

/** Where a shape lies when it is as large as fits in the middle of a box, with a margin left free. */
export function fitWithin(box: Size, shape: Size, margin = 0): Rect<'screen'> {
  const room = Math.min((box.width - 2 * margin) / shape.width, (box.height - 2 * margin) / shape.height);
  const [width, height] = [shape.width, shape.height].map((side) => side * Math.max(0, room));
  return { x: (box.width - width) / 2, y: (box.height - height) / 2, width, height };
}

/** The style that puts a view there. */
export const placedAt = ({ x, y, width, height }: Rect<'screen'>) =>
  ({ position: 'absolute', left: x, top: y, width, height }) as const;
