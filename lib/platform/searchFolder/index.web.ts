import { canPickDirectories, pickedFolder } from '../folder/pickedFolder';
import type { SearchFolder } from './types';

export const searchFolder = {
  ...pickedFolder('systemSearch', 'Offline Scanner PDFs'),
  available: canPickDirectories(),
} satisfies SearchFolder;
