import type { Bytes } from '@/lib/model/bytes';
import type { Size } from '@/lib/model/geometry';
import { END_OF_LINE, HORIZONTAL, LONGEST_CODED_RUN, PASS, RUN_CODES, VERTICAL_CODES } from './faxCodes';

/** Writes the rising columns at which row `y` changes colour, starting from white, and returns how many there are. */
export type RowChanges = (y: number, changes: Int32Array) => number;

class CodeWriter {
  private bytes = new Uint8Array(1 << 16);
  private length = 0;
  private waiting = 0;
  private waitingBits = 0;

  code(code: number) {
    const bits = 31 - Math.clz32(code);
    this.waiting = (this.waiting << bits) | (code ^ (1 << bits));
    for (this.waitingBits += bits; this.waitingBits >= 8; this.waitingBits -= 8) {
      if (this.length === this.bytes.length) {
        const larger = new Uint8Array(this.length * 2);
        larger.set(this.bytes);
        this.bytes = larger;
      }
      this.bytes[this.length++] = this.waiting >> (this.waitingBits - 8);
    }
  }

  run(length: number, colour: number) {
    let left = length;
    while (left >= 64) {
      const sixtyFours = Math.min(left, LONGEST_CODED_RUN) >> 6;
      this.code(RUN_CODES[colour][63 + sixtyFours]);
      left -= sixtyFours << 6;
    }
    this.code(RUN_CODES[colour][left]);
  }

  finish() {
    this.code(1 << ((8 - this.waitingBits) % 8));
    return this.bytes.slice(0, this.length);
  }
}

function writeRow(writer: CodeWriter, row: Int32Array, above: Int32Array, width: number) {
  // Changes alternate, so the parity of an index is the colour of the run that ends there.
  for (let at = -1, next = 0, reference = 0; at < width;) {
    if ((reference ^ next) & 1) reference += reference > 0 ? -1 : 1;
    while (above[reference] <= at) reference += 2;
    const shift = row[next] - above[reference];
    if (above[reference + 1] < row[next]) {
      writer.code(PASS);
      at = above[reference + 1];
    } else if (Math.abs(shift) <= 3) {
      writer.code(VERTICAL_CODES[shift + 3]);
      at = row[next++];
    } else {
      writer.code(HORIZONTAL);
      writer.run(row[next] - Math.max(at, 0), next & 1);
      writer.run(row[next + 1] - row[next], ~next & 1);
      at = row[next + 1];
      next += 2;
    }
  }
}

/** CCITT Group 4 (ITU-T T.6). It is lossless and knows nothing of characters, so it cannot swap one for another. */
export function encodeFax({ width, height }: Size, changesOf: RowChanges): Bytes {
  const writer = new CodeWriter();
  let above = new Int32Array(width + 4).fill(width);
  let row = new Int32Array(width + 4);
  for (let y = 0; y < height; y++) {
    const count = changesOf(y, row);
    row.fill(width, count, count + 4);
    writeRow(writer, row, above, width);
    [above, row] = [row, above];
  }
  writer.code(END_OF_LINE);
  writer.code(END_OF_LINE);
  return writer.finish();
}
