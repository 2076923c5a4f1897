import type { InputOf, OperationName, OutputOf } from '@/engine/operations';
import { Problem } from '@/lib/model/problem';
import { engineHost } from '@/lib/platform/engine';
import { ENGINE_STOPPED, startEngineWorker, type EngineWorker } from './engineWorker';

export interface CallOptions {
  /** Nobody is looking at the result yet: other calls go first, and one worker is kept free for them. */
  background?: boolean;
  /** Calls with the same key prefer the same worker, whose caches are warm. Use the source file's name. */
  affinity?: string;
  /** Wait for that worker even while others are free, where a second copy would cost too much, as of a large PDF. */
  pinned?: boolean;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

interface Slot {
  worker?: EngineWorker;
  busy: boolean;
  affinity?: string;
  usedAt: number;
}

interface Waiter extends CallOptions {
  take(slot: Slot): void;
}

const slots: Slot[] = Array.from({ length: engineHost.mostWorkers }, () => ({ busy: false, usedAt: 0 }));
const waiters = new Set<Waiter>();
let backgroundCalls = 0;

function slotFor({ affinity, pinned, background }: CallOptions) {
  if (background && backgroundCalls >= slots.length - 1) return undefined;
  const warm = slots.filter((slot) => affinity && slot.affinity === affinity);
  const warmAndFree = warm.find((slot) => !slot.busy);
  if (warmAndFree || (pinned && warm.length > 0)) return warmAndFree;
  const free = slots.filter((slot) => !slot.busy);
  return free.filter((slot) => slot.worker).sort((a, b) => a.usedAt - b.usedAt)[0] ?? free[0];
}

function dispatch() {
  for (const waiter of [...waiters].sort((a, b) => Number(!!a.background) - Number(!!b.background))) {
    const slot = slotFor(waiter);
    if (!slot) continue;
    waiters.delete(waiter);
    Object.assign(slot, { busy: true, affinity: waiter.affinity ?? slot.affinity, usedAt: Date.now() });
    if (waiter.background) backgroundCalls++;
    waiter.take(slot);
  }
}

const workerOf = (slot: Slot) => (slot.worker ??= startEngineWorker(() => (slot.worker = undefined)));

function callOnce(name: string, input: unknown, options: CallOptions) {
  return new Promise<unknown>((resolve, reject) => {
    let worker: EngineWorker | undefined;
    const waiter: Waiter = {
      ...options,
      take(slot) {
        worker = workerOf(slot);
        void worker
          .run(name, input, options.onProgress)
          .then(resolve, reject)
          .finally(() => {
            options.signal?.removeEventListener('abort', cancel);
            slot.busy = false;
            if (options.background) backgroundCalls--;
            dispatch();
          });
      },
    };
    function cancel() {
      waiters.delete(waiter);
      worker?.cancel();
      reject(new Problem('common.cancelled'));
    }
    if (options.signal?.aborted) return cancel();
    options.signal?.addEventListener('abort', cancel);
    waiters.add(waiter);
    dispatch();
  });
}

/** Runs one of the engine's operations in a worker, and once more in a fresh one if that worker is lost. */
export async function callEngine<Name extends OperationName>(
  name: Name,
  input: InputOf<Name>,
  options: CallOptions = {},
): Promise<OutputOf<Name>> {
  const call = () => callOnce(name, input, options) as Promise<OutputOf<Name>>;
  return call().catch((error) =>
    error instanceof Problem && error.code === ENGINE_STOPPED ? call() : Promise.reject(error),
  );
}

/** Starts workers ahead of the first call, so that it does not wait for their script. */
export const warmEngine = (count = slots.length) => slots.slice(0, count).forEach(workerOf);
