import { addTurns, type Turn } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';
import { recogniser } from '@/lib/platform/recogniser';
import { callEngine } from '../engine/callEngine';
import { ocrLanguages } from '../settings/language';

/** The frame's turn at which the page's print looks upright. Recognition may still correct it. */
export async function findUpright(source: PhotoSource): Promise<Turn> {
  recogniser.warm(ocrLanguages());
  return addTurns(source.frame.turn, await callEngine('findUprightTurn', { source }, { affinity: source.file }));
}
