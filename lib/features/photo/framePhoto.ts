import type { Bytes } from '@/lib/model/bytes';
import { WHOLE_PHOTO } from '@/lib/model/frame';
import type { CaptureMode, PhotoSource } from '@/lib/model/page';
import { describePhoto } from '@/lib/model/photoFile';
import { files } from '@/lib/platform/files';
import { callEngine } from '../engine/callEngine';
import { findUpright } from '../reading/findUpright';
import { storeSource } from '../storage/storedFiles';
import { turnedFrame, withCurve } from './framing';

export interface ImportOptions {
  mode: CaptureMode;
  /** Keep the whole frame, unturned. */
  asIs?: boolean;
}

/** Stores a photo and finds its page. A photo that is refused leaves no file. */
export async function importPhoto(bytes: Bytes, { mode, asIs = false }: ImportOptions): Promise<PhotoSource> {
  describePhoto(bytes);
  const file = await storeSource(bytes, 'photo');
  try {
    const found = await callEngine(
      'inspectPhoto',
      { file, mode, crop: asIs ? WHOLE_PHOTO : undefined },
      { affinity: file },
    );
    const source: PhotoSource = {
      kind: 'photo',
      file,
      mode,
      ...found,
      turnIsSettled: asIs,
      filter: 'colour',
      cleanup: [],
    };
    return asIs ? source : await withCurve({ ...source, frame: turnedFrame(source.frame, await findUpright(source)) });
  } catch (error) {
    await files.remove(file);
    throw error;
  }
}
