import type { Bytes } from '@/lib/model/bytes';
import type { Outcome } from '@/lib/model/outcome';
import type { AssetPack } from './context';

/** A worker runs one operation at a time. */
export interface WorkerFunctions {
  run(name: string, input: unknown): Promise<Outcome<unknown>>;
  cancel(): void;
}

export interface HostFunctions {
  readFile(path: string): Promise<Outcome<Bytes>>;
  readPack(pack: AssetPack): Promise<Outcome<Bytes>>;
  progress(fraction: number): void;
}
