import type { Bytes } from '@/lib/model/bytes';

/** A photo on its way into the app, from the camera, the picker or a drop. */
export interface PhotoFile {
  /** What to call it if it is refused. */
  name: string;
  read(): Promise<Bytes>;
  /** Removes any temporary copy, whether or not it was read. */
  release?(): void;
}

export interface PhotoPicker {
  /** In the order picked; none if the user cancels. */
  pick(options: { several: boolean }): Promise<PhotoFile[]>;
  /** A photo that ships with the app. */
  bundled(asset: number): Promise<Bytes>;
  /** Removes the temporary copies that a crash left behind. Only safe at launch. */
  clearLeftovers(): void;
}
