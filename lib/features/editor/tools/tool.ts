import { distance, type Point } from '@/lib/model/geometry';
import type { Page } from '@/lib/model/page';
import type { Editor } from '../editorState';

/** Where the pointer is, on the page that it was pressed on. */
export interface Contact {
  page: Page;
  point: Point<'page'>;
  /** The same place on the screen, which stays put while the page slides along under a finger. */
  at: Point<'screen'>;
  /** Screen points a page point. */
  scale: number;
  device: 'finger' | 'stylus' | 'mouse';
  pressure?: number;
}

/**
 * What a tool is doing between press and release. Until the release it changes nothing but the preview, so one gesture
 * is one undo step, and cancelling is only forgetting.
 */
export interface Doing {
  name: 'pointing' | 'drawing' | 'erasing' | 'highlighting' | 'covering' | 'moving' | 'resizing';
  /** The page stays still under it. */
  holdsPage: boolean;
  /** Returns the next state, if it changes. Null is idle. */
  move(contact: Contact): Doing | null | void;
  release(contact: Contact): unknown;
}

/** The state that a press leads to. Null is idle. */
export type Tool = (editor: Editor, press: Contact) => Doing | null;

const SLOP = { finger: 8, stylus: 5, mouse: 3 };
const REACH = { finger: 14, stylus: 7, mouse: 5 };

/** How far off a target the pointer may be, in page points. */
export const reachOf = ({ device, scale }: Contact) => REACH[device] / scale;

/** Down, and not yet known to be a tap or a drag. Without `drag`, a drag is left to move the page. */
export function pointing(press: Contact, { tap, drag }: { tap(): unknown; drag?(): Doing }): Doing {
  return {
    name: 'pointing',
    holdsPage: drag !== undefined,
    move(contact) {
      if (distance(contact.at, press.at) <= SLOP[press.device]) return;
      const next = drag?.() ?? null;
      next?.move(contact);
      return next;
    },
    release: tap,
  };
}
