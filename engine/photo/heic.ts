import createLibheif from 'libheif-js/libheif-wasm/libheif.js';
import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import type { EngineContext } from '../runtime/context';

/** The library's JavaScript wrapper, which its own types leave out. */
interface Libheif {
  HeifDecoder: new () => { decode(bytes: Bytes): HeifImage[] };
}

interface HeifImage {
  get_width(): number;
  get_height(): number;
  is_primary(): boolean;
  display(target: ImageData, done: (filled: ImageData | null) => void): void;
}

/** Each photo gets a decoder of its own, because WebAssembly memory never shrinks. */
export async function decodeHeic(bytes: Bytes, context: EngineContext) {
  const wasmBinary = await context.readAsset('heic', 'libheif.wasm');
  const { HeifDecoder } = createLibheif({ wasmBinary }) as unknown as Libheif;
  const images = new HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  const pixels =
    image &&
    (await new Promise<ImageData | null>((done) =>
      image.display(new ImageData(image.get_width(), image.get_height()), done),
    ));
  if (!pixels) throw new Problem('photo.damaged');
  return pixels;
}
