import type { Bytes } from '@/lib/model/bytes';
import { clamp } from '@/lib/model/geometry';

const isMetadata = (marker: number) => (marker >= 0xe0 && marker <= 0xed) || marker === 0xfe;

/** Replaces whatever the system's encoder put before the picture (WebKit adds EXIF) with a plain JFIF header. */
export function withDensity(jpeg: Bytes, dotsPerInch: number): Bytes {
  let at = 2;
  while (isMetadata(jpeg[at + 1])) at += 2 + ((jpeg[at + 2] << 8) | jpeg[at + 3]);
  const dots = clamp(Math.round(dotsPerInch), 1, 0xffff);
  const density = [dots >> 8, dots & 0xff];
  const header = [0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1, 1, 1, ...density, ...density, 0, 0];
  const result = new Uint8Array(header.length + jpeg.length - at);
  result.set(header);
  result.set(jpeg.subarray(at), header.length);
  return result;
}
