import { turnedSize, type Frame } from '@/lib/model/frame';
import { addTurns, type Quad } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { callEngine } from '../engine/callEngine';

export const turnedFrame = (frame: Frame, quarters: number): Frame => ({
  ...frame,
  turn: addTurns(frame.turn, quarters),
  size: turnedSize(frame.size, quarters),
});

/** The page turned clockwise by so many quarters. Nothing turns it by itself afterwards. */
export const turned = (source: PhotoSource, quarters: number): PhotoSource => ({
  ...source,
  frame: turnedFrame(source.frame, quarters),
  turnIsSettled: true,
});

/** In Book mode, the upright page with its lines of text straightened. */
export async function withCurve(source: PhotoSource): Promise<PhotoSource> {
  const curve = source.mode === 'book' && (await callEngine('findCurve', { source }, { affinity: source.file }));
  return curve ? { ...source, frame: { ...source.frame, curve } } : source;
}

/** The page cut anew, with its size worked out again. Its turn stays. */
export async function recrop(source: PhotoSource, crop: Quad<'photo'>): Promise<PhotoSource> {
  const { file, mode } = source;
  const { frame } = await callEngine('inspectPhoto', { file, mode, crop }, { affinity: file });
  return withCurve({ ...source, frame: turnedFrame(frame, source.frame.turn) });
}
