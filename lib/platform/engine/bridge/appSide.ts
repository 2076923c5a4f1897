import { readBundled } from '../packs';
import type { WorkerEvents, WorkerPort } from '../types';
import { fromChunks, toChunks, type Bridge, type ToApp, type ToPage } from './wire';

const workers = new Map<number, WorkerEvents>();
let nextWorker = 0;
let pageLoads = 0;
let outbox: Generator<string>[] = [];
let wake = () => {};
let receive = (_chunk: string) => {};

function send(packet: ToPage) {
  outbox.push(toChunks(packet));
  wake();
}

function deliver(packet: ToApp) {
  const events = workers.get(packet.worker);
  if (packet.type === 'post') events?.onMessage(packet.message);
  else events?.onLost();
}

export const bridge: Bridge = {
  async hello() {
    if (pageLoads++ > 0) {
      // The page before this one took its workers with it.
      // Its last pull must stay asleep, or it would take the chunks meant for this page.
      wake = () => {};
      [...workers.values()].forEach((events) => events.onLost());
      outbox = [];
    }
    receive = fromChunks(deliver);
    const script = toChunks({ type: 'script', bytes: await readBundled('worker') });
    outbox.unshift(script);
  },
  async pull() {
    for (;;) {
      if (outbox.length === 0) await new Promise<void>((resolve) => (wake = resolve));
      const next = outbox[0]?.next();
      if (next && !next.done) return next.value;
      outbox.shift();
    }
  },
  push: async (chunk) => receive(chunk),
};

export function startWorker(events: WorkerEvents): WorkerPort {
  const worker = nextWorker++;
  workers.set(worker, events);
  send({ type: 'start', worker });
  return {
    post: (message) => send({ type: 'post', worker, message }),
    end() {
      workers.delete(worker);
      send({ type: 'end', worker });
    },
  };
}
