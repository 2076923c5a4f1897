import type { Word } from '@/lib/model/word';
import type { TextShape } from '../shape';
import { ASCENT, LINE_HEIGHT, widthOf } from './metrics';
import { pointIn, rectIn, type TurnedBox } from './turnedBox';

export interface Run {
  text: string;
  /** Where its line box starts within the box. */
  along: number;
  down: number;
}

type Lettering = TurnedBox & { fontSize: number; color: string };

export function textShapes(box: Lettering, runs: Run[]): TextShape[] {
  const { fontSize, color, turn } = box;
  const height = fontSize * LINE_HEIGHT;
  return runs
    .filter(({ text }) => text.trim() !== '')
    .map(({ text, along, down }) => {
      const line = Math.round(down / height);
      const words: Word[] = [];
      let x = along;
      for (const part of text.split(/( +)/)) {
        const width = widthOf(part, fontSize);
        if (part.trim())
          words.push({ text: part, box: rectIn(box, { x, y: down, width, height }), line, confidence: 1, turn });
        x += width;
      }
      const width = x - along;
      const origin = pointIn(box, along, down + fontSize * ASCENT);
      const bounds = rectIn(box, { x: along, y: down, width, height });
      return { kind: 'text', text, origin, turn, width, fontSize, color, bounds, words };
    });
}
