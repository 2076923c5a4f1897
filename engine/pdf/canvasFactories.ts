import type { Canvas } from '../canvas';

// pdf.js turns a soft mask into transparency with an SVG filter, which a worker does not have. It asks for that
// filter just before it draws the mask, so the request is noted here and that one drawing gets converted pixels.

interface MaskRequest {
  byLuminosity: boolean;
  transfer: Uint8Array | null;
}

let requested: MaskRequest | undefined;

const contextOf = (canvas: OffscreenCanvas) => canvas.getContext('2d', { willReadFrequently: true })!;

function asTransparency(mask: OffscreenCanvas, { byLuminosity, transfer }: MaskRequest, area: number[]) {
  const [x, y, width, height] = area;
  const pixels = contextOf(mask).getImageData(x, y, width, height);
  const { data } = pixels;
  for (let at = 0; at < data.length; at += 4) {
    const light = byLuminosity ? (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2]) >> 8 : 255;
    const alpha = Math.round((light * data[at + 3]) / 255);
    data[at + 3] = transfer ? transfer[alpha] : alpha;
  }
  const converted = new OffscreenCanvas(pixels.width, pixels.height);
  contextOf(converted).putImageData(pixels, 0, 0);
  return converted;
}

function drawImage(this: Canvas, image: OffscreenCanvas, ...place: number[]) {
  const request = requested;
  requested = undefined;
  const drawing = request ? [asTransparency(image, request, place), ...place.slice(4)] : [image, ...place];
  Reflect.apply(OffscreenCanvasRenderingContext2D.prototype.drawImage, this, drawing);
}

export class FilterFactory {
  addLuminosityFilter(transfer: Uint8Array | null) {
    requested = { byLuminosity: true, transfer };
    return 'none';
  }
  addAlphaFilter(transfer: Uint8Array) {
    requested = { byLuminosity: false, transfer };
    return 'none';
  }
  addFilter = () => 'none';
  destroy() {}
}

export class CanvasFactory {
  create(width: number, height: number) {
    const canvas = new OffscreenCanvas(width, height);
    return { canvas, context: Object.assign(contextOf(canvas), { drawImage }) };
  }
  reset({ canvas }: { canvas: OffscreenCanvas }, width: number, height: number) {
    Object.assign(canvas, { width, height });
  }
  destroy(entry: { canvas: OffscreenCanvas }) {
    this.reset(entry, 0, 0);
  }
}
