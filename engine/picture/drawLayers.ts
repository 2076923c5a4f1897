import {
  concatTransformationMatrix,
  drawObject,
  fill,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingGrayscaleColor,
  setFillingRgbColor,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Bytes } from '@/lib/model/bytes';
import type { Rect } from '@/lib/model/geometry';
import { unpackLayers, type Layer } from './layers/container';

function embed({ context }: PDFDocument, { kind, width, height, bytes }: Layer) {
  const format =
    kind === 'jpeg'
      ? { Filter: 'DCTDecode', ColorSpace: 'DeviceRGB', BitsPerComponent: 8 }
      : {
          Filter: 'CCITTFaxDecode',
          DecodeParms: { K: -1, Columns: width, Rows: height },
          ImageMask: true,
          BitsPerComponent: 1,
        };
  return context.register(
    context.stream(bytes, { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, ...format }),
  );
}

/** Fills a page with what `encodeLayers` made. The images are embedded as they are. */
export function drawLayers(pdf: PDFDocument, page: PDFPage, layers: Bytes) {
  const { images, blackouts } = unpackLayers(layers);
  const box = page.getMediaBox();
  const onPage = ({ x, y, width, height }: Rect<'fraction'>): Rect<'pdf'> => ({
    x: box.x + x * box.width,
    y: box.y + (1 - y - height) * box.height,
    width: width * box.width,
    height: height * box.height,
  });
  for (const image of images) {
    const { x, y, width, height } = onPage(image.place);
    const [red, green, blue] = image.kind === 'stencil' ? image.colour : [0, 0, 0];
    page.pushOperators(
      pushGraphicsState(),
      setFillingRgbColor(red / 255, green / 255, blue / 255),
      concatTransformationMatrix(width, 0, 0, height, x, y),
      drawObject(page.node.newXObject('Layer', embed(pdf, image))),
      popGraphicsState(),
    );
  }
  for (const { x, y, width, height } of blackouts.map(onPage)) {
    page.pushOperators(
      pushGraphicsState(),
      setFillingGrayscaleColor(0),
      rectangle(x, y, width, height),
      fill(),
      popGraphicsState(),
    );
  }
}
