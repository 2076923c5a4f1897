import type { DesktopInput } from './types';

const LINE_HEIGHT = 32;

export const desktopInput = {
  onKey(listener) {
    function hear(event: KeyboardEvent) {
      const target = event.target as Element;
      if (event.defaultPrevented || target.closest('input, textarea, [aria-modal="true"]')) return;
      const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
      if (listener({ key, command: event.ctrlKey || event.metaKey, shift: event.shiftKey })) event.preventDefault();
    }
    document.addEventListener('keydown', hear);
    return () => document.removeEventListener('keydown', hear);
  },
  onWheel(view, listener) {
    const element = view as unknown as HTMLElement;
    function hear(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT;
      listener({
        at: { x: event.clientX - left, y: event.clientY - top },
        by: { x: event.deltaX * unit, y: event.deltaY * unit },
        zooms: event.ctrlKey || event.metaKey,
      });
    }
    element.addEventListener('wheel', hear, { passive: false });
    return () => element.removeEventListener('wheel', hear);
  },
} satisfies DesktopInput;
