import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import JSZip from 'jszip';
import type { AssetPack } from '@/engine/runtime/context';

const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(folder)
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

/** Data that the engine asks for only when a document needs it. */
export const ENGINE_PACKS: Record<AssetPack, string[]> = {
  cmaps: filesIn('node_modules/pdfjs-dist/cmaps', /\.bcmap$/),
  pdfFonts: filesIn('node_modules/pdfjs-dist/standard_fonts', /\.(pfb|ttf)$/),
  pdfDecoders: filesIn('node_modules/pdfjs-dist/wasm', /\.wasm$/),
  fonts: ['node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'],
  heic: ['node_modules/libheif-js/libheif-wasm/libheif.wasm'],
};

export function zipPack(paths: string[]) {
  const archive = new JSZip();
  // A fixed date keeps a pack's bytes the same from build to build.
  for (const path of paths) archive.file(basename(path), readFileSync(path), { date: new Date(Date.UTC(2020, 0)) });
  return archive.generateAsync({ type: 'uint8array' });
}
