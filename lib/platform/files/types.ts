import type { Bytes } from '@/lib/model/bytes';

/** The app's own permanent folder. Names are relative, because iOS moves the folder on update. */
export interface FileStore {
  /** A crash leaves either the whole file or none. A full disk throws `common.notEnoughSpace`. */
  write(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes>;
  has(name: string): Promise<boolean>;
  size(name: string): Promise<number>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** An address that an image view can show. */
  uri(name: string): Promise<string>;
  freeBytes(): Promise<number>;
}
