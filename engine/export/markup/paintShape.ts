import type { Shape } from '@/lib/model/markup/shape';
import type { Canvas } from '@/engine/canvas';
import type { EngineContext } from '@/engine/runtime/context';

/** Text is set at this size and scaled, so that no glyph is rounded to whole pixels. */
const SET_SIZE = 100;
const FAMILY = 'MarkupInter';

export const readInter = (context: EngineContext) => context.readAsset('fonts', 'Inter_400Regular.ttf');

let isFontLoaded = false;

async function loadFont(context: EngineContext) {
  if (isFontLoaded) return;
  const face = new FontFace(FAMILY, await readInter(context), { featureSettings: '"kern" 0, "liga" 0, "calt" 0' });
  (self as unknown as FontFaceSource).fonts.add(await face.load());
  isFontLoaded = true;
}

/** Paints a shape on a canvas whose units are page points. The system's fonts supply what Inter lacks, as on screen. */
export async function paintShape(canvas: Canvas, shape: Shape, context: EngineContext) {
  if (shape.kind === 'text') await loadFont(context);
  canvas.save();
  canvas.fillStyle = shape.color;
  if (shape.kind === 'path') {
    canvas.globalAlpha = shape.opacity ?? 1;
    if (shape.multiply) canvas.globalCompositeOperation = 'multiply';
    canvas.fill(new Path2D(shape.path));
  } else {
    canvas.translate(shape.origin.x, shape.origin.y);
    canvas.rotate((shape.turn * Math.PI) / 2);
    canvas.scale(shape.fontSize / SET_SIZE, shape.fontSize / SET_SIZE);
    canvas.font = `${SET_SIZE}px ${FAMILY}, sans-serif`;
    canvas.fontKerning = 'none';
    canvas.textRendering = 'geometricPrecision';
    canvas.fillText(shape.text, 0, 0);
  }
  canvas.restore();
}
