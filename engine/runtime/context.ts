import type { Bytes } from '@/lib/model/bytes';

/** What an operation may ask of the app. Operations are repeatable: the system may end a worker at any time. */
export interface EngineContext {
  /** A stored file never changes, so whatever is made from one may be cached under its path. */
  readFile(path: string): Promise<Bytes>;
  /** A file that ships with the engine; scripts/enginePacks.ts lists them. */
  readAsset(pack: AssetPack, name: string): Promise<Bytes>;
  /** Also shows that the call is alive, which restarts its timeout. */
  progress(fraction: number): void;
  signal: AbortSignal;
}

export type AssetPack = 'cmaps' | 'pdfFonts' | 'pdfDecoders' | 'fonts' | 'heic';
