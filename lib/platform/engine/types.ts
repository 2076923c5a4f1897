import type { AssetPack } from '@/engine/runtime/context';
import type { Bytes } from '@/lib/model/bytes';

export interface WorkerEvents {
  onMessage(message: unknown): void;
  /** The worker is gone, and so is whatever it was doing. */
  onLost(): void;
}

export interface WorkerPort {
  post(message: unknown): void;
  end(): void;
}

export interface EngineHost {
  mostWorkers: number;
  startWorker(events: WorkerEvents): WorkerPort;
  readPack(pack: AssetPack): Promise<Bytes>;
}
