export interface Session {
  /** Resolves once no other window has the library open. `onWaiting` is called if one has. */
  claimLibrary(onWaiting: () => void): Promise<void>;
  /** Asks the system to keep the library safe. False where a backup is the only protection. */
  keepStorage(): Promise<boolean>;
}
