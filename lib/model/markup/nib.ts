import { clamp, distance, type Point } from '../geometry';
import type { InkPoint } from './types';

/** In screen points. */
const LEAST_STEP = 0.75;
const FAST_STEP = 28;
/** How much of a change in pressure each sample takes on. */
const EASING = 0.3;

const rounded = ({ x, y, pressure }: InkPoint): InkPoint => ({
  x: Math.round(x * 100) / 100,
  y: Math.round(y * 100) / 100,
  pressure: Math.round(pressure * 100) / 100,
});

/** A light hand still leaves a line. Without a stylus, ink thins as it speeds up, as a pen's does. */
const wantedPressure = (pressure: number | undefined, step: number) =>
  pressure === undefined ? 0.6 - 0.3 * Math.min(1, step / FAST_STEP) : 0.1 + 0.9 * clamp(pressure, 0, 1) ** 0.7;

/** Turns a pointer's samples into ink. Jitter is smoothed behind the tip, so the tip itself never lags. */
export function createNib(scale: number) {
  const points: InkPoint[] = [];
  return {
    points,
    add({ x, y }: Point<'page'>, pressure?: number) {
      const [earlier, last] = [points[points.length - 2], points[points.length - 1]];
      if (!last) return void points.push(rounded({ x, y, pressure: wantedPressure(pressure, FAST_STEP / 3) }));
      const step = distance(last, { x, y }) * scale;
      if (step < LEAST_STEP) return;
      if (earlier) {
        const pull = 0.25 * Math.max(0, 1 - step / FAST_STEP);
        const eased = (key: 'x' | 'y', next: number) => last[key] + (earlier[key] + next - 2 * last[key]) * pull;
        points[points.length - 1] = rounded({ ...last, x: eased('x', x), y: eased('y', y) });
      }
      points.push(
        rounded({ x, y, pressure: last.pressure + (wantedPressure(pressure, step) - last.pressure) * EASING }),
      );
    },
  };
}
