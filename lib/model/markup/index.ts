import { contains, inflate, unionOf, type Point } from '../geometry';
import { formFill } from './kinds/formFill';
import { highlight } from './kinds/highlight';
import { ink } from './kinds/ink';
import { LAYERS, type Kind } from './kinds/kind';
import { note } from './kinds/note';
import { redaction } from './kinds/redaction';
import { signature } from './kinds/signature';
import type { Motion } from './motion';
import type { Markup } from './types';

const KINDS = { ink, highlight, text: note, signature, redaction, formFill };

export const kindOf = (markup: Pick<Markup, 'kind'>) => KINDS[markup.kind] as Kind<Markup>;

/** Markups never change in place, so what is worked out for one holds for as long as it lives. */
function remembered<T>(workOut: (markup: Markup) => T) {
  const known = new WeakMap<Markup, T>();
  return (markup: Markup) => {
    if (!known.has(markup)) known.set(markup, workOut(markup));
    return known.get(markup)!;
  };
}

export const shapesOf = remembered((markup) => kindOf(markup).shapes(markup));

export const boxOf = remembered(
  (markup) => kindOf(markup).box?.(markup) ?? unionOf(shapesOf(markup).map(({ bounds }) => bounds)),
);

export const isHit = (markup: Markup, point: Point<'page'>, reach: number) =>
  contains(inflate(boxOf(markup), reach), point) && (kindOf(markup).isHit?.(markup, point, reach) ?? true);

export const followed = <M extends Markup>(markup: M, motion: Motion) => kindOf(markup).follow(markup, motion) as M;

const depthOf = (markup: Markup) => LAYERS.indexOf(kindOf(markup).layer);

/** Bottom to top: highlights, ink, lettering, redactions. */
export const byStacking = (a: Markup, b: Markup) =>
  depthOf(a) - depthOf(b) || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
