import type { Rect } from '@/lib/model/geometry';

/** The style that puts a view over a part of a page. */
export const placeOnPage = ({ x, y, width, height }: Rect<'page'>, scale: number) =>
  ({ position: 'absolute', left: x * scale, top: y * scale, width: width * scale, height: height * scale }) as const;
