import type { Bytes } from '@/lib/model/bytes';

export interface ArchiveSink {
  writable: WritableStream<Uint8Array>;
  /** Called once the stream is closed. */
  finish(): Promise<void>;
  /** Removes what was written. */
  abandon(): void;
}

export interface ArchiveSource {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  release(): void;
}

/** ZIP files too large to hold in memory. Both calls give null if the user cancels. */
export interface Archives {
  create(name: string): Promise<ArchiveSink | null>;
  pick(): Promise<ArchiveSource | null>;
}

export const ZIP_TYPE = 'application/zip';
