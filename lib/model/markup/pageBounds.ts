import type { Rect } from '../geometry';
import { sizeOf, type Page } from '../page';

export const wholeOf = (page: Page): Rect<'page'> => ({ x: 0, y: 0, ...sizeOf(page) });
