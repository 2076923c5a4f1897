import type { KeepInstalled } from './types';

/** A phone's store installs and updates the app. */
export const keepInstalled: KeepInstalled = async () => {};
