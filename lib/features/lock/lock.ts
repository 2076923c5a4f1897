import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { Problem } from '@/lib/model/problem';
import { deviceLock } from '@/lib/platform/lock';
import { requirePro } from '../pro/limits';
import { definePreference } from '../storage/preferences';
import { mustRelock, RELOCK_MS, thisMoment, type Moment } from './absence';
import { checkNewPasscode, requirePasscode, storedFormOf, usesOwnPasscode, wrongTries } from './passcode';
import type { StoredPasscode } from './passcode';

interface LockKeys {
  /** For the system's prompt, where there is one. */
  credential: string | null;
  passcode: StoredPasscode | null;
}

/** Null while the lock is off. Only turning it on asks for Pro, so an expiry leaves it on. */
export const lockKeys = definePreference<LockKeys | null>('lock', null);

/** Nobody is verified at launch. */
const usePresence = create<{ verified: boolean; inFront: boolean; left: Moment | null }>(() => ({
  verified: false,
  inFront: true,
  left: null,
}));

export const isLocked = () => lockKeys.get() !== null && !usePresence.getState().verified;

/** `covered`: the app is out of sight, and may return without a prompt. */
export function useLock() {
  const on = lockKeys.useValue() !== null;
  const { verified, inFront } = usePresence();
  return { on, inFront, locked: on && !verified, covered: on && !inFront };
}

/** What a link or a dropped file waits for. The library must be open. */
export const whenUnlocked = () =>
  new Promise<void>((resolve) => {
    if (!isLocked()) return resolve();
    const stop = usePresence.subscribe(() => isLocked() || (stop(), resolve()));
  });

let relockTimer: ReturnType<typeof setTimeout> | undefined;

/** iOS is only `inactive` under a system prompt, which does not count as time away. */
export function noteAppState(state: string) {
  const { verified, left } = usePresence.getState();
  if (state === 'active') {
    clearTimeout(relockTimer);
    usePresence.setState({
      inFront: true,
      left: null,
      verified: verified && !(left && mustRelock(left, thisMoment())),
    });
  } else if (state === 'background' && !left) {
    // Where timers run in the background, open sheets are put away before the app is seen again.
    relockTimer = setTimeout(() => usePresence.setState({ verified: false }), RELOCK_MS);
    usePresence.setState({ inFront: false, left: thisMoment() });
  } else usePresence.setState({ inFront: false });
}

/** Android's passcode screen sends the app to the background, so the time away starts afresh. */
const admit = () => usePresence.setState(({ left }) => ({ verified: true, left: left && thisMoment() }));

/** Checks the passcode, or without one shows the system's prompt. False if that is refused. */
async function verifyOwner(given?: string) {
  const { credential, passcode } = lockKeys.get() ?? {};
  if (given !== undefined && passcode) await requirePasscode(given, passcode);
  else if (!credential || !(await deviceLock.verify(credential, i18n.t('lock.reason')))) return false;
  if (wrongTries.get() > 0) await wrongTries.set(0);
  return true;
}

export async function unlock(passcode?: string) {
  if (await verifyOwner(passcode)) admit();
}

export async function turnLockOn(passcode = '', repeated = '') {
  requirePro();
  if (usesOwnPasscode) checkNewPasscode(passcode, repeated);
  const credential = await deviceLock.enrol(i18n.t('lock.reason'));
  if (!credential && !usesOwnPasscode) throw new Problem('common.cancelled');
  const keys = { credential, passcode: usesOwnPasscode ? await storedFormOf(passcode) : null };
  admit();
  await lockKeys.set(keys);
}

/** False if the system's prompt is refused or missing. */
export async function turnLockOff(passcode?: string) {
  const verified = await verifyOwner(passcode);
  if (verified) await lockKeys.set(null);
  return verified;
}
