import { NO_FOLDER } from '../folder/noFolder';
import type { SearchFolder } from './types';

export const searchFolder: SearchFolder = { ...NO_FOLDER, available: false };
