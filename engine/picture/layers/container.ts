import type { Bytes } from '@/lib/model/bytes';
import type { Rect, Size } from '@/lib/model/geometry';
import type { Rgb } from '@/engine/raster';

export interface Encoded extends Size {
  bytes: Bytes;
}

/** A page's picture, bottom to top, on white. */
export interface Layers {
  /** JPEGs. */
  pictures: (Encoded & { place: Rect<'fraction'> })[];
  /** A CCITT Group 4 stencil of the whole page, and the colour or the JPEG that is painted through it. */
  ink?: Encoded & { colour: Rgb | Encoded };
  blackouts: Rect<'fraction'>[];
}

const LENGTH_BYTES = 4;

/** The length of a JSON table of contents, that table with each `bytes` as its length, then those bytes in order. */
export function packLayers(layers: Layers): Bytes {
  const images: Bytes[] = [];
  const contents = JSON.stringify(layers, (key, value) => {
    if (key !== 'bytes') return value;
    images.push(value);
    return value.length;
  });
  const parts = [new TextEncoder().encode(contents), ...images];
  const packed = new Uint8Array(parts.reduce((length, part) => length + part.length, LENGTH_BYTES));
  new DataView(packed.buffer).setUint32(0, parts[0].length);
  let at = LENGTH_BYTES;
  for (const part of parts) {
    packed.set(part, at);
    at += part.length;
  }
  return packed;
}

export function unpackLayers(packed: Bytes): Layers {
  let at = LENGTH_BYTES;
  const take = (length: number) => packed.subarray(at, (at += length));
  const contents = take(new DataView(packed.buffer, packed.byteOffset).getUint32(0));
  return JSON.parse(new TextDecoder().decode(contents), (key, value) => (key === 'bytes' ? take(value) : value));
}
