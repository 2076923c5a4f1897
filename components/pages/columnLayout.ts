import { inflate, intersectionOf, type Point, type Rect, type Size } from '@/lib/model/geometry';
import { sizeOf, type Page } from '@/lib/model/page';

export const PAGE_GAP = 12;
/** Screen points a page point before zooming, so that a receipt does not fill a desktop's width. */
const LARGEST_FIT = 1.5;
/** How far past the viewport pages are drawn, as a share of it, so that a pan shows no gap. */
export const OVERSCAN = 0.25;

/** A page's place in the column before zooming. */
export interface Slot extends Rect<'screen'> {
  page: Page;
  scale: number;
}

/** A point of the column shows at `point × zoom + (x, y)`. */
export interface Camera extends Point<'screen'> {
  zoom: number;
}

/** A page as it is drawn now. */
export interface PageView {
  page: Page;
  /** Screen points a page point. */
  scale: number;
  /** The part worth drawing: all of the page, or little more than the viewport once zoomed in. */
  window: Rect<'page'>;
}

export function layOutColumn(pages: Page[], width: number) {
  let y = PAGE_GAP;
  const slots = pages.map((page): Slot => {
    const size = sizeOf(page);
    const scale = Math.min(LARGEST_FIT, (width - 2 * PAGE_GAP) / size.width);
    const slot = {
      page,
      scale,
      x: (width - size.width * scale) / 2,
      y,
      width: size.width * scale,
      height: size.height * scale,
    };
    y += slot.height + PAGE_GAP;
    return slot;
  });
  return { slots, height: y };
}

/** The slot at this height of the column, or the nearest. */
export const slotAt = (slots: Slot[], y: number): Slot | undefined =>
  slots.find((slot) => y < slot.y + slot.height + PAGE_GAP / 2) ?? slots.at(-1);

export const toPage = (slot: Slot, { x, y, zoom }: Camera, at: Point<'screen'>): Point<'page'> => ({
  x: ((at.x - x) / zoom - slot.x) / slot.scale,
  y: ((at.y - y) / zoom - slot.y) / slot.scale,
});

export const toScreen = (slot: Slot, { x, y, zoom }: Camera, point: Point<'page'>): Point<'screen'> => ({
  x: (point.x * slot.scale + slot.x) * zoom + x,
  y: (point.y * slot.scale + slot.y) * zoom + y,
});

/** Null for a page that is too far away to draw. */
export function viewOf(slot: Slot, camera: Camera, viewport: Size): PageView | null {
  const scale = slot.scale * camera.zoom;
  const seen = {
    ...toPage(slot, camera, { x: 0, y: 0 }),
    width: viewport.width / scale,
    height: viewport.height / scale,
  };
  const whole = { x: 0, y: 0, ...sizeOf(slot.page) };
  const isSmall = whole.width * whole.height <= 2.5 * seen.width * seen.height;
  const near = isSmall
    ? inflate(seen, seen.width, seen.height)
    : inflate(seen, seen.width * OVERSCAN, seen.height * OVERSCAN);
  const part = intersectionOf(whole, near);
  return part && { page: slot.page, scale, window: isSmall ? whole : part };
}
