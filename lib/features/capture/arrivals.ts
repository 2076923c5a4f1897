import pLimit from 'p-limit';
import { create } from 'zustand';
import type { Page } from '@/lib/model/page';
import type { PhotoRequest } from '@/lib/model/photoRequest';
import { Problem } from '@/lib/model/problem';
import { files } from '@/lib/platform/files';
import type { PhotoFile } from '@/lib/platform/photoPicker/types';
import { reportRefusals } from '../notices/refusals';
import { framePhoto } from '../photo/framePhoto';
import { storePage } from './storePage';
import { dropPhoto, holdPhoto, readWaitingPhotos } from './waitingPhotos';

/** Room for a page's pictures and words, and for the database to record them. */
const SPARE_BYTES = 30_000_000;

const [storing, framing] = [pLimit(1), pLimit(2)];
let lastInLine: Promise<unknown> = Promise.resolve();
let discarding = new AbortController();

/** How many photos are on their way to becoming pages. */
export const useArrivals = create<{ waiting: number }>(() => ({ waiting: 0 }));

const countArrivals = (change: number) => useArrivals.setState(({ waiting }) => ({ waiting: waiting + change }));

export async function requireSpace() {
  if ((await files.freeBytes()) < SPARE_BYTES) throw new Problem('common.notEnoughSpace');
}

/** For one photo: a check that fails once the draft that it was meant for has been discarded. */
function checkerFor({ documentId }: PhotoRequest) {
  const { signal } = discarding;
  return () => {
    if (!documentId && signal.aborted) throw new Problem('common.cancelled');
  };
}

/** Photos are worked on side by side, and become pages in the order that they were handed in. */
function becomePage(held: Promise<string>, request: PhotoRequest): Promise<Page> {
  const requireWanted = checkerFor(request);
  countArrivals(1);
  const framed = held.then((file) => framing(() => (requireWanted(), framePhoto(file, request))));
  const arrival = Promise.allSettled([lastInLine, framed])
    .then(async () => {
      const file = await held;
      try {
        return await storePage(await framed, request);
      } catch (error) {
        await dropPhoto(file);
        throw error;
      }
    })
    .finally(() => countArrivals(-1));
  lastInLine = arrival.catch(() => {});
  return arrival;
}

/** Stores a photo at once, and resolves to the page that it becomes. */
export function addPhoto(photo: PhotoFile, options: Omit<PhotoRequest, 'name'>) {
  const request = { ...options, name: photo.name };
  const requireWanted = checkerFor(request);
  const held = storing(async () => {
    requireWanted();
    await requireSpace();
    return holdPhoto(await photo.read(), request);
  });
  return becomePage(held.finally(photo.release), request);
}

/** Takes up the photos that were still waiting when the app last stopped. */
export async function resumeArrivals() {
  const waiting = await readWaitingPhotos();
  const arrivals = waiting.map(({ file, request }) => becomePage(Promise.resolve(file), request));
  const requests = waiting.map(({ request }) => request);
  void Promise.allSettled(arrivals).then((outcomes) => reportRefusals(requests, outcomes));
}

/** Resolves once every photo handed in so far has become a page or been refused. */
export const allArrived = () => lastInLine;

/** Drops the photos that still wait for the draft. */
export function cancelDraftArrivals() {
  discarding.abort();
  discarding = new AbortController();
  return allArrived();
}
