import { centreXOf, centreYOf, heightOf, type Blob } from './blobs';
import { median, quantile } from './quantile';

/** Letters side by side, left to right. */
export type Chain = Blob[];

// Distances are in letter heights.
const LETTER_GAP = 1.3;
const WORD_GAP = 2.5;
/** How quickly a chain follows its newest letter. Quick enough for a curled page, too slow for one descender. */
const FOLLOW = 0.35;

interface Growing {
  letters: Chain;
  right: number;
  centre: number;
  height: number;
}

function misfit(chain: Growing, letter: Blob, level: number) {
  const height = heightOf(letter);
  const taller = Math.max(height, chain.height);
  const rise = Math.abs(level - chain.centre) / taller;
  if (rise > 0.45 || taller > 2.1 * Math.min(height, chain.height)) return Infinity;
  const gap = Math.max(0, letter.left - chain.right) / taller;
  if (gap > LETTER_GAP) return Infinity;
  return (
    rise + 0.15 * gap + 0.3 * (1 - Math.min(height, chain.height) / taller) + (chain.letters.length < 3 ? 0.15 : 0)
  );
}

/** Sweeps across the page, adding each letter to the chain that it continues best. */
export function chainLetters(letters: Blob[], slope = 0): Chain[] {
  const chains: Chain[] = [];
  let open: Growing[] = [];
  [...letters]
    .sort((a, b) => a.left - b.left)
    .forEach((letter, i) => {
      if (i % 64 === 0) open = open.filter((chain) => letter.left - chain.right < 2.1 * LETTER_GAP * chain.height);
      const level = centreYOf(letter) - slope * centreXOf(letter);
      let best: Growing | undefined;
      let least = Infinity;
      for (const chain of open) {
        const cost = misfit(chain, letter, level);
        if (cost < least) [best, least] = [chain, cost];
      }
      if (!best) {
        open.push((best = { letters: [], right: 0, centre: 0, height: 0 }));
        chains.push(best.letters);
      }
      const share = Math.max(FOLLOW, 1 / best.letters.push(letter));
      best.right = Math.max(best.right, letter.right);
      best.centre += share * (level - best.centre);
      best.height += share * (heightOf(letter) - best.height);
    });
  return chains;
}

const endOf = (letters: Blob[]) => ({
  left: letters[0].left,
  right: Math.max(...letters.map((letter) => letter.right)),
  foot: quantile(
    letters.map((letter) => letter.bottom),
    0.4,
  ),
  height: quantile(letters.map(heightOf), 0.75),
  centre: median(letters.map(centreYOf)),
});

/** Joins chains across wide spaces and stray marks: a recogniser reads a word better among its neighbours. */
export function joinChains(chains: Chain[], slope: number): Chain[] {
  const joined: { letters: Chain; tail: ReturnType<typeof endOf> }[] = [];
  for (const chain of chains) {
    const head = endOf(chain.slice(0, 5));
    let best: (typeof joined)[number] | undefined;
    let least = 0.3;
    for (const line of joined) {
      const { tail } = line;
      const taller = Math.max(head.height, tail.height);
      const gap = (head.left - tail.right) / taller;
      if (gap > WORD_GAP || gap < -1 || taller > 1.55 * Math.min(head.height, tail.height)) continue;
      const drift = (slope * (head.left + head.right - tail.left - tail.right)) / 2;
      const step = Math.min(Math.abs(head.foot - tail.foot - drift), Math.abs(head.centre - tail.centre - drift));
      if (step / taller < least) [best, least] = [line, step / taller];
    }
    if (!best) joined.push((best = { letters: [], tail: head }));
    best.letters.push(...chain);
    best.tail = endOf(best.letters.slice(-5));
  }
  return joined.map(({ letters }) => letters);
}
