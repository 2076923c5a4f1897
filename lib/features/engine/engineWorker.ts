import { createBirpc } from 'birpc';
import type { HostFunctions, WorkerFunctions } from '@/engine/runtime/protocol';
import { settle, unwrap } from '@/lib/model/outcome';
import { Problem } from '@/lib/model/problem';
import { engineHost } from '@/lib/platform/engine';
import { files } from '@/lib/platform/files';

/** How long a call may go without a sign of life. */
const SILENCE_LIMIT_MS = 90_000;

export const ENGINE_STOPPED = 'common.engineStopped';

export type EngineWorker = ReturnType<typeof startEngineWorker>;

/** One worker, seen from the app. It runs one call at a time. */
export function startEngineWorker(onLost: () => void) {
  let receive: (message: unknown) => void;
  let onProgress: ((fraction: number) => void) | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function lose() {
    port.end();
    remote.$close(new Problem(ENGINE_STOPPED));
    onLost();
  }

  function keepAlive() {
    clearTimeout(watchdog);
    watchdog = setTimeout(lose, SILENCE_LIMIT_MS);
  }

  const port = engineHost.startWorker({ onMessage: (message) => receive(message), onLost: lose });
  const remote = createBirpc<WorkerFunctions, HostFunctions>(
    {
      readFile: (name) => settle(() => files.read(name)),
      readPack: (pack) => settle(() => engineHost.readPack(pack)),
      progress(fraction) {
        if (!watchdog) return;
        keepAlive();
        onProgress?.(fraction);
      },
    },
    { post: port.post, on: (listener) => void (receive = listener), eventNames: ['cancel'], timeout: -1 },
  );

  return {
    async run(name: string, input: unknown, report?: (fraction: number) => void) {
      onProgress = report;
      keepAlive();
      try {
        return unwrap(await remote.run(name, input));
      } finally {
        clearTimeout(watchdog);
        watchdog = undefined;
      }
    },
    cancel: () => void (remote.$closed || remote.cancel()),
  };
}
