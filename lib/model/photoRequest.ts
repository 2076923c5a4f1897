import type { CaptureMode } from './page';

/** Where a new page goes. With neither field, it goes to the end of the draft. */
export interface Destination {
  documentId?: string;
  /** A page of that document, whose place and filter the new one takes. */
  replacing?: string;
}

export interface Framing {
  mode: CaptureMode;
  /** Keep the whole frame, unturned. */
  asIs?: boolean;
}

/** What is to become of a photo. */
export interface PhotoRequest extends Destination, Framing {
  /** What to call it if it is refused. */
  name: string;
}
