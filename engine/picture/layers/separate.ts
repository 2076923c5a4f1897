import type { Bytes } from '@/lib/model/bytes';
import { inflate, type Rect, type Size } from '@/lib/model/geometry';
import { fillRect, type Plane, type Raster, type Rgb } from '@/engine/raster';
import { histogramOf } from '../grid/cells';
import { eroded } from '../grid/morphology';
import { findInk } from './findInk';
import { findPictures } from './findPictures';
import { inkColour } from './inkColour';
import { encodeStencil } from './stencil';
import { survey, type Survey } from './survey';
import { trimmed, underlayOf, type Placed } from './underlay';

/** With fewer, small print is legible only by its shades of grey, and the whole page is a small JPEG anyway. */
const FEWEST_PIXELS = 1_500_000;
const MOST_PICTURE_SHARE = 0.75;
const MOST_UNHALVED_PIXELS = 2_200_000;
const MOST_DETAILED_PIXELS = 3_000_000;
const MOST_DETAILED_PICTURES = 24;
const LEAST_INK_CONTRAST = 64;
const LEAST_MARK_CONTRAST = 32;
const FIRM_CONTRAST = 160;
const MOST_FAINT_SHARE = 0.24;

export interface Separation {
  /** Tints, faint marks and the desk. */
  wash: Placed[];
  pictures: Placed[];
  ink?: Size & { bytes: Bytes; colour: Rgb | Raster };
}

const areaOf = ({ width, height }: Size) => width * height;

function withinBudget(pictures: Rect<'pixel'>[]) {
  let left = MOST_DETAILED_PIXELS;
  return pictures
    .sort((a, b) => areaOf(b) - areaOf(a))
    .filter((picture) => areaOf(picture) <= left && (left -= areaOf(picture)) >= 0)
    .slice(0, MOST_DETAILED_PICTURES);
}

/** Pencil fades in and out within one letter, and a stencil would keep only the darker parts. */
function isFaintlyWritten({ darkest, groundLevel }: Survey, pictures: Plane) {
  const core = eroded(darkest, 1).values;
  let [marked, faint] = [0, 0];
  for (let i = 0; i < core.length; i++) {
    const ground = groundLevel.values[i];
    if (pictures.values[i] || ground - darkest.values[i] < LEAST_MARK_CONTRAST) continue;
    marked++;
    if (255 * (ground - core[i]) < FIRM_CONTRAST * ground) faint++;
  }
  return faint > MOST_FAINT_SHARE * marked;
}

/** Takes a page apart into sharp ink and what lies under it. Null if it looks better as one picture. */
export function separate(page: Raster): Separation | null {
  if (areaOf(page) < FEWEST_PIXELS) return null;
  const seen = survey(page);
  const pictures = findPictures(seen);
  if (histogramOf(pictures.mask.values)[1] > MOST_PICTURE_SHARE * areaOf(pictures.mask)) return null;
  if (isFaintlyWritten(seen, pictures.mask)) return null;
  const ink = findInk(seen, { solid: pictures.solid, except: pictures.mask, leastContrast: LEAST_INK_CONTRAST });

  const halved = areaOf(page) > MOST_UNHALVED_PIXELS;
  const detailed = halved ? withinBudget(pictures.detailed) : [];
  const wash = underlayOf(seen, ink, pictures, { x: 0, y: 0, width: page.width, height: page.height }, halved);
  // A rim of the wash stays under each picture, or readers would show a white seam there.
  for (const { x, y, width, height } of detailed.map((picture) => inflate(picture, -8))) {
    fillRect(wash.raster, { x: x >> 1, y: y >> 1, width: width >> 1, height: height >> 1 }, [255, 255, 255]);
  }
  const under = {
    wash: trimmed(wash),
    pictures: detailed.map((picture) => underlayOf(seen, ink, pictures, picture, false)),
  };
  if (!ink.cells.values.includes(1)) return under;
  const colour = inkColour(seen, ink);
  return { ...under, ink: { ...encodeStencil(ink, seen.side), colour } };
}
