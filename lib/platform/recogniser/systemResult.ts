import { intersectionOf, scaleRect, type Rect, type Size } from '@/lib/model/geometry';
import type { FoundWord, Phrase } from '@/lib/model/recognition';

// What expo-mlkit-ocr's native module answers with patches/ applied.

interface TextElement {
  text: string;
  boundingBox: Rect<'pixel'>;
  confidence: number;
  symbols?: Rect<'pixel'>[];
}

interface TextLine {
  boundingBox: Rect<'pixel'>;
  elements: TextElement[];
}

export interface SystemResult {
  blocks: { lines: TextLine[] }[];
}

/** The systems rate sound text as low as 0.5. The root puts them on the scale that the app's thresholds assume. */
const calibrated = Math.sqrt;

const areaOf = (rect: Size | null) => (rect ? rect.width * rect.height : 0);

/** Vision answers with the whole line's box where it cannot place a word, and that box holds its neighbours too. */
const holds = ({ boundingBox: box }: TextElement, other: TextElement) =>
  areaOf(intersectionOf(box, other.boundingBox)) > 0.9 * areaOf(other.boundingBox);

/** ML Kit gives a box for each character. They tell their ends only where the word runs left to right. */
function characterEndsOf({ text, boundingBox: { x, width }, symbols = [] }: TextElement) {
  const ends = symbols.map((symbol) => Math.min(1, (symbol.x + symbol.width - x) / width));
  const usable = ends.length === [...text].length && ends.every((end, i) => end > (ends[i - 1] ?? 0));
  return usable ? [...ends.slice(0, -1), 1] : undefined;
}

function phraseOf({ elements, boundingBox: lineBox }: TextLine, { width, height }: Size): Phrase {
  // ML Kit's box is empty where it has none.
  const placed = elements.map((element) => ({
    ...element,
    boundingBox: areaOf(element.boundingBox) > 0 ? element.boundingBox : lineBox,
  }));
  return placed
    .filter(({ text, boundingBox }) => text.trim() && areaOf(boundingBox) > 0)
    .map((element): FoundWord => {
      const isLoose = placed.some((other) => other !== element && holds(element, other));
      const box: Rect<'fraction'> = scaleRect(element.boundingBox, 1 / width, 1 / height);
      const detail = isLoose ? { looseBox: true } : { characterEnds: characterEndsOf(element) };
      return { text: element.text.trim(), confidence: calibrated(element.confidence), box, ...detail };
    });
}

export const phrasesOf = ({ blocks }: SystemResult, picture: Size) =>
  blocks.flatMap(({ lines }) => lines.map((line) => phraseOf(line, picture)));
