import type { Point, Quad, Space } from './geometry';

/** A 3×3 perspective transform, row by row. */
export type Homography = readonly [number, number, number, number, number, number, number, number, number];

/** The transform that takes the unit square's corners to the quad's. */
export function squareToQuad([p0, p1, p2, p3]: Quad<Space>): Homography {
  const [skewX, skewY] = [p0.x - p1.x + p2.x - p3.x, p0.y - p1.y + p2.y - p3.y];
  const [ax, ay, bx, by] = [p1.x - p2.x, p1.y - p2.y, p3.x - p2.x, p3.y - p2.y];
  const determinant = ax * by - bx * ay;
  const g = (skewX * by - bx * skewY) / determinant;
  const h = (ax * skewY - skewX * ay) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
}

/** The adjugate: a homography's scale does not matter. */
export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function project<To extends Space>(m: Homography, { x, y }: Point<Space>): Point<To> {
  const w = m[6] * x + m[7] * y + m[8];
  return { x: (m[0] * x + m[1] * y + m[2]) / w, y: (m[3] * x + m[4] * y + m[5]) / w };
}
