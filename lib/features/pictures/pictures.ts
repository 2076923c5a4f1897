import { queryOptions } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import type { Rect } from '@/lib/model/geometry';
import { sizeOf, type Page } from '@/lib/model/page';
import { files } from '@/lib/platform/files';
import { callEngine } from '../engine/callEngine';
import { storedOnce } from './layers';

/** Budgets in pixels, so that a long receipt costs no more than a letter. */
const PIXELS = { thumbnail: 60_000, screen: 3_000_000 };

export type PictureSize = keyof typeof PIXELS;

export function pictureWidth(page: Page, size: PictureSize) {
  const { width, height } = sizeOf(page);
  return Math.max(1, Math.round(Math.sqrt((PIXELS[size] * width) / height)));
}

function render({ source }: Page, part: { width: number; region?: Rect<'page'> }, signal?: AbortSignal) {
  const options = { affinity: source.file, signal };
  return source.kind === 'photo'
    ? callEngine('renderPhotoPage', { source, ...part }, options)
    : callEngine('renderPdfPage', { source, ...part }, { ...options, pinned: true });
}

/** The address of a page's picture, without its markup. It is made on first need and kept. */
export async function pictureUri(page: Page, size: PictureSize, signal?: AbortSignal) {
  const name = await storedOnce(page, {}, `${size}.jpg`, () =>
    render(page, { width: pictureWidth(page, size) }, signal),
  );
  return files.uri(name);
}

export const pictureQuery = (page: Page, size: PictureSize) =>
  queryOptions({ queryKey: ['picture', page.revision, size], queryFn: ({ signal }) => pictureUri(page, size, signal) });

/** A part of a page at the sharpness of a zoomed screen. It is not kept. */
export const detailQuery = (page: Page, region: Rect<'page'>, width: number) =>
  queryOptions({
    queryKey: ['detail', page.revision, region, width],
    gcTime: 0,
    async queryFn({ signal }) {
      const jpeg = await render(page, { width, region }, signal);
      return { region, revision: page.revision, uri: `data:image/jpeg;base64,${fromByteArray(jpeg)}` };
    },
  });
