import type { Plane } from '../raster';
import { fitBaseline, slopeOf, type Baseline } from './baseline';
import {
  centreXOf,
  centreYOf,
  connect,
  heightOf,
  LEAST_LETTER,
  usualHeight,
  widthOf,
  withoutRules,
  type Blob,
} from './blobs';
import { chainLetters, joinChains, type Chain } from './chains';
import { findInk, type Run } from './ink';
import { quantile } from './quantile';

export interface Line {
  left: number;
  right: number;
  baseline: Baseline;
  /** From the baseline to the top of its tall letters. */
  height: number;
  /** The ink that is this line's alone. */
  blobs: Blob[];
  lightOnDark: boolean;
}

/** More letters than any page holds: the rest are the grain of a photograph. */
const MOST_LETTERS = 20_000;

function isLetter(blob: Blob, usual: number) {
  const [width, height] = [widthOf(blob), heightOf(blob)];
  if (height < Math.max(LEAST_LETTER, 0.35 * usual) || height > 12 * usual) return false;
  const isRule = height > 2.2 * usual && width < height / 8;
  return !isRule && width < 14 * height && blob.area > 0.1 * width * height;
}

export const lettersAmong = (blobs: Blob[], usual: number) =>
  blobs
    .filter((blob) => isLetter(blob, usual))
    .sort((a, b) => b.area - a.area)
    .slice(0, MOST_LETTERS);

function lineOf(letters: Chain, slope: number, lightOnDark: boolean): Line {
  const baseline = fitBaseline(letters, slope);
  const rises = letters.map((letter) => baseline(centreXOf(letter)) - letter.top);
  return {
    left: letters[0].left,
    right: Math.max(...letters.map((letter) => letter.right)),
    baseline,
    // A line with few tall letters would otherwise be measured by its short ones, and lose its ascenders and accents.
    height: Math.max(LEAST_LETTER, quantile(rises, 0.85), Math.min(quantile(rises, 0.98), 1.55 * quantile(rises, 0.6))),
    blobs: letters,
    lightOnDark,
  };
}

/** How far the blob's centre is from the middle of the line's letters, in their heights. */
function offsetFrom(line: Line, blob: Blob, reach: number) {
  const margin = reach * line.height;
  if (blob.right < line.left - margin || blob.left > line.right + margin) return Infinity;
  return Math.abs(line.baseline(centreXOf(blob)) - 0.5 * line.height - centreYOf(blob)) / line.height;
}

function nearest(lines: Line[], blob: Blob, reach: number, within: number) {
  let best: Line | undefined;
  for (const line of lines) {
    const offset = offsetFrom(line, blob, reach);
    if (offset < within) [best, within] = [line, offset];
  }
  return best;
}

/** Gives a line a dot, an accent or a piece of a letter. One that reaches into the next line is left to both. */
function adopt(line: Line, blob: Blob) {
  if (heightOf(blob) < 1.6 * line.height) line.blobs.push(blob);
  if (blob.area < 0.008 * line.height ** 2 || widthOf(blob) > 4 * line.height) return;
  line.left = Math.min(line.left, blob.left);
  line.right = Math.max(line.right, blob.right);
}

/** In letter heights. */
const MENDING = { gap: 1.5, step: 0.4, sizeRatio: 1.9 };

/** How far apart two lines' baselines are where they meet, in letter heights; Infinity if they cannot be one line. */
function stepBetween(first: Line, next: Line) {
  const [lower, taller] = [Math.min(first.height, next.height), Math.max(first.height, next.height)];
  if (next.left - first.right > MENDING.gap * taller || taller > MENDING.sizeRatio * lower) return Infinity;
  const x = (next.left + Math.min(first.right, next.right)) / 2;
  return Math.abs(first.baseline(x) - next.baseline(x)) / taller;
}

/** Faint or broken letters end a chain in mid-word. Pieces that stand on one baseline are made one line again. */
function mended(pieces: Line[], slope: number) {
  const lines: Line[] = [];
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    const steps = lines.map((line) => stepBetween(line, piece));
    const best = steps.indexOf(Math.min(...steps));
    if (!(steps[best] < MENDING.step)) lines.push(piece);
    else
      lines[best] = lineOf(
        [...lines[best].blobs, ...piece.blobs].sort((a, b) => a.left - b.left),
        slope,
        false,
      );
  }
  return lines;
}

const strengthOf = ({ blobs, height }: Line) => height * blobs.length;

/** Keeps the strongest lines, and folds into them the chains that lie on top of them. */
function withoutOverlaps(candidates: Line[]) {
  const lines: Line[] = [];
  for (const candidate of candidates.sort((a, b) => strengthOf(b) - strengthOf(a))) {
    const reach = candidate.blobs.length <= 2 ? 0.8 : 0;
    const hosts = candidate.blobs.map((blob) =>
      nearest(lines, blob, reach, 0.5 + (0.3 * heightOf(blob)) / candidate.height),
    );
    const isLarger = candidate.blobs.length > 2 && hosts.every((host) => !host || candidate.height > 1.8 * host.height);
    if (isLarger || hosts.filter(Boolean).length < 0.6 * hosts.length) lines.push(candidate);
    else candidate.blobs.forEach((blob, i) => hosts[i]?.lightOnDark === candidate.lightOnDark && adopt(hosts[i], blob));
  }
  return lines;
}

/** A blob or two count as a line only at about the size of the page's print. */
const isPlausible = (chain: Chain, usual: number) =>
  chain.length > 2 || chain.some((blob) => heightOf(blob) > 0.6 * usual && heightOf(blob) < 5 * usual);

/** The lines of text on a page that is about upright, and the rules that are no part of them. */
export function findLines(plane: Plane): { lines: Line[]; rules: Run[] } {
  const ink = findInk(plane);
  const all = connect(ink.dark);
  const { blobs, rules } = withoutRules(all, usualHeight(all));
  const usual = usualHeight(blobs);

  const letters = lettersAmong(blobs, usual);
  const slope = slopeOf(chainLetters(letters));
  const chains = chainLetters(letters, slope);
  const dark = joinChains(chains, slope).filter((chain) => isPlausible(chain, usual));
  const light = joinChains(chainLetters(lettersAmong(connect(ink.light), usual)), slope).filter(
    (chain) => chain.length > 2,
  );
  const lines = withoutOverlaps([
    ...mended(
      dark.map((chain) => lineOf(chain, slope, false)),
      slope,
    ),
    ...light.map((chain) => lineOf(chain, slope, true)),
  ]);

  const darkLines = lines.filter((line) => !line.lightOnDark);
  const chained = new Set(dark.flat());
  for (const mark of blobs.filter((blob) => !chained.has(blob) && heightOf(blob) < 1.5 * usual)) {
    const line = nearest(darkLines, mark, 0.9, 0.85);
    if (line) adopt(line, mark);
  }
  return { lines, rules };
}
