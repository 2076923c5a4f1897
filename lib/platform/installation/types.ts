/** Makes the app start with no network and no server. `onUpdate` hears of a newer version that waits for the next start. */
export type KeepInstalled = (onUpdate: () => void) => Promise<void>;
