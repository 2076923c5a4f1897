import type { DragOut } from './types';

export const dragOut = null as DragOut;
