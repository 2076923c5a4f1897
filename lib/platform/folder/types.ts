import type { Bytes } from '@/lib/model/bytes';

/** A flat folder outside the app, which other devices and programs may change at any time. */
export interface Folder {
  list(): Promise<string[]>;
  /** Null for a file that is missing or has not been downloaded yet. */
  read(name: string): Promise<Bytes | null>;
  write(name: string, bytes: Bytes): Promise<void>;
  /** A file that is gone already is no failure. */
  remove(name: string): Promise<void>;
}

/** Where a folder is to be found. Choosing and allowing need a press. */
export interface FolderPlace {
  /** Lets the user pick the place, where there is a choice. False if they cancel. */
  choose(): Promise<boolean>;
  /** Null while the place cannot be reached. */
  open(): Promise<Folder | null>;
  /** Asks again for access that has lapsed. */
  allow(): Promise<void>;
}
