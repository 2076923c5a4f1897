import type { FormField } from '../formField';
import type { Point, Rect, Turn } from '../geometry';

export interface InkPoint extends Point<'page'> {
  /** From 0 to 1. At 0.5 the line has its stroke's width. */
  pressure: number;
}

interface Common {
  id: string;
  pageId: string;
  /** #RRGGBB */
  color: string;
  /** Also the stacking order within its layer. */
  createdAt: number;
}

export interface Ink extends Common {
  kind: 'ink';
  points: InkPoint[];
  width: number;
}

export interface Highlight extends Common {
  kind: 'highlight';
  /** The lines of text that it snapped to, or none if it is freehand. */
  rects: Rect<'page'>[];
  points: Point<'page'>[];
  width: number;
}

export interface TextNote extends Common {
  kind: 'text';
  rect: Rect<'page'>;
  turn: Turn;
  content: string;
  fontSize: number;
}

export interface PlacedSignature extends Common {
  kind: 'signature';
  strokes: InkPoint[][];
  width: number;
  signatureId: string;
}

export interface Redaction extends Common {
  kind: 'redaction';
  rect: Rect<'page'>;
}

export interface FormFill extends Common {
  kind: 'formFill';
  rect: Rect<'page'>;
  turn: Turn;
  look: 'text' | 'tick' | 'cross' | 'dot';
  content: string;
  fontSize: number;
  /** Set where it fills one of an imported PDF's own fields. It then stays where that field is. */
  field?: FilledField;
}

export interface FilledField extends Partial<Pick<FormField, 'align' | 'multiline'>> {
  name: string;
  widgetId: string;
  /** The value to give the field: '' clears it. */
  value: string;
  /** The number of boxes of a comb field. */
  cells?: number;
  /** The file shows a value of its own in this widget, which is painted over. */
  replaces?: boolean;
}

export type Markup = Ink | Highlight | TextNote | PlacedSignature | Redaction | FormFill;

/** A markup before it has an id and a place in the stack. */
export type Draft<M extends Markup = Markup> = M extends Markup ? Omit<M, 'id' | 'createdAt'> : never;
