import { createBirpc } from 'birpc';
import type { Connect } from './types';
import type { DatabaseWorker } from './worker';

export const connect = (async () => {
  const worker = new Worker('/database/worker.js');
  const remote = createBirpc<DatabaseWorker>(
    {},
    {
      post: (message) => worker.postMessage(message),
      on: (receive) => worker.addEventListener('message', (event) => receive(event.data)),
      timeout: -1,
    },
  );
  worker.addEventListener('error', () => remote.$close());
  await remote.open();
  return { query: remote.query, script: remote.script };
}) satisfies Connect;
