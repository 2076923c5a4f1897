import { NO_FOLDER } from '../folder/noFolder';
import type { SyncPlace } from './types';

/** Android has no iCloud. iOS takes index.ios.ts, so the library's Google Drive code is never loaded here. */
export const syncPlace: SyncPlace = { ...NO_FOLDER, kind: 'none' };
