import { fromByteArray, toByteArray } from 'base64-js';
import type { Bytes } from '@/lib/model/bytes';

/** What the web view may call in the app. Only strings cross, and only the web view can start a call. */
export interface Bridge {
  /** The page has loaded, for the first time or after the system ended it. */
  hello(): Promise<void>;
  /** Waits for the app's next chunk. */
  pull(): Promise<string>;
  push(chunk: string): Promise<void>;
}

export type ToPage =
  | { type: 'script'; bytes: Bytes }
  | { type: 'start' | 'end'; worker: number }
  | { type: 'post'; worker: number; message: unknown };

export type ToApp = { type: 'lost'; worker: number } | { type: 'post'; worker: number; message: unknown };

/** Small enough that coding one chunk fits between two frames on Hermes. */
const CHUNK_BYTES = 96 * 1024;

interface Head {
  lengths: number[];
  json: string;
}

/** A packet as chunks: its JSON, then each byte array that it holds, in base64 pieces. */
export function* toChunks(packet: ToPage | ToApp): Generator<string> {
  const arrays: Uint8Array[] = [];
  const json = JSON.stringify(packet, (_, value) =>
    value instanceof Uint8Array ? { $bytes: arrays.push(value) - 1 } : value,
  );
  yield JSON.stringify({ lengths: arrays.map((array) => array.length), json } satisfies Head);
  for (const array of arrays) {
    for (let at = 0; at < array.length; at += CHUNK_BYTES) yield fromByteArray(array.subarray(at, at + CHUNK_BYTES));
  }
}

/** Returns a function to feed chunks to, in order. */
export function fromChunks<Packet>(deliver: (packet: Packet) => void) {
  function* assemble(): Generator<void, never, string> {
    for (;;) {
      const { lengths, json }: Head = JSON.parse(yield);
      const arrays = lengths.map((length) => new Uint8Array(length));
      for (const array of arrays) {
        for (let at = 0; at < array.length; at += CHUNK_BYTES) array.set(toByteArray(yield), at);
      }
      deliver(JSON.parse(json, (_, value) => (typeof value?.$bytes === 'number' ? arrays[value.$bytes] : value)));
    }
  }
  const assembler = assemble();
  assembler.next();
  return (chunk: string) => void assembler.next(chunk);
}
