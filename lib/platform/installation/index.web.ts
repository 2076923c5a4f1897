import { Workbox } from 'workbox-window';
import type { KeepInstalled } from './types';

export const keepInstalled = (async (onUpdate) => {
  const workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', onUpdate);
  await workbox.register();
}) satisfies KeepInstalled;
