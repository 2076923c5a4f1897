import { centreOf, contains, type Point, type Rect, type Size } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import { PAGE_GAP, slotAt, toPage, toScreen, type Slot } from './columnLayout';
import type { CameraControls } from './useCamera';

/** What a screen or a tool may ask of the column of pages. Every answer is for the camera as it is this instant. */
export function createSurface(slots: Slot[], camera: CameraControls, viewport: Size) {
  const byId = new Map(slots.map((slot) => [slot.page.id, slot]));
  const slotOf = (page: Pick<Page, 'id'>) => byId.get(page.id) ?? slots[0];
  const screen = { x: 0, y: 0, ...viewport };

  return {
    viewport,
    /** The page nearest to a point of the viewport. */
    pageAt(at: Point<'screen'>) {
      const { y, zoom } = camera.now();
      return slotAt(slots, (at.y - y) / zoom)?.page;
    },
    toPage: (page: Page, at: Point<'screen'>) => toPage(slotOf(page), camera.now(), at),
    toScreen: (page: Page, point: Point<'page'>) => toScreen(slotOf(page), camera.now(), point),
    /** Screen points a page point. */
    scaleOf: (page: Page) => slotOf(page).scale * camera.now().zoom,
    zoom: () => camera.now().zoom,
    zoomBy: (factor: number, about: Point<'screen'> = centreOf(screen)) => camera.zoomBy(factor, about),
    panBy: camera.panBy,
    /** Keeps the pages from following the finger until the next press. */
    holdStill: () => camera.hold(true),
    showPage(page: Pick<Page, 'id'>) {
      const now = camera.now();
      camera.moveTo({ ...now, y: PAGE_GAP - slotOf(page).y * now.zoom });
    },
    /** Brings a part of a page into the middle of `clear`, unless it is in there already. */
    reveal(page: Pick<Page, 'id'>, rect: Rect<'page'>, clear: Rect<'screen'> = screen) {
      const place = (point: Point<'page'>) => toScreen(slotOf(page), camera.now(), point);
      if (contains(clear, place(rect)) && contains(clear, place({ x: rect.x + rect.width, y: rect.y + rect.height })))
        return;
      const [from, to] = [place(centreOf(rect)), centreOf(clear)];
      camera.panBy(to.x - from.x, to.y - from.y);
    },
  };
}

export type Surface = ReturnType<typeof createSurface>;
