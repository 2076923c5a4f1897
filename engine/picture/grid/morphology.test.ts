import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dilated, eroded } from './morphology';

const planes = fc
  .record({ width: fc.integer({ min: 1, max: 14 }), height: fc.integer({ min: 1, max: 14 }) })
  .chain(({ width, height }) =>
    fc
      .uint8Array({ minLength: width * height, maxLength: width * height })
      .map((values) => ({ width, height, values })),
  );

test('each cell takes the extreme of the square around it, also at the border', () => {
  fc.assert(
    fc.property(planes, fc.integer({ min: 0, max: 6 }), (plane, radius) => {
      const { width, values } = plane;
      const apart = (a, b) =>
        Math.max(Math.abs((a % width) - (b % width)), Math.abs(((a / width) | 0) - ((b / width) | 0)));
      const around = (cell) => values.filter((_, other) => apart(cell, other) <= radius);
      expect(dilated(plane as any, radius).values).toEqual(values.map((_, cell) => Math.max(...around(cell))));
      expect(eroded(plane as any, radius).values).toEqual(values.map((_, cell) => Math.min(...around(cell))));
    }),
  );
});
