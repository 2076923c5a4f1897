import type { Rect, Turn } from './geometry';

/** One widget of an imported PDF's form. */
export interface FormField {
  widgetId: string;
  name: string;
  /** What to call it aloud: its tooltip, or its name. */
  label: string;
  kind: 'text' | 'checkbox' | 'radio' | 'choice' | 'signature';
  rect: Rect<'page'>;
  /** How its text is turned on the page as shown. */
  turn: Turn;
  /** The value that the file came with. */
  value: string;
  /** The value that ticks this checkbox or radio button. */
  onValue?: string;
  options?: { value: string; label: string }[];
  multiline?: boolean;
  maxLength?: number;
  /** The field is cut into `maxLength` boxes. */
  comb?: boolean;
  /** 0 lets the text fit the box. */
  fontSize: number;
  align: 'left' | 'centre' | 'right';
  readOnly: boolean;
}
