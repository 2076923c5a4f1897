import { pageToPhoto } from './frame';
import { clamp, type Point } from './geometry';
import type { CleanupStroke, PhotoSource } from './page';
import type { Word } from './word';

/** Whether a point lies under the brush. `aspect` is the photo's height over its width. */
export function isBrushed({ x, y }: Point<'photo'>, { points, radius }: CleanupStroke, aspect: number) {
  return points.some((to, i) => {
    const from = points[Math.max(0, i - 1)];
    const [alongX, alongY] = [to.x - from.x, (to.y - from.y) * aspect];
    const [offX, offY] = [x - from.x, (y - from.y) * aspect];
    const share = clamp((offX * alongX + offY * alongY) / (alongX ** 2 + alongY ** 2 || 1), 0, 1);
    return (offX - share * alongX) ** 2 + (offY - share * alongY) ** 2 <= radius ** 2;
  });
}

const ACROSS = [0.25, 0.5, 0.75];

/** Whether the brush has taken most of any one character of the word, after which the text would not match the page. */
export function isErased({ text, box, turn = 0 }: Word, { cleanup, frame, pixels }: PhotoSource) {
  if (cleanup.length === 0) return false;
  const toPhoto = pageToPhoto(frame);
  const isGone = (along: number, across: number) => {
    const [u, v] = turn % 2 === 0 ? [along, across] : [across, along];
    const point = toPhoto({ x: box.x + u * box.width, y: box.y + v * box.height });
    return cleanup.some((stroke) => isBrushed(point, stroke, pixels.height / pixels.width));
  };
  return [...text].some((_, i, all) => ACROSS.filter((across) => isGone((i + 0.5) / all.length, across)).length >= 2);
}
