import type { ViewStyle } from 'react-native';

/** The system's own check of who is holding the device. */
export interface DeviceLock {
  /** Where the system's prompt has no passcode to fall back on, the app keeps one and hashes it with this. */
  hashPasscode: ((passcode: string, salt: string) => Promise<string>) | null;
  /** Shows the prompt once, to set it up. Resolves to what `verify` needs, or to null if it is refused or missing. */
  enrol(reason: string): Promise<string | null>;
  verify(credential: string, reason: string): Promise<boolean>;
  hideFromSwitcher(hidden: boolean): Promise<void>;
  /** Makes a view unseen and unreachable while it keeps its state and layout. */
  concealed: ViewStyle;
}
