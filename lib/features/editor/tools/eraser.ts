import { isHit } from '@/lib/model/markup';
import { pointsBetween } from '@/lib/model/markup/paths';
import { reachOf, type Contact, type Tool } from './tool';

/** Takes whole strokes and highlights. It never touches text, signatures or redactions. */
export const eraser: Tool = ({ session, preview }, press) => {
  const reach = reachOf(press) * 0.6;
  let left = session.on(press.page.id).filter(({ kind }) => kind === 'ink' || kind === 'highlight');
  let erased: string[] = [];
  let last = press.point;

  function move({ point }: Contact) {
    const trail = pointsBetween(last, point, reach);
    const hit = left.filter((markup) => trail.some((each) => isHit(markup, each, reach)));
    last = point;
    if (hit.length === 0) return;
    left = left.filter((markup) => !hit.includes(markup));
    erased = [...erased, ...hit.map(({ id }) => id)];
    preview.setState({ hiddenIds: erased });
  }

  move(press);
  return { name: 'erasing', holdsPage: true, move, release: () => session.edit({ remove: erased }) };
};
