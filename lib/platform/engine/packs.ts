import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import cmaps from '@/generated/engine/cmaps.pack';
import fonts from '@/generated/engine/fonts.pack';
import pdfDecoders from '@/generated/engine/pdfDecoders.pack';
import pdfFonts from '@/generated/engine/pdfFonts.pack';
import worker from '@/generated/engine/worker.pack';

// Phones decode HEIC themselves, so its pack is not among these.
const BUNDLED: Record<string, number> = { cmaps, fonts, pdfDecoders, pdfFonts, worker };

export async function readBundled(name: string) {
  const { localUri } = await Asset.fromModule(BUNDLED[name]).downloadAsync();
  return new File(localUri!).bytes();
}
