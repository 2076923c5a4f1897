import {
  concatTransformationMatrix,
  drawObject,
  fill,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingRgbColor,
  type PDFDocument,
  type PDFOperator,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import type { Bytes } from '@/lib/model/bytes';
import { inflate, type Rect } from '@/lib/model/geometry';
import type { Rgb } from '../raster';
import { unpackLayers, type Encoded } from './layers/container';

const WHOLE_PAGE: Rect<'fraction'> = { x: 0, y: 0, width: 1, height: 1 };
/** In points. Poppler stretches a picture that ends exactly on a pixel's edge over one pixel more, which blurs all of it. */
const HAIR = 0.005;
const JPEG = { Filter: 'DCTDecode', ColorSpace: 'DeviceRGB', BitsPerComponent: 8 };

const embed = ({ context }: PDFDocument, { width, height, bytes }: Encoded, format: object) =>
  context.register(
    context.stream(bytes, { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, ...format }),
  );

const embedStencil = (pdf: PDFDocument, stencil: Encoded) =>
  embed(pdf, stencil, {
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: stencil.width, Rows: stencil.height },
    ImageMask: true,
    BitsPerComponent: 1,
  });

const colourOf = ([red, green, blue]: Rgb) => setFillingRgbColor(red / 255, green / 255, blue / 255);

/** Fills a page with what `encodeLayers` made. The images are embedded as they are. */
export function drawLayers(pdf: PDFDocument, page: PDFPage, layers: Bytes) {
  const { pictures, ink, blackouts } = unpackLayers(layers);
  const box = inflate(page.getMediaBox(), -HAIR);
  const image = (reference: PDFRef) => drawObject(page.node.newXObject('Layer', reference));
  /** Runs operators that draw on the unit square. */
  function drawAt({ x, y, width, height }: Rect<'fraction'>, ...operators: PDFOperator[]) {
    const [left, bottom] = [box.x + x * box.width, box.y + (1 - y - height) * box.height];
    const placed = concatTransformationMatrix(width * box.width, 0, 0, height * box.height, left, bottom);
    page.pushOperators(pushGraphicsState(), placed, ...operators, popGraphicsState());
  }

  for (const picture of pictures) drawAt(picture.place, image(embed(pdf, picture, JPEG)));
  if (ink) {
    const stencil = embedStencil(pdf, ink);
    if (Array.isArray(ink.colour)) drawAt(WHOLE_PAGE, colourOf(ink.colour), image(stencil));
    else drawAt(WHOLE_PAGE, image(embed(pdf, ink.colour, { ...JPEG, Mask: stencil })));
  }
  for (const blackout of blackouts) drawAt(blackout, colourOf([0, 0, 0]), rectangle(0, 0, 1, 1), fill());
}
