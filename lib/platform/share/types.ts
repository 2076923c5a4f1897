import type { Bytes } from '@/lib/model/bytes';

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

export interface Share {
  /** The system's share sheet, which takes one file. Null where there is none. */
  openSheet: ((file: ExportedFile) => Promise<void>) | null;
  /** Puts files into a folder that the user picks, or downloads them. Nothing is overwritten. False if cancelled. */
  save(files: ExportedFile[]): Promise<boolean>;
  /** Removes the copies that were made for other apps to read. */
  clearTemporaryFiles(): void;
}
