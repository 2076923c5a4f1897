import { centreOf, clamp, cornersOf, inflate, type Point, type Rect } from '@/lib/model/geometry';
import { boxOf, followed, kindOf } from '@/lib/model/markup';
import { fitted, isNote, type Note } from '@/lib/model/markup/kinds/note';
import { shift, stretch } from '@/lib/model/markup/motion';
import { innerSize, pointIn } from '@/lib/model/markup/text/turnedBox';
import type { Markup } from '@/lib/model/markup/types';

type Vector = Point<'page'>;

export interface Handle {
  role: 'corner' | 'wrap';
  point: Point<'page'>;
  /** The markup after this handle is dragged that far. */
  pull(by: Vector): Markup;
}

/** In screen points. */
const FRAME_GAP = 6;
const WRAP_GAP = 20;
/** In page points. */
const LEAST_SIDE = 3;
const LEAST_DIAGONAL = 8;

export const frameAround = (markup: Markup, scale: number) => inflate(boxOf(markup), FRAME_GAP / scale);

/** Moves it as far as the page allows. What already reaches over an edge goes no further over it. */
export function movedWithin<M extends Markup>(markup: M, by: Vector, page: Rect<'page'>) {
  const { x, y, width, height } = boxOf(markup);
  const byX = clamp(by.x, Math.min(0, -x), Math.max(0, page.width - x - width));
  const byY = clamp(by.y, Math.min(0, -y), Math.max(0, page.height - y - height));
  return byX === 0 && byY === 0 ? markup : followed(markup, shift(byX, byY));
}

/** Shifts it until all of it is on the page. Of one that is too large, the start shows. */
export function broughtOnto<M extends Markup>(markup: M, page: Rect<'page'>) {
  const { x, y, width, height } = boxOf(markup);
  const [byX, byY] = [
    Math.max(-x, Math.min(0, page.width - x - width)),
    Math.max(-y, Math.min(0, page.height - y - height)),
  ];
  return byX === 0 && byY === 0 ? markup : followed(markup, shift(byX, byY));
}

function resized(markup: Markup, corner: Vector, anchor: Vector, by: Vector) {
  const [spanX, spanY] = [corner.x - anchor.x, corner.y - anchor.y];
  if (kindOf(markup).resizing === 'free') {
    const factor = (span: number, pulled: number) => Math.max(LEAST_SIDE / Math.abs(span), 1 + pulled / span);
    return followed(markup, stretch(anchor, factor(spanX, by.x), factor(spanY, by.y)));
  }
  const diagonal = Math.hypot(spanX, spanY);
  const factor = 1 + (by.x * spanX + by.y * spanY) / diagonal ** 2;
  const least = 'fontSize' in markup ? LEAST_SIDE / markup.fontSize : LEAST_DIAGONAL / diagonal;
  return followed(markup, stretch(anchor, Math.max(Math.min(1, least), factor)));
}

function wrapHandle(note: Note, scale: number): Handle {
  const { width, height } = innerSize(note);
  const [centre, ahead] = [centreOf(note.rect), pointIn(note, width / 2 + 1, height / 2)];
  return {
    role: 'wrap',
    point: pointIn(note, width + WRAP_GAP / scale, height / 2),
    pull: (by) =>
      fitted(note, Math.max(2 * note.fontSize, width + by.x * (ahead.x - centre.x) + by.y * (ahead.y - centre.y))),
  };
}

export function handlesOf(markup: Markup, scale: number): Handle[] {
  const corners = cornersOf(boxOf(markup));
  const handles = cornersOf(frameAround(markup, scale)).map((point, i): Handle => ({
    role: 'corner',
    point,
    pull: (by) => resized(markup, corners[i], corners[(i + 2) % 4], by),
  }));
  return isNote(markup) && markup.content.trim().includes(' ') ? [...handles, wrapHandle(markup, scale)] : handles;
}
