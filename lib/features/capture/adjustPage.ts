import { queryOptions } from '@tanstack/react-query';
import { pageToPhoto } from '@/lib/model/frame';
import type { Point, Quad } from '@/lib/model/geometry';
import { isPhotoPage, type Filter, type Page, type PhotoPage, type PhotoSource } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { callEngine } from '../engine/callEngine';
import { updateDocument } from '../library/documents';
import { revisePhotoPage } from '../library/pages';
import { recrop, turned } from '../photo/framing';
import { requirePro } from '../pro/limits';
import { derivedFile } from '../storage/storedFiles';

/** Enough for the magnifier. */
const CROPPING_SIDE = 2000;

async function adjust(page: Page, revise: (source: PhotoSource) => PhotoSource) {
  await revisePhotoPage(page.id, revise);
  await updateDocument(page.documentId, {});
}

export const rotatePage = (page: PhotoPage) => adjust(page, (source) => turned(source, 1));

export async function filterPages(pages: Page[], filter: Filter) {
  for (const page of pages.filter(isPhotoPage))
    if (page.source.filter !== filter) await adjust(page, (source) => ({ ...source, filter }));
}

export async function cropPage(page: PhotoPage, crop: Quad<'photo'>) {
  const { frame } = await recrop(page.source, crop);
  await adjust(page, (source) => ({ ...source, frame }));
}

/** The crop that the page had before anyone moved it. */
export async function findCrop({ source: { file, mode } }: PhotoPage) {
  return (await callEngine('inspectPhoto', { file, mode }, { affinity: file })).frame.crop;
}

/** The address of the whole photo, for cropping. */
export const photoQuery = (page: PhotoPage) =>
  queryOptions({
    queryKey: ['photo', page.revision],
    async queryFn() {
      const [name, { file }] = [derivedFile(page, 'photo.jpg'), page.source];
      if (!(await files.has(name)))
        await files.write(
          name,
          await callEngine('previewPhoto', { file, longestSide: CROPPING_SIDE }, { affinity: file }),
        );
      return files.uri(name);
    },
  });

/** Stores a stroke of the cleanup brush on the photo, where it stays through any later crop. `radius` is in points. */
export async function brushPage(page: PhotoPage, path: Point<'page'>[], radius: number) {
  requirePro();
  const { frame, pixels } = page.source;
  const toPhoto = pageToPhoto(frame);
  const [centre, rim] = [toPhoto(path[0]), toPhoto({ x: path[0].x + radius, y: path[0].y })];
  const stroke = {
    points: path.map(toPhoto),
    radius: Math.hypot(rim.x - centre.x, ((rim.y - centre.y) * pixels.height) / pixels.width),
  };
  await adjust(page, (source) => ({ ...source, cleanup: [...source.cleanup, stroke] }));
}

/** Needs no Pro: the original must stay within reach after Pro has ended. */
export const undoBrush = (page: PhotoPage, strokes = 1) =>
  adjust(page, (source) => ({ ...source, cleanup: source.cleanup.slice(0, -strokes) }));
