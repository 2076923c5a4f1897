import type { Turn } from '@/lib/model/geometry';
import { cameraPainter } from './cameraTexture';

const { nativeCamera } = globalThis as any;
const read = (turn: Turn) => cameraPainter(nativeCamera.createGl(), {}, 2).read({ width: 2, height: 2 }, turn);

// A phone turned anticlockwise has its right edge up, so what lay at its top right is at the screen's top left.
test.each<[Turn, number[]]>([
  [0, [1, 2, 3, 4]],
  [1, [2, 4, 1, 3]],
  [2, [4, 3, 2, 1]],
  [3, [3, 1, 4, 2]],
])('after %i quarter turns a frame is upright and not mirrored', (turn, greens) => {
  nativeCamera.scene = { width: 2, height: 2, rgba: [1, 2, 3, 4].flatMap((green) => [0, green, 0, 255]) };
  expect([...read(turn)!.rgba].filter((_, i) => i % 4 === 1)).toEqual(greens);
});

test('an empty texture is no frame', () => {
  nativeCamera.scene = { width: 1, height: 1, rgba: [0, 0, 0, 255] };
  expect(read(0)).toBeNull();
});
