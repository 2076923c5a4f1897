import type { Session } from './types';

/** A phone runs one copy of the app and never clears its documents. */
export const session: Session = {
  claimLibrary: async () => {},
  keepStorage: async () => true,
};
