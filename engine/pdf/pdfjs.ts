import type { Bytes } from '@/lib/model/bytes';
import { Problem } from '@/lib/model/problem';
import type { AssetPack, EngineContext } from '../runtime/context';
import { CanvasFactory, FilterFactory } from './canvasFactories';

/** Older iPhones refuse a larger canvas. */
export const MOST_CANVAS_PIXELS = 16_000_000;
/** An A2 sheet scanned at 600 dpi fits. */
export const MOST_IMAGE_PIXELS = 150_000_000;

const PACKS: Record<string, AssetPack> = { cMapUrl: 'cmaps', standardFontDataUrl: 'pdfFonts', wasmUrl: 'pdfDecoders' };

/** Loaded on first use. pdf.js finds its parser already in this thread, and starts no worker of its own. */
export async function loadPdfjs() {
  await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  return import('pdfjs-dist/legacy/build/pdf.mjs');
}

/** pdf.js takes the bytes for itself, leaving the caller's array empty. It has no script engine here. */
export async function parsePdf(data: Bytes, { readAsset }: EngineContext, password?: string) {
  const { getDocument, VerbosityLevel } = await loadPdfjs();
  const loading = getDocument({
    data,
    password,
    CanvasFactory,
    FilterFactory,
    BinaryDataFactory: class {
      fetch = ({ kind, filename }: { kind: string; filename: string }) => readAsset(PACKS[kind], filename);
    },
    useWorkerFetch: false,
    disableFontFace: true,
    isEvalSupported: false,
    isImageDecoderSupported: false,
    canvasMaxAreaInBytes: MOST_CANVAS_PIXELS * 4,
    maxImageSize: MOST_IMAGE_PIXELS,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    return await loading.promise;
  } catch (error) {
    await loading.destroy();
    throw new Problem((error as Error).name === 'PasswordException' ? 'pdf.needsPassword' : 'pdf.corrupt');
  }
}
