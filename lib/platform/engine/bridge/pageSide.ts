import { fromChunks, toChunks, type Bridge, type ToApp, type ToPage } from './wire';

/** Runs in the web view: starts the workers that the app asks for and carries their messages. */
export async function hostWorkers(bridge: Bridge) {
  const workers = new Map<number, Worker>();
  let scriptUrl = '';
  let sending = Promise.resolve();

  function send(packet: ToApp) {
    sending = sending.then(async () => {
      for (const chunk of toChunks(packet)) await bridge.push(chunk);
    });
  }

  function start(id: number) {
    const worker = new Worker(scriptUrl);
    worker.addEventListener('message', ({ data }) => send({ type: 'post', worker: id, message: data }));
    worker.addEventListener('error', () => send({ type: 'lost', worker: id }));
    workers.set(id, worker);
  }

  const receive = fromChunks<ToPage>((packet) => {
    // A Blob URL works whether the page came from a file or, in a development build, from Metro.
    if (packet.type === 'script')
      scriptUrl = URL.createObjectURL(new Blob([packet.bytes], { type: 'text/javascript' }));
    else if (packet.type === 'start') start(packet.worker);
    else if (packet.type === 'post') workers.get(packet.worker)?.postMessage(packet.message);
    else {
      workers.get(packet.worker)?.terminate();
      workers.delete(packet.worker);
    }
  });

  await bridge.hello();
  for (;;) receive(await bridge.pull());
}
