import type { Rect } from '@/lib/model/geometry';
import { BLACK } from '@/lib/model/markup/kinds/redaction';
import type { Draft, Highlight, Redaction } from '@/lib/model/markup/types';
import { newId } from '@/lib/platform/ids';

export const INK_COLORS = { black: BLACK, blue: '#1D4ED8', pink: '#EC4899', green: '#059669', red: '#DC2626' };
export const HIGHLIGHT_COLORS = {
  yellow: '#FFE000',
  green: '#3DEB6B',
  blue: '#38BDF8',
  pink: '#FF6FB5',
  orange: '#FF9A1F',
};

let latest = 0;

/** Gives a draft its id, and a place above everything made before it. */
export function created<D extends Draft>(draft: D) {
  latest = Math.max(latest + 1, Date.now());
  return { ...draft, id: newId(), createdAt: latest };
}

export const redactionOf = (pageId: string, rect: Rect<'page'>): Draft<Redaction> => ({
  kind: 'redaction',
  pageId,
  color: BLACK,
  rect,
});

export const highlightOf = (pageId: string, rects: Rect<'page'>[], color: string): Draft<Highlight> => ({
  kind: 'highlight',
  pageId,
  color,
  rects,
  points: [],
  width: 0,
});
