// What a PDF's raw bytes tell before it is parsed.

const HEADER_WITHIN = 4096;
const OBJECT_WITHIN = 200_000;
const ENTRIES_WITHIN = 2000;

const latin1 = new TextDecoder('latin1');

/** Where the text last starts at or before `from`, or -1. */
function lastPlaceOf(bytes: Uint8Array, text: string, from = bytes.length) {
  const codes = new TextEncoder().encode(text);
  for (let at = from; at >= 0; at--) {
    at = bytes.lastIndexOf(codes[0], at);
    if (at >= 0 && codes.every((code, i) => bytes[at + i] === code)) return at;
  }
  return -1;
}

export const hasPdfHeader = (bytes: Uint8Array) => lastPlaceOf(bytes, '%PDF-', HEADER_WITHIN) >= 0;

/** No index follows the last object. pdf.js would open what is left, and show the lost pages or edits as blank. */
export function isCutOff(bytes: Uint8Array) {
  const index = lastPlaceOf(bytes, 'startxref');
  if (index < 0) return lastPlaceOf(bytes, 'trailer') <= lastPlaceOf(bytes, 'endobj');
  return /\d\s+\d+\s+obj\b/.test(latin1.decode(bytes.subarray(index, index + OBJECT_WITHIN)));
}

/**
 * A signature names the bytes that it covers, so it is never compressed. An empty signature field has no such range,
 * and the signature that only unlocks Adobe Reader's features says so in its transform.
 */
export function isDigitallySigned(bytes: Uint8Array) {
  for (let at = lastPlaceOf(bytes, 'ByteRange'); at > 0; at = lastPlaceOf(bytes, 'ByteRange', at - 1)) {
    const before = latin1.decode(bytes.subarray(Math.max(0, at - OBJECT_WITHIN), at)).split('endobj');
    const [after] = latin1.decode(bytes.subarray(at, at + OBJECT_WITHIN)).split('endobj');
    const coversBytes = /^ByteRange\s*\[\s*0+\s+0*[1-9]/.test(after);
    if (coversBytes && !/\/TransformMethod\s*\/UR/.test(before.at(-1) + after)) return true;
  }
  return false;
}

/** The pixels of the largest picture that states its size. A picture is a stream, so its entries are never compressed. */
export function largestPicture(bytes: Uint8Array) {
  let largest = 0;
  for (let at = lastPlaceOf(bytes, 'Width'); at > 0; at = lastPlaceOf(bytes, 'Width', at - 1)) {
    const before = latin1.decode(bytes.subarray(Math.max(0, at - ENTRIES_WITHIN), at)).split('obj');
    const [after] = latin1.decode(bytes.subarray(at, at + ENTRIES_WITHIN)).split(/stream|endobj/);
    const width = /^Width\s+(\d+)\s*[/>]/.exec(after)?.[1] ?? 0;
    const height = /\/Height\s+(\d+)\s*[/>]/.exec(before.at(-1) + after)?.[1] ?? 0;
    largest = Math.max(largest, Number(width) * Number(height));
  }
  return largest;
}
