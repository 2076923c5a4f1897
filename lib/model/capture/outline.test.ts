import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cornersOf, type Quad } from '../geometry';
import { NO_OUTLINE, shiftBetween, steadyOutline } from './outline';

const pageAt = (x: number, y = 0.1) => cornersOf<'photo'>({ x, y, width: 0.5, height: 0.7 });
const PAGE = pageAt(0.2);

function shownFor(found: (Quad<'photo'> | null)[]) {
  let outline = NO_OUTLINE;
  return found.map((quad, i) => (outline = steadyOutline(outline, quad, i * 66)).shown);
}

test('the finder’s noise, its choice of first corner and a stray frame do not move the outline', () => {
  const noise = fc.double({ min: -0.005, max: 0.005, noNaN: true });
  const noisy = fc.tuple(noise, noise, fc.nat(3)).map(([x, y, first]) => {
    const quad = pageAt(0.2 + x, 0.1 + y);
    return [...quad.slice(first), ...quad.slice(0, first)] as Quad<'photo'>;
  });
  const stray = fc.constantFrom(null, pageAt(0.45));
  fc.assert(
    fc.property(fc.array(fc.tuple(stray, noisy)), (frames) => {
      for (const shown of shownFor([PAGE, PAGE, ...frames.flat()]).slice(1)) expect(shown).toEqual(PAGE);
    }),
  );
});

test('the outline keeps up with a moving page, and goes when the page does', () => {
  const moving = Array.from({ length: 20 }, (_, i) => pageAt(i * 0.02));
  const shown = shownFor([...moving, ...Array(6).fill(null)]);
  expect(shiftBetween(shown[19]!, moving[19])).toBeLessThan(0.01);
  expect(shown.at(-1)).toBeNull();
});
