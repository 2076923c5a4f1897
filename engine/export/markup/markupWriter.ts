import type { PDFContext, PDFDict } from '@cantoo/pdf-lib';
import type { EngineContext } from '@/engine/runtime/context';
import { blackoutsOf } from '@/lib/model/exportPlan';
import { inflate, intersectionOf, type Size } from '@/lib/model/geometry';
import { reachOf, splitLine } from '@/lib/model/lettering';
import type { PathShape, Shape, TextShape } from '@/lib/model/markup/shape';
import type { Markup } from '@/lib/model/markup/types';
import type { Word } from '@/lib/model/word';
import { fillColor, numbers, textMatrix, type Drawing } from '../drawing';
import type { createInterFont } from '../text/interFont';
import { createBlankFont, drawInvisibleText } from '../text/invisibleText';
import { pathOperators } from './pathOperators';
import { pictureOfShape } from './shapePicture';

/** The page that shapes are drawn on. */
export interface Ground {
  size: Size;
  redactions: Markup[];
  /** The text is in the file already, and must not be found a second time. */
  withoutText?: boolean;
}

/** Draws words and markup into one PDF, whose pages share its fonts. */
export class MarkupWriter {
  private readonly blankFont;
  private inter?: Awaited<ReturnType<typeof createInterFont>>;
  private readonly blends = new Map<string, PDFDict>();

  constructor(
    readonly objects: PDFContext,
    private readonly context: EngineContext,
  ) {
    this.blankFont = createBlankFont(objects);
  }

  drawWords(drawing: Drawing, words: Word[]) {
    drawInvisibleText(drawing, this.blankFont, words);
  }

  /** A shape that meets a redaction goes in as a picture of what is left of it: vectors could be uncovered again. */
  async drawShapes(drawing: Drawing, shapes: Shape[], { size, redactions, withoutText }: Ground) {
    const blackouts = blackoutsOf(redactions);
    for (const shape of shapes) {
      const reach = shape.kind === 'text' ? reachOf(shape) : shape.bounds;
      const area = intersectionOf(inflate(reach, 1), { x: 0, y: 0, ...size });
      if (!area) continue;
      if (!blackouts.some((box) => intersectionOf(box, reach))) {
        if (shape.kind === 'path') {
          this.fillPath(drawing, shape);
          continue;
        }
        if (!withoutText && (await this.setText(drawing, shape))) continue;
      }
      const picture = await pictureOfShape(this.objects, shape, { area, blackouts }, this.context);
      if (!picture) continue;
      const { x, y, width, height } = picture.place;
      drawing.add('q');
      if (shape.kind === 'path') this.blend(drawing, { multiply: shape.multiply });
      drawing.add(`${numbers(width, 0, 0, -height, x, y + height)} cm ${drawing.use('XObject', picture.image)} Do Q`);
      if (shape.kind === 'text' && !withoutText) this.drawWords(drawing, splitLine(shape, redactions).visible);
    }
  }

  embedFonts() {
    this.blankFont.embed();
    this.inter?.font.embed();
  }

  private fillPath(drawing: Drawing, shape: PathShape) {
    drawing.add('q');
    this.blend(drawing, shape);
    drawing.add(fillColor(shape.color), pathOperators(shape.path), 'f Q');
  }

  private blend(drawing: Drawing, { multiply = false, opacity = 1 }: Pick<PathShape, 'multiply' | 'opacity'>) {
    if (!multiply && opacity === 1) return;
    const key = `${multiply} ${opacity}`;
    const state = this.blends.get(key) ?? this.objects.obj({ BM: multiply ? 'Multiply' : 'Normal', ca: opacity });
    this.blends.set(key, state);
    drawing.add(`${drawing.use('ExtGState', state)} gs`);
  }

  /** False if Inter cannot show the line. */
  private async setText(drawing: Drawing, { text, origin, turn, fontSize, color }: TextShape) {
    this.inter ??= await (await import('../text/interFont')).createInterFont(this.objects, this.context);
    const { font, canSet } = this.inter;
    const composed = text.normalize('NFC');
    if (!canSet(composed)) return false;
    drawing.add(`BT ${fillColor(color)} ${drawing.use('Font', font.ref)} ${numbers(fontSize)} Tf`);
    drawing.add(`${textMatrix(origin, turn)} ${font.encode([...composed])}Tj ET`);
    return true;
  }
}
