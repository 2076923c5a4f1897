import { turnedSize } from '@/lib/model/frame';
import type { Turn } from '@/lib/model/geometry';
import { isPhotoPage, sizeOf, type Page } from '@/lib/model/page';
import { arrange, mergedWords, turnedWords } from '@/lib/model/textDirection';
import type { Word } from '@/lib/model/word';
import { recogniser } from '@/lib/platform/recogniser';
import { callEngine } from '../engine/callEngine';
import { storedLayers } from '../pictures/layers';
import { ocrLanguages } from '../settings/language';
import { readUpright } from './readUpright';

export interface Recognition {
  /** On the page as it is after `quarters` clockwise turns. */
  words: Word<'fraction'>[];
  quarters: Turn;
  /** They stand in for a PDF's stray text layer, which its file still has. */
  replacesLayer: boolean;
}

/** Export makes any layers that are missing, and shows what goes wrong. */
const prepareLayers = (page: Page, signal?: AbortSignal) =>
  isPhotoPage(page) ? storedLayers(page, [], { background: true, signal }).catch(() => {}) : undefined;

/** On a PDF's page, only what its own text does not cover is recognised. */
export async function recognisePage(page: Page, signal: AbortSignal): Promise<Recognition> {
  const { source } = page;
  const options = { background: true, affinity: source.file, pinned: source.kind === 'pdf', signal };
  const text = source.kind === 'pdf' ? await callEngine('readPdfText', { source }, options) : null;
  const own = text?.besideLayer ?? text?.words ?? [];
  let layers: Promise<unknown> | undefined;

  // The worker that made the recogniser's picture still holds the page, and has nothing to do while it is read.
  async function thenLayers<T>(picture: Promise<T>): Promise<T> {
    const made = await picture;
    layers ??= prepareLayers(page, signal);
    return made;
  }

  function read(quarters: Turn, most?: number) {
    const input = { source, quarters, known: own.map(({ box }) => box) };
    const pictures = {
      sheet: () => thenLayers(callEngine('pageSheet', input, options)),
      strips: () => thenLayers(callEngine('pageStrips', { ...input, most }, options)),
    };
    return recogniser.read(pictures, ocrLanguages(), signal);
  }

  const { phrases, quarters } = await readUpright(read, sizeOf(page));
  const words = arrange(phrases, turnedSize(sizeOf(page), quarters));
  return { words: mergedWords(turnedWords(own, quarters), words), quarters, replacesLayer: !!text?.besideLayer };
}
