import type { FolderPlace } from '../folder/types';

/** A folder that the desktop's own search indexes. */
export interface SearchFolder extends FolderPlace {
  available: boolean;
}
