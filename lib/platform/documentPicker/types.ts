import type { Bytes } from '@/lib/model/bytes';

/** A PDF on its way into the app, from the picker or a drop. */
export interface PdfFile {
  name: string;
  /** In bytes. It is known before the file is read, so one past the limit never gets into memory. */
  size: number;
  read(): Promise<Bytes>;
  /** Removes any temporary copy, whether or not it was read. */
  release?(): void;
}

export interface DocumentPicker {
  /** None if the user cancels. */
  pickPdfs(): Promise<PdfFile[]>;
  /** Removes the temporary copies that a crash left behind. Only safe at launch. */
  clearLeftovers(): void;
}
