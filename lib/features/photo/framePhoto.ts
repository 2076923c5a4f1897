import { WHOLE_PHOTO } from '@/lib/model/frame';
import type { PhotoSource } from '@/lib/model/page';
import type { Framing } from '@/lib/model/photoRequest';
import { callEngine } from '../engine/callEngine';
import { findUpright } from '../reading/findUpright';
import { defaultFilterSetting } from '../settings/settings';
import { turnedFrame, withCurve } from './framing';

/** Finds the page in a stored photo, and stands it upright. */
export async function framePhoto(file: string, { mode, asIs = false }: Framing): Promise<PhotoSource> {
  const crop = asIs ? WHOLE_PHOTO : undefined;
  const found = await callEngine('inspectPhoto', { file, mode, crop }, { affinity: file });
  const filter = defaultFilterSetting.get();
  const source: PhotoSource = { kind: 'photo', file, mode, ...found, turnIsSettled: asIs, filter, cleanup: [] };
  return asIs ? source : withCurve({ ...source, frame: turnedFrame(source.frame, await findUpright(source)) });
}
