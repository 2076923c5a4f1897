import pLimit from 'p-limit';
import { create } from 'zustand';
import type { CaptureMode, Page } from '@/lib/model/page';
import { Problem } from '@/lib/model/problem';
import { files } from '@/lib/platform/files';
import type { PhotoFile } from '@/lib/platform/photoPicker/types';
import { importPhoto } from '../photo/importPhoto';
import { defaultFilterSetting } from '../settings/settings';
import { storePage, type Destination } from './storePage';

/** Room for a page's pictures and words, and for the database to record them. */
const SPARE_BYTES = 30_000_000;

const atOnce = pLimit(2);
let lastInLine: Promise<unknown> = Promise.resolve();
let discarding = new AbortController();

/** How many photos are on their way to becoming pages. */
export const useArrivals = create<{ waiting: number }>(() => ({ waiting: 0 }));

const countArrivals = (change: number) => useArrivals.setState(({ waiting }) => ({ waiting: waiting + change }));

export async function requireSpace() {
  if ((await files.freeBytes()) < SPARE_BYTES) throw new Problem('common.notEnoughSpace');
}

async function storePhoto(file: PhotoFile, mode: CaptureMode, signal?: AbortSignal) {
  try {
    if (signal?.aborted) throw new Problem('common.cancelled');
    await requireSpace();
    return { ...(await importPhoto(await file.read(), { mode })), filter: defaultFilterSetting.get() };
  } finally {
    file.release?.();
  }
}

/** Makes a photo a page. Photos are worked on side by side, and become pages in the order that they were handed in. */
export function addPhoto(file: PhotoFile, mode: CaptureMode, destination: Destination): Promise<Page> {
  countArrivals(1);
  const stored = atOnce(storePhoto, file, mode, destination.documentId ? undefined : discarding.signal);
  const arrival = Promise.allSettled([lastInLine, stored])
    .then(async () => {
      const source = await stored;
      return storePage(source, destination).catch(async (error) => {
        await files.remove(source.file);
        throw error;
      });
    })
    .finally(() => countArrivals(-1));
  lastInLine = arrival.catch(() => {});
  return arrival;
}

/** Resolves once every photo handed in so far has become a page or been refused. */
export const allArrived = () => lastInLine;

/** Drops the photos that still wait for the draft. */
export function cancelDraftArrivals() {
  discarding.abort();
  discarding = new AbortController();
  return allArrived();
}
