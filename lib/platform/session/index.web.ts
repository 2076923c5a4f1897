import type { Session } from './types';

const LOCK = 'library';

/** Holds the lock for the life of the tab. */
const hold = (options: LockOptions) =>
  new Promise<boolean>((resolve) => {
    void navigator.locks.request(LOCK, options, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });

export const session = {
  async claimLibrary(onWaiting) {
    if (await hold({ ifAvailable: true })) return;
    onWaiting();
    await hold({});
  },
  keepStorage: () => navigator.storage.persist(),
} satisfies Session;
