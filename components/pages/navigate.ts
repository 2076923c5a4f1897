import type { Page } from '@/lib/model/page';
import type { KeyPress } from '@/lib/platform/desktopInput/types';
import type { Surface } from './surface';

const ARROW_STEP = 60;
const ZOOM_STEP = 1.25;

/** Scrolls or zooms for a key. False for a key that does neither. */
export function navigate(surface: Surface, { key, command }: KeyPress, pages: Page[]) {
  const screenful = surface.viewport.height * 0.9;
  const moves: Record<string, () => void> = command
    ? {
        '+': () => surface.zoomBy(ZOOM_STEP),
        '=': () => surface.zoomBy(ZOOM_STEP),
        '-': () => surface.zoomBy(1 / ZOOM_STEP),
        0: () => surface.zoomBy(1 / surface.zoom()),
      }
    : {
        ArrowUp: () => surface.panBy(0, ARROW_STEP),
        ArrowDown: () => surface.panBy(0, -ARROW_STEP),
        ArrowLeft: () => surface.panBy(ARROW_STEP, 0),
        ArrowRight: () => surface.panBy(-ARROW_STEP, 0),
        PageUp: () => surface.panBy(0, screenful),
        PageDown: () => surface.panBy(0, -screenful),
        Home: () => surface.showPage(pages[0]),
        End: () => surface.showPage(pages[pages.length - 1]),
      };
  moves[key]?.();
  return key in moves;
}
