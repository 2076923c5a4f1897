import { clamp } from '@/lib/model/geometry';
import { centreXOf, centreYOf, heightOf } from './blobs';
import type { Chain } from './chains';
import { median, quantile } from './quantile';

/** The y at which letters stand, for any x. */
export type Baseline = (x: number) => number;

/** In letter heights: how far along the line a letter still counts, and how far off it one is a descender. */
const REACH = 7;
const OFF_LINE = 0.22;

/** The page's usual rise of a line per pixel across. */
export function slopeOf(chains: Chain[]) {
  const slopes = chains
    .filter((chain) => chain.length >= 6)
    .flatMap((chain) => {
      const half = chain.length >> 1;
      return chain
        .slice(half)
        .map((to, i) => (centreYOf(to) - centreYOf(chain[i])) / (centreXOf(to) - centreXOf(chain[i]) || 1));
    });
  return median(slopes);
}

/** A smooth curve under the letters, which follows folds and curl. Short lines lean on the page's slope. */
export function fitBaseline(letters: Chain, pageSlope: number): Baseline {
  const size = quantile(letters.map(heightOf), 0.7);
  const xs = letters.map(centreXOf);
  const ys = letters.map((letter, i) => letter.bottom - pageSlope * xs[i]);
  const first = xs[0];
  const span = Math.max(1, xs[xs.length - 1] - first);
  const steps = Math.ceil(span / (3 * size));
  let weights = xs.map(() => 1);

  function fitAt(x: number, reach: number) {
    let total = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    for (let i = 0; i < xs.length; i++) {
      const dx = (xs[i] - x) / reach;
      const falloff = (1 + dx * dx) * (1 + dx * dx);
      const weight = weights[i] / (falloff * falloff);
      total += weight;
      sumX += weight * dx;
      sumY += weight * ys[i];
      sumXX += weight * dx * dx;
      sumXY += weight * dx * ys[i];
    }
    const slope = (sumXY - (sumX * sumY) / total) / (sumXX - (sumX * sumX) / total + 0.03);
    return (sumY - slope * sumX) / total;
  }

  function curve(reach: number): Baseline {
    const knots = Array.from({ length: steps + 1 }, (_, i) => fitAt(first + (span * i) / steps, reach * size));
    return (x) => {
      const along = clamp(((x - first) / span) * steps, 0, steps);
      const i = Math.min(steps - 1, Math.floor(along));
      return knots[i] + (knots[i + 1] - knots[i]) * (along - i);
    };
  }

  let level = curve(2 * REACH);
  for (const reach of [1.5 * REACH, REACH, REACH]) {
    const offsets = ys.map((y, i) => y - level(xs[i]));
    const usual = quantile(offsets, 0.4);
    weights = offsets.map((offset) => 1 / (1 + ((offset - usual) / (OFF_LINE * size)) ** 2 * 4) ** 2);
    level = curve(reach);
  }
  return (x) => level(x) + pageSlope * x;
}
