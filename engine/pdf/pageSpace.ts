import type { PDFPageProxy } from 'pdfjs-dist';
import { boundsOf, cornersOf, type Point, type Rect } from '@/lib/model/geometry';
import type { PdfSource } from '@/lib/model/page';
import type { EngineContext } from '../runtime/context';
import { openPage } from './openPdf';

/** As in a PDF's `cm` operator: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** Applies `inner`, then `outer`. */
export const multiply = (outer: Matrix, inner: ArrayLike<number>): Matrix => [
  outer[0] * inner[0] + outer[2] * inner[1],
  outer[1] * inner[0] + outer[3] * inner[1],
  outer[0] * inner[2] + outer[2] * inner[3],
  outer[1] * inner[2] + outer[3] * inner[3],
  outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
  outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
];

export const toPage = ([a, b, c, d, e, f]: Matrix, x: number, y: number): Point<'page'> => ({
  x: a * x + c * y + e,
  y: b * x + d * y + f,
});

/** Where a PDF rectangle, given by two corners, lies on the page. */
export function rectToPage(matrix: Matrix, corners: ArrayLike<number>): Rect<'page'> {
  const rect = { x: corners[0], y: corners[1], width: corners[2] - corners[0], height: corners[3] - corners[1] };
  return boundsOf(cornersOf(rect).map(({ x, y }) => toPage(matrix, x, y)));
}

/** From the page's own user space to the page as shown: its CropBox, /Rotate and UserUnit. */
export const pdfToPage = (page: PDFPageProxy) => page.getViewport({ scale: 1 }).transform as Matrix;

/** The matrix that, given to `cm`, lets a PDF page be drawn on in page points from the top left. */
export async function pageToPdf(source: PdfSource, context: EngineContext): Promise<Matrix> {
  const [a, b, c, d, e, f] = pdfToPage((await openPage(source, context)).page);
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / (a * d - b * c)) as Matrix;
}
