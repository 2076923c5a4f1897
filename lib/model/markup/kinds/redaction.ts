import { rectOutline } from '../paths';
import type { Redaction } from '../types';
import type { Kind } from './kind';

export const BLACK = '#000000';

export const redaction: Kind<Redaction> = {
  layer: 'blackout',
  resizing: 'free',
  shapes: ({ rect }) => [{ kind: 'path', color: BLACK, ...rectOutline(rect) }],
  follow: (markup, motion) => ({ ...markup, rect: motion.cover(markup.rect) }),
};
