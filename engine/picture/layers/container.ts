import type { Bytes } from '@/lib/model/bytes';
import type { Rect, Size } from '@/lib/model/geometry';

export type Rgb = [number, number, number];

interface Image extends Size {
  /** Where it lies on the page. */
  place: Rect<'fraction'>;
  bytes: Bytes;
}

/** A JPEG, or a CCITT Group 4 stencil through which one colour is painted. */
export type Layer = (Image & { kind: 'jpeg' }) | (Image & { kind: 'stencil'; colour: Rgb });

/** A page's picture: images from bottom to top on white, then black boxes. */
export interface Layers {
  images: Layer[];
  blackouts: Rect<'fraction'>[];
}

const LENGTH_BYTES = 4;

/** The length of a JSON table of contents, that table, then each image's bytes. */
export function packLayers({ images, blackouts }: Layers): Bytes {
  const contents = { images: images.map((image) => ({ ...image, bytes: image.bytes.length })), blackouts };
  const parts = [new TextEncoder().encode(JSON.stringify(contents)), ...images.map((image) => image.bytes)];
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
  const contentsLength = new DataView(packed.buffer, packed.byteOffset).getUint32(0);
  const { images, blackouts } = JSON.parse(new TextDecoder().decode(take(contentsLength)));
  return { images: images.map((image: { bytes: number }) => ({ ...image, bytes: take(image.bytes) })), blackouts };
}
