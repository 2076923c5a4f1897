export interface Session {
  /** Resolves once no other window has the library open. `onWaiting` is called if one has. */
  claimLibrary(onWaiting: () => void): Promise<void>;
  /** Asks the system never to clear the library to make room; true if it agrees. */
  keepStorage(): Promise<boolean>;
}
