import type { Frame } from './frame';
import type { Point, Size } from './geometry';

export const FILTERS = ['colour', 'grey', 'blackWhite', 'original'] as const;
export type Filter = (typeof FILTERS)[number];

export const CAPTURE_MODES = ['document', 'book', 'card'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

/** A stroke of the cleanup brush. The radius is a fraction of the photo's width. */
export interface CleanupStroke {
  points: Point<'photo'>[];
  radius: number;
}

export interface PhotoSource {
  kind: 'photo';
  /** A path in the file store. */
  file: string;
  /** The photo's size as displayed. */
  pixels: Size;
  mode: CaptureMode;
  frame: Frame;
  /** The user turned the page, or its text was found upright: nothing turns it by itself any more. */
  turnIsSettled: boolean;
  filter: Filter;
  cleanup: CleanupStroke[];
}

export interface PdfSource {
  kind: 'pdf';
  file: string;
  pageIndex: number;
  /** Pages in the whole file. */
  pageCount: number;
  /** In points, after the page's CropBox and /Rotate. */
  size: Size;
  digitallySigned: boolean;
}

export type PageSource = PhotoSource | PdfSource;

/** `unread`: a PDF page whose own text has not been taken yet. `pending`: a page that waits for the recogniser. */
export type TextState = 'unread' | 'pending' | 'done' | 'failed';

export interface Page {
  id: string;
  documentId: string;
  position: number;
  source: PageSource;
  /** Changes whenever the page's picture would, and names the files derived from it. */
  revision: string;
  textState: TextState;
}

export type PhotoPage = Page & { source: PhotoSource };

export const isPhotoPage = (page: Page): page is PhotoPage => page.source.kind === 'photo';
export const sizeOf = ({ source }: Pick<Page, 'source'>) => (source.kind === 'photo' ? source.frame.size : source.size);
export const frameOf = ({ source }: Pick<Page, 'source'>) => (source.kind === 'photo' ? source.frame : null);
