import type { Run } from './ink';
import { quantile } from './quantile';

/** Connected ink: a letter, a few that touch, a dot or a speck. Right and bottom are exclusive. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  area: number;
  runs: Run[];
}

export const widthOf = (blob: Blob) => blob.right - blob.left;
export const heightOf = (blob: Blob) => blob.bottom - blob.top;
export const centreXOf = (blob: Blob) => (blob.left + blob.right) / 2;
export const centreYOf = (blob: Blob) => (blob.top + blob.bottom) / 2;

/** Nothing lower can be read. */
export const LEAST_LETTER = 5;

/** The runs must come row by row, left to right. */
export function connect(runs: Run[]) {
  const parents = Int32Array.from(runs, (_, i) => i);
  function rootOf(i: number) {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]];
    return i;
  }
  for (let i = 0, above = 0; i < runs.length; i++) {
    const { y, left, right } = runs[i];
    while (runs[above].y < y - 1 || (runs[above].y === y - 1 && runs[above].right < left)) above++;
    for (let j = above; runs[j].y === y - 1 && runs[j].left <= right; j++) {
      const [a, b] = [rootOf(i), rootOf(j)];
      parents[Math.max(a, b)] = Math.min(a, b);
    }
  }
  const blobs: Blob[] = [];
  const places = new Int32Array(runs.length);
  runs.forEach((run, i) => {
    const root = rootOf(i);
    if (root === i) places[i] = blobs.push({ left: run.left, top: run.y, right: 0, bottom: 0, area: 0, runs: [] }) - 1;
    const blob = blobs[places[root]];
    blob.left = Math.min(blob.left, run.left);
    blob.right = Math.max(blob.right, run.right);
    blob.bottom = run.y + 1;
    blob.area += run.right - run.left;
    blob.runs.push(run);
  });
  return blobs;
}

/** The height of the page's usual letter. Taller blobs count for more, or specks would outvote the print. */
export function usualHeight(blobs: Blob[]) {
  const shaped = blobs.filter(
    (blob) =>
      heightOf(blob) >= LEAST_LETTER && widthOf(blob) < 3 * heightOf(blob) && heightOf(blob) < 5 * widthOf(blob),
  );
  const heights = shaped.map(heightOf);
  const cap = 3 * quantile(heights, 0.9);
  heights.sort((a, b) => a - b);
  let rest = heights.reduce((sum, height) => sum + Math.min(height, cap), 0) / 2;
  return heights.find((height) => (rest -= Math.min(height, cap)) <= 0) ?? LEAST_LETTER;
}

/** Takes underlines and the rules of tables out of the blobs, which frees the letters that touch them. */
export function withoutRules(blobs: Blob[], letter: number) {
  const rules: Run[] = [];
  const freed = blobs.flatMap((blob) => {
    if (widthOf(blob) < 3.5 * letter) return blob;
    const shortest = Math.max(3 * letter, widthOf(blob) > 12 * letter ? 0 : 1.5 * heightOf(blob));
    const rest = blob.runs.filter((run) => run.right - run.left < shortest || !rules.push(run));
    return rest.length === blob.runs.length ? blob : connect(rest);
  });
  return { blobs: freed, rules };
}
