import type { Point, Rect } from '@/lib/model/geometry';
import type { Motion } from '../motion';
import type { Shape } from '../shape';
import type { Markup } from '../types';

/** Bottom to top. Within a layer, newer markup lies above older. */
export const LAYERS = ['tint', 'ink', 'lettering', 'blackout'] as const;
export type Layer = (typeof LAYERS)[number];

/** All that the screen, the editor and the export need to know about one kind of markup. */
export interface Kind<M extends Markup> {
  layer: Layer;
  /** Whether its corners keep its proportions. */
  resizing: 'proportional' | 'free';
  shapes(markup: M): Shape[];
  follow(markup: M, motion: Motion): M;
  /** By default, the bounds of its shapes. */
  box?(markup: M): Rect<'page'>;
  /** Asked only for points within reach of its box, all of which hit it by default. */
  isHit?(markup: M, point: Point<'page'>, reach: number): boolean;
}
