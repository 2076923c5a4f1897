import type { PDFDict } from '@cantoo/pdf-lib';
import { numbers } from '../drawing';
import { dictAt, numberAt, numbersAt, textAt } from '../objects';

const COLOR_OPERATORS: Record<number, string> = { 1: 'g', 3: 'rg', 4: 'k' };
/** How far along a quarter circle's tangent its control points lie. */
const ARC = 0.5523;

/** An annotation's rectangle as [left, bottom, right, top]. Files may give any two opposite corners. */
export function cornersOfAnnotation(annotation: PDFDict) {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = numbersAt(annotation, 'Rect');
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function circle(x: number, y: number, radius: number) {
  const [r, k] = [radius, radius * ARC];
  return [
    `${numbers(x + r, y)} m`,
    `${numbers(x + r, y + k, x + k, y + r, x, y + r)} c`,
    `${numbers(x - k, y + r, x - r, y + k, x - r, y)} c`,
    `${numbers(x - r, y - k, x - k, y - r, x, y - r)} c`,
    `${numbers(x + k, y - r, x + r, y - k, x + r, y)} c h`,
  ].join('\n');
}

/** The operators for an empty widget: the background and border that its form asks for, in the page's own space. */
export function emptyWidget(widget: PDFDict, { isRound = false, cells = 1 }) {
  const [left, bottom, right, top] = cornersOfAnnotation(widget);
  const colorOf = (name: string) => {
    const channels = numbersAt(dictAt(widget, 'MK'), name);
    return COLOR_OPERATORS[channels.length] && `${numbers(...channels)} ${COLOR_OPERATORS[channels.length]}`;
  };
  const [background, border] = [colorOf('BG'), colorOf('BC')];
  const thickness = numberAt(dictAt(widget, 'BS'), 'W', numbersAt(widget, 'Border')[2] ?? 1);
  const outline = (inset: number) =>
    isRound
      ? circle((left + right) / 2, (bottom + top) / 2, Math.min(right - left, top - bottom) / 2 - inset)
      : `${numbers(left + inset, bottom + inset, right - left - 2 * inset, top - bottom - 2 * inset)} re`;
  const line = (...ends: number[]) => `${numbers(ends[0], ends[1])} m ${numbers(ends[2], ends[3])} l`;

  const operators = background ? [background, outline(0), 'f'] : [];
  if (border && thickness > 0) {
    const isUnderlined = textAt(dictAt(widget, 'BS'), 'S') === 'U';
    const edge = bottom + thickness / 2;
    operators.push(`${border.toUpperCase()} ${numbers(thickness)} w`);
    operators.push(isUnderlined ? line(left, edge, right, edge) : outline(thickness / 2));
    for (let cell = 1; cell < cells; cell++) {
      const [x, y] = [left + ((right - left) * cell) / cells, bottom + ((top - bottom) * cell) / cells];
      operators.push(right - left > top - bottom ? line(x, bottom, x, top) : line(left, y, right, y));
    }
    operators.push('S');
  }
  return ['q', ...operators, 'Q'].join('\n');
}
