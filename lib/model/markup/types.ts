import type { Point, Rect, Turn } from '../geometry';

export interface InkPoint extends Point<'page'> {
  pressure: number;
}

interface Common {
  id: string;
  pageId: string;
  /** #RRGGBB */
  color: string;
  /** Also the stacking order. */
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
  /** The imported PDF's own field that this fills, with the value to give it. */
  field?: { name: string; widgetId: string; value: string };
}

export type Markup = Ink | Highlight | TextNote | PlacedSignature | Redaction | FormFill;
