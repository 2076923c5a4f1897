import type { Size } from './geometry';
import { Problem } from './problem';

/** Above any phone's camera: the largest give 200 MP. */
export const MOST_MEGAPIXELS = 250;

/** The most pixels that a photo is worked on with. Older iPhones allow no larger canvas. */
export const WORKING_PIXELS = 4096 * 4096;

/** What a photo's header says. The size is as stored, before any EXIF turn. */
export interface PhotoFile extends Size {
  format: 'jpeg' | 'png' | 'webp' | 'heic';
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const tagAt = (bytes: Uint8Array, at: number) => String.fromCharCode(...bytes.subarray(at, at + 4));

function withinLimit(size: Size) {
  const megapixels = Math.ceil((size.width * size.height) / 1e6);
  if (megapixels > MOST_MEGAPIXELS) throw new Problem('photo.tooLarge', { megapixels, limit: MOST_MEGAPIXELS });
  return size;
}

const END_OF_IMAGE = 0xd9;
const isFrameHeader = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);
const hasNoLength = (marker: number) => marker <= 0x01 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd8);

/** Walks to the picture's own end marker: not a thumbnail's, and whatever follows, such as a motion photo's video. */
function readJpeg(bytes: Uint8Array) {
  const view = viewOf(bytes);
  let size: Size | undefined;
  for (let at = 2; at >= 0; at = bytes.indexOf(0xff, at)) {
    const marker = view.getUint8(at + 1);
    if (marker === END_OF_IMAGE) return size;
    if (isFrameHeader(marker)) size ??= withinLimit({ width: view.getUint16(at + 7), height: view.getUint16(at + 5) });
    at += hasNoLength(marker) ? 1 : 2 + view.getUint16(at + 2);
  }
  throw new Problem('photo.cutOff');
}

function readPng(bytes: Uint8Array) {
  const view = viewOf(bytes);
  const size = withinLimit({ width: view.getUint32(16), height: view.getUint32(20) });
  for (let at = 8; tagAt(bytes, at + 4) !== 'IEND';) at += 12 + view.getUint32(at);
  return size;
}

function readWebp(bytes: Uint8Array) {
  const view = viewOf(bytes);
  const bits = (at: number, skipped: number, count: number) => (view.getUint32(at, true) >>> skipped) % 2 ** count;
  const sizes: Record<string, (() => Size) | undefined> = {
    'VP8 ': () => ({ width: bits(26, 0, 14), height: bits(26, 16, 14) }),
    VP8L: () => ({ width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 }),
    VP8X: () => ({ width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1 }),
  };
  const size = sizes[tagAt(bytes, 12)]?.();
  if (size) withinLimit(size);
  if (view.getUint32(4, true) + 8 > bytes.length) throw new Problem('photo.cutOff');
  return size;
}

/** The boxes that lead to the sizes of a HEIF file's pictures, with where their children start. */
const HEIF_PARENTS: Record<string, number | undefined> = { meta: 12, iprp: 8, ipco: 8 };

/** Takes the largest picture's size: the others are its tiles and thumbnails. */
function readHeic(bytes: Uint8Array) {
  const view = viewOf(bytes);
  const seen = new Set<string>();
  let size: Size | undefined;
  for (let at = 0; at < bytes.length && !(seen.has('mdat') && size);) {
    const [stated, type] = [view.getUint32(at), tagAt(bytes, at + 4)];
    const length = stated === 1 ? view.getUint32(at + 12) : stated || bytes.length - at;
    if (at + length > bytes.length) throw new Problem('photo.cutOff');
    if (length < 8) return undefined;
    if (type === 'ispe') {
      const found = withinLimit({ width: view.getUint32(at + 12), height: view.getUint32(at + 16) });
      if (!size || found.width * found.height > size.width * size.height) size = found;
    }
    seen.add(type);
    at += HEIF_PARENTS[type] ?? length;
  }
  if (!seen.has('mdat')) throw new Problem('photo.cutOff');
  return size;
}

const FORMATS = [
  { format: 'jpeg', signature: /^\xff\xd8\xff/, read: readJpeg },
  { format: 'png', signature: /^\x89PNG/, read: readPng },
  { format: 'webp', signature: /^RIFF[^]{4}WEBP/, read: readWebp },
  { format: 'heic', signature: /^[^]{4}ftyp(?:[^]{4})*?he[iv][cxms]/, read: readHeic },
] as const;

/** Tells a photo's format by its content, and refuses one that cannot become a page, without decoding it. */
export function describePhoto(bytes: Uint8Array): PhotoFile {
  if (bytes.length === 0) throw new Problem('photo.empty');
  const start = String.fromCharCode(...bytes.subarray(0, 40));
  const known = FORMATS.find(({ signature }) => signature.test(start));
  if (!known) throw new Problem('photo.notAPhoto');
  try {
    const size = known.read(bytes);
    if (!size?.width || !size.height) throw new Problem('photo.damaged');
    return { format: known.format, ...size };
  } catch (error) {
    // A read past the last byte.
    throw error instanceof Problem ? error : new Problem('photo.cutOff');
  }
}

/** The size with the same shape and at most so many pixels. */
export function shrunkTo({ width, height }: Size, pixels: number): Size {
  const scale = Math.min(1, Math.sqrt(pixels / (width * height)));
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}
