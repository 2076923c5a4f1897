import { BLANK, IMPRINT_SIDE as SIDE, type Imprint } from '@/lib/model/capture/imprint';
import { clamp, type Quad, type Size } from '@/lib/model/geometry';
import { project, squareToQuad } from '@/lib/model/homography';

/** The page's rim is left out: it looks alike on every page, and catches the desk. */
const RIM = 0.06;
/** Fewer samples than the frame has pixels would turn lines of text into moiré. */
const SAMPLES_ACROSS_CELL = 4;
/** Contrast beyond this counts no more, so that a finger or a logo cannot outweigh the text. */
const STRONGEST = 0.05;

function brightnessGrid({ width, height, rgba }: Size & { rgba: Uint8Array }, quad: Quad<'photo'>) {
  const toFrame = squareToQuad(quad);
  const grid = new Float32Array(SIDE * SIDE);
  const steps = SIDE * SAMPLES_ACROSS_CELL;
  const onPage = (step: number) => RIM + ((1 - 2 * RIM) * (step + 0.5)) / steps;
  const cellOf = (step: number) => Math.floor(step / SAMPLES_ACROSS_CELL);
  for (let row = 0; row < steps; row++) {
    for (let column = 0; column < steps; column++) {
      const { x, y } = project<'photo'>(toFrame, { x: onPage(column), y: onPage(row) });
      const pixel = Math.floor(clamp(y * height, 0, height - 1)) * width + Math.floor(clamp(x * width, 0, width - 1));
      grid[cellOf(row) * SIDE + cellOf(column)] += rgba[pixel * 4 + 1];
    }
  }
  return grid;
}

function meanAround(grid: Float32Array, at: number, reach: number) {
  const [x, y] = [at % SIDE, Math.floor(at / SIDE)];
  const [left, right] = [Math.max(0, x - reach), Math.min(SIDE - 1, x + reach)];
  const [top, bottom] = [Math.max(0, y - reach), Math.min(SIDE - 1, y + reach)];
  let sum = 0;
  for (let row = top; row <= bottom; row++)
    for (let column = left; column <= right; column++) sum += grid[row * SIDE + column];
  return sum / ((right - left + 1) * (bottom - top + 1));
}

export function imprintOf(frame: Size & { rgba: Uint8Array }, quad: Quad<'photo'>): Imprint {
  const grid = brightnessGrid(frame, quad);
  return Uint8Array.from(grid, (_, at) => {
    const contrast = (meanAround(grid, at, 1) + 1) / (meanAround(grid, at, 4) + 1) - 1;
    return Math.round(BLANK + clamp(contrast / STRONGEST, -1, 1) * (BLANK - 1));
  });
}
