import { clamp } from '@/lib/model/geometry';
import type { EngineHost } from './types';

export const engineHost = {
  mostWorkers: clamp(navigator.hardwareConcurrency, 2, 6),
  startWorker({ onMessage, onLost }) {
    const worker = new Worker('/engine/worker.js');
    worker.addEventListener('message', (event) => onMessage(event.data));
    worker.addEventListener('error', onLost);
    return { post: (message) => worker.postMessage(message), end: () => worker.terminate() };
  },
  readPack: async (pack) => new Uint8Array(await (await fetch(`/engine/${pack}.pack`)).arrayBuffer()),
} satisfies EngineHost;
