import type { Turn } from '@/lib/model/geometry';
import type { PhotoSource } from '@/lib/model/page';

/** The frame's turn at which the page's text stands upright. */
export const findUpright = async (source: PhotoSource): Promise<Turn> => source.frame.turn;
