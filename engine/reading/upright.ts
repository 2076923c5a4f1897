import type { Turn } from '@/lib/model/geometry';
import type { Plane } from '../raster';
import { connect, heightOf, usualHeight, widthOf, type Blob } from './blobs';
import { chainLetters } from './chains';
import { lettersAmong } from './findLines';
import { findInk } from './ink';

/** Turning an upright page is the worst outcome, so the evidence for a turn must outweigh that against by this much. */
const SIDEWAYS = { ratio: 1.6, margin: 25 };
const UPSIDE_DOWN = { ratio: 2.2, margin: 25 };

const turnedClockwise = (blob: Blob): Blob => ({
  ...blob,
  left: -blob.bottom,
  right: -blob.top,
  top: blob.left,
  bottom: blob.right,
});

/**
 * Counts neighbours in a word, which stand closer than lines do. Of two that differ in height, upright Latin print
 * mostly has the feet level, since it has far more ascenders than descenders.
 */
function evidenceOf(blobs: Blob[]) {
  const found = { neighbours: 0, feetLevel: 0, headsLevel: 0 };
  for (const chain of chainLetters(lettersAmong(blobs, usualHeight(blobs)))) {
    if (chain.length < 4) continue;
    const sideBySide = chain.slice(1).map((letter, i) => [chain[i], letter]);
    for (const [a, b] of sideBySide) {
      const size = Math.max(heightOf(a), heightOf(b));
      if (b.left - a.right > 0.4 * size) continue;
      found.neighbours += Math.max(1, widthOf(b) / size);
      const [feet, heads] = [Math.abs(a.bottom - b.bottom) / size, Math.abs(a.top - b.top) / size];
      if (feet < 0.12 && heads > 0.18) found.feetLevel++;
      if (heads < 0.12 && feet > 0.18) found.headsLevel++;
    }
  }
  return found;
}

const outweighs = (pro: number, contra: number, { ratio, margin }: typeof SIDEWAYS) => pro > ratio * contra + margin;

/** The clockwise quarter turns that would stand the page's print upright; 0 unless the print clearly says otherwise. */
export function uprightTurn(page: Plane): Turn {
  const blobs = connect(findInk(page).dark);
  const [asIs, turned] = [evidenceOf(blobs), evidenceOf(blobs.map(turnedClockwise))];
  if (outweighs(turned.neighbours, asIs.neighbours, SIDEWAYS)) return turned.feetLevel >= turned.headsLevel ? 1 : 3;
  return outweighs(asIs.headsLevel, asIs.feetLevel, UPSIDE_DOWN) ? 2 : 0;
}
