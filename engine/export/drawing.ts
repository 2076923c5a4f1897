import type { PDFContext, PDFObject, PDFRef } from '@cantoo/pdf-lib';
import type { Point, Turn } from '@/lib/model/geometry';
import { turnPoint } from './text/wordLayout';

type ResourceKind = 'Font' | 'XObject' | 'ExtGState';

/** PDF has no exponents, and a hundredth of a point is finer than any printer. */
export const numbers = (...values: number[]) => values.map((value) => Math.round(value * 100) / 100).join(' ');

const transform = (matrix: readonly number[]) => `${matrix.map((value) => +value.toFixed(5)).join(' ')} cm`;

/** Puts text upright, or turned, in a space whose y runs down. */
export function textMatrix(origin: Point<'page'>, turn: Turn) {
  const [along, up] = [turnPoint({ x: 1, y: 0 }, turn), turnPoint({ x: 0, y: -1 }, turn)];
  return `${numbers(along.x, along.y, up.x, up.y, origin.x, origin.y)} Tm`;
}

export const channelsOf = (color: string) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

export const fillColor = (color: string) =>
  `${channelsOf(color)
    .map((channel) => +(channel / 255).toFixed(3))
    .join(' ')} rg`;

/** Content operators with the resources that they name. It becomes a form, so no name can clash with a page's own. */
export class Drawing {
  private readonly operators: string[] = [];
  private readonly resources: Partial<Record<ResourceKind, Record<string, PDFObject>>> = {};

  constructor(readonly objects: PDFContext) {}

  get isEmpty() {
    return this.operators.length === 0;
  }

  add(...operators: string[]) {
    this.operators.push(...operators);
  }

  /** The name by which operators reach the resource. */
  use(kind: ResourceKind, resource: PDFObject) {
    const named = (this.resources[kind] ??= {});
    const names = Object.keys(named);
    const name = names.find((known) => named[known] === resource) ?? `${kind[0]}${names.length}`;
    named[name] = resource;
    return `/${name}`;
  }

  /** `matrix` takes what was drawn into the space of `box`, which is [left, bottom, right, top]. */
  toForm(matrix: readonly number[], box: number[]) {
    return this.register([transform(matrix), ...this.operators], box);
  }

  /** A widget's appearance, over `ground`. The tag shows a reader what to replace when the field is edited. */
  toAppearance(matrix: readonly number[], [left, bottom, right, top]: number[], ground: string) {
    const toCorner = transform([1, 0, 0, 1, -left, -bottom]);
    const operators = ['q', toCorner, ground, 'Q /Tx BMC q', toCorner, transform(matrix), ...this.operators, 'Q EMC'];
    return this.register(operators, [0, 0, right - left, top - bottom]);
  }

  private register(operators: string[], box: number[]): PDFRef {
    const entries = { Type: 'XObject', Subtype: 'Form', BBox: box, Resources: this.resources };
    return this.objects.register(this.objects.flateStream(operators.join('\n'), entries));
  }
}
