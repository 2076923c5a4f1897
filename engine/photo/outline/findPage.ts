import type { Raster } from '@/engine/raster';
import { clamp, distance, mapQuad, type Quad } from '@/lib/model/geometry';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import { thumbnailOf } from '../planes';
import { findCandidates } from './candidates';
import { judgeOf } from './judge';
import { refine } from './refine';
import { sceneOf, type Scene } from './scene';
import { straight, trace } from './trace';

const SCENE_SIDE = 360;
/** How many candidates are weighed in a photo, and in a frame of the live preview. */
const EFFORT = { still: 30, live: 6 };
/** A crop whose corners all lie this near the photo's own would only resample it. */
const NEARLY_WHOLE = 0.04;

/** A flatbed or a screenshot has pure white, or pure white and black, along most of its border, which no camera gives. */
function isScanned({ width, height, light }: Scene) {
  const border = [
    ...Array.from({ length: width }, (_, x) => [2 * width + x, (height - 3) * width + x]),
    ...Array.from({ length: height }, (_, y) => [y * width + 2, y * width + width - 3]),
  ].flat();
  const shareOf = (is: (level: number) => boolean) => border.filter((at) => is(light[at])).length / border.length;
  const [white, black] = [shareOf((level) => level >= 248), shareOf((level) => level <= 2)];
  return white > 0.6 || (white > 0.3 && white + black > 0.85);
}

/** The page's corners, or null where keeping the whole frame is safer: cutting off text is the worst outcome. */
export function findPage(photo: Raster, effort: keyof typeof EFFORT = 'still'): Quad<'photo'> | null {
  const scene = sceneOf(thumbnailOf(photo, SCENE_SIDE));
  if (isScanned(scene)) return null;
  const scoreOf = judgeOf(scene);
  const [best] = findCandidates(scene, EFFORT[effort])
    .flatMap((candidate) => [straight(candidate), trace(scene, candidate) ?? []].flat())
    .map((outline) => ({ outline, score: scoreOf(outline) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  if (!best) return null;
  const crop = mapQuad<'pixel', 'photo'>(refine(photo, scene, best.outline), ({ x, y }) => ({
    x: clamp(x / photo.width, 0, 1),
    y: clamp(y / photo.height, 0, 1),
  }));
  return crop.every((corner, i) => distance(corner, WHOLE_PHOTO[i]) < NEARLY_WHOLE) ? null : crop;
}
