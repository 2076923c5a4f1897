import { centreOf, contains, distance, inflate, type Point } from '@/lib/model/geometry';
import { byStacking, isHit } from '@/lib/model/markup';
import { belongsToField } from '@/lib/model/markup/kinds/formFill';
import type { Markup } from '@/lib/model/markup/types';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { select, selectionOf, type Editor } from '../editorState';
import { frameAround, handlesOf, movedWithin } from '../handles';
import { pointing, reachOf, type Contact, type Doing } from './tool';

/** In screen points: half a touch target. */
const HANDLE_REACH = { finger: 22, stylus: 14, mouse: 10 };

/** The topmost markup right under the pointer, or else the topmost within its reach. */
export function markupAt(
  { session }: Editor,
  press: Contact,
  accepts: (markup: Markup) => boolean,
  reach = reachOf(press),
) {
  const near = session
    .on(press.page.id)
    .filter((markup) => accepts(markup) && !belongsToField(markup) && isHit(markup, press.point, reach))
    .sort((a, b) => byStacking(b, a));
  return near.find((markup) => isHit(markup, press.point, 0)) ?? near.at(0);
}

function dragging(
  name: 'moving' | 'resizing',
  { session, preview }: Editor,
  press: Contact,
  markup: Markup,
  dragged: (markup: Markup, by: Point<'page'>) => Markup,
): Doing {
  const hiddenIds = [markup.id];
  let by = { x: 0, y: 0 };
  return {
    name,
    holdsPage: true,
    move({ point }) {
      by = { x: point.x - press.point.x, y: point.y - press.point.y };
      preview.setState({ drafts: [dragged(markup, by)], hiddenIds });
    },
    release() {
      // It may have been changed or removed elsewhere during the drag.
      const latest = session.get(markup.id);
      return latest && session.edit({ put: [dragged(latest, by)] });
    },
  };
}

export function moving(editor: Editor, press: Contact, markup: Markup) {
  if (selectionOf(editor) !== markup) select(editor, markup.id);
  return dragging('moving', editor, press, markup, (latest, by) => movedWithin(latest, by, wholeOf(press.page)));
}

/** A press on the selected markup or on one of its handles. Null for a press anywhere else. */
export function grab(editor: Editor, press: Contact, tap: (selected: Markup) => unknown): Doing | null {
  const selected = selectionOf(editor);
  if (selected?.pageId !== press.page.id) return null;
  const frame = frameAround(selected, press.scale);
  const gaps = handlesOf(selected, press.scale).map(({ point }) => distance(point, press.point));
  const gap = Math.min(...gaps);
  // On a small markup the handles would otherwise leave no middle to drag.
  if (gap <= HANDLE_REACH[press.device] / press.scale && gap < 0.6 * distance(centreOf(frame), press.point)) {
    const pulled = (latest: Markup, by: Point<'page'>) =>
      handlesOf(latest, press.scale)[gaps.indexOf(gap)]?.pull(by) ?? latest;
    return pointing(press, { tap() {}, drag: () => dragging('resizing', editor, press, selected, pulled) });
  }
  if (!contains(inflate(frame, reachOf(press) / 2), press.point)) return null;
  return pointing(press, { tap: () => tap(selected), drag: () => moving(editor, press, selected) });
}
