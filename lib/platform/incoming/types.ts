import type { PdfFile } from '../documentPicker/types';

export interface IncomingFile extends PdfFile {
  isPdf: boolean;
}

export interface IncomingListener {
  onFiles(files: Promise<IncomingFile[]>): void;
  /** Files are being dragged over the window, or no longer are. */
  onHover(hovering: boolean): void;
}

/** Files that arrive from outside: dropped on the desktop's window, or sent by another app on a phone. */
export interface Incoming {
  /** Returns how to stop. */
  listen(listener: IncomingListener): () => void;
  /** Takes the address that the system opened the app with, if it stands for files. */
  claim(address: string): boolean;
}
