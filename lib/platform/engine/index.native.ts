import { startWorker } from './bridge/appSide';
import { readBundled } from './packs';
import type { EngineHost } from './types';

export const engineHost = { mostWorkers: 2, startWorker, readPack: readBundled } satisfies EngineHost;
