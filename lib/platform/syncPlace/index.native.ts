import type { SyncPlace } from './types';

/** Android has no iCloud. iOS takes index.ios.ts, so the library's Google Drive code is never loaded here. */
export const syncPlace: SyncPlace = {
  kind: 'none',
  choose: async () => false,
  open: async () => null,
  allow: async () => {},
};
