import { clamp, type Size } from '@/lib/model/geometry';
import { encodeFax } from './fax';
import { OUTLINE, type Ink } from './findInk';

/** A4 at 300 dpi. */
const STENCIL_PIXELS = 8_700_000;
const MOST_ENLARGEMENT = 2.5;

function stencilSize({ width, height }: Size): Size {
  const wanted = Math.sqrt(STENCIL_PIXELS / (width * height));
  const scale = wanted < 1.1 ? 1 : Math.min(wanted, MOST_ENLARGEMENT);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** The ink's outlines at about 300 dpi, traced between the page's pixels, as a fax. */
export function encodeStencil({ depth, cells }: Ink, side: number) {
  const { width, height, values } = depth;
  const size = stencilSize(depth);
  const scale = size.width / width;
  const edge = (OUTLINE - 0.5) * 256;

  const bytes = encodeFax(size, (y, changes) => {
    const at = clamp(((y + 0.5) * height) / size.height - 0.5, 0, height - 1);
    const [upper, lower] = [Math.floor(at), Math.ceil(at)];
    const [upperCells, lowerCells] = [upper, lower].map((row) => Math.floor(row / side) * cells.width);
    const weight = Math.round((at - upper) * 256);
    const depthAt = (x: number) => values[upper * width + x] * (256 - weight) + values[lower * width + x] * weight;
    let count = 0;
    let inside = false;
    for (let column = 0; column < cells.width; column++) {
      if (!inside && !(cells.values[upperCells + column] | cells.values[lowerCells + column])) continue;
      for (let x = column * side, end = Math.min(width, x + side); x < end; x++) {
        const here = depthAt(x);
        if (here > edge === inside) continue;
        inside = !inside;
        const change = x === 0 ? 0 : Math.round((x + 0.5 - (here - edge) / (here - depthAt(x - 1))) * scale);
        if (count > 0 && changes[count - 1] >= change) count--;
        else if (change < size.width) changes[count++] = change;
      }
    }
    return count;
  });
  return { ...size, bytes };
}
