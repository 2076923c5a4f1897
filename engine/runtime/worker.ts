import './polyfills';
import { createBirpc } from 'birpc';
import JSZip from 'jszip';
import type { Bytes } from '@/lib/model/bytes';
import { settle, unwrap } from '@/lib/model/outcome';
import { operations, type OperationName } from '../operations';
import type { AssetPack, EngineContext } from './context';
import type { HostFunctions, WorkerFunctions } from './protocol';

type Operation = (input: unknown, context: EngineContext) => unknown;

const packs = new Map<AssetPack, JSZip>();
let running = new AbortController();

async function readAsset(pack: AssetPack, name: string) {
  const archive = packs.get(pack) ?? (await JSZip.loadAsync(unwrap(await host.readPack(pack))));
  packs.set(pack, archive);
  const entry = archive.file(name);
  if (!entry) throw new Error(`The ${pack} pack has no ${name}`);
  return (await entry.async('uint8array')) as Bytes;
}

const host = createBirpc<HostFunctions, WorkerFunctions>(
  {
    run(name, input) {
      running = new AbortController();
      const context: EngineContext = {
        readFile: async (path) => unwrap(await host.readFile(path)),
        readAsset,
        progress: (fraction) => void host.progress(fraction),
        signal: running.signal,
      };
      return settle(() => (operations[name as OperationName] as Operation)(input, context));
    },
    cancel: () => running.abort(),
  },
  {
    post: (message) => self.postMessage(message),
    on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
    eventNames: ['progress'],
    timeout: -1,
  },
);
