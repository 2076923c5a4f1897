import type { FolderPlace } from './types';

export const NO_FOLDER: FolderPlace = { choose: async () => false, open: async () => null, allow: async () => {} };
