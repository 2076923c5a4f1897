import { incoming } from '@/lib/platform/incoming';

/** A file that another app sends is imported, not looked up as a screen. */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }) =>
  incoming.claim(path) ? (initial ? '/' : null) : path;
