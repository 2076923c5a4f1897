import { boundsOf, centreOf, contains, cornersOf, type Point, type Rect, type Size } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import { PAGE_GAP, slotAt, toPage, toScreen, type Slot } from './columnLayout';
import { ZOOM, type CameraControls } from './useCamera';

/** The least shift that brings a span into another. Of one that is too long, the start shows. */
const shiftInto = (start: number, length: number, low: number, room: number) =>
  Math.max(low - start, Math.min(0, low + room - start - length));

/** What a screen or a tool may ask of the column of pages. Every answer is for the camera as it is this instant. */
export function createSurface(slots: Slot[], camera: CameraControls, viewport: Size) {
  const byId = new Map(slots.map((slot) => [slot.page.id, slot]));
  const slotOf = (page: Pick<Page, 'id'>) => byId.get(page.id) ?? slots[0];
  const screen = { x: 0, y: 0, ...viewport };

  return {
    viewport,
    slotOf,
    /** The camera's shared values, for views that follow it on the UI thread. */
    live: camera.live,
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
    /** Glides no further than it takes to show a part of a page within `clear`, at `leastScale` or more. */
    keepInView(page: Pick<Page, 'id'>, rect: Rect<'page'>, clear: Rect<'screen'>, leastScale = 0) {
      const [slot, from] = [slotOf(page), camera.heading() ?? camera.now()];
      const zoom = Math.max(from.zoom, Math.min(ZOOM.most, leastScale / slot.scale));
      const [pivot, ratio] = [toScreen(slot, from, centreOf(rect)), zoom / from.zoom];
      const zoomed = { x: pivot.x - (pivot.x - from.x) * ratio, y: pivot.y - (pivot.y - from.y) * ratio, zoom };
      const seen = boundsOf(cornersOf(rect).map((corner) => toScreen(slot, zoomed, corner)));
      const byX = shiftInto(seen.x, seen.width, clear.x, clear.width);
      const byY = shiftInto(seen.y, seen.height, clear.y, clear.height);
      if (ratio > 1 || Math.hypot(byX, byY) > 0.5) camera.glideTo({ x: zoomed.x + byX, y: zoomed.y + byY, zoom });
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
