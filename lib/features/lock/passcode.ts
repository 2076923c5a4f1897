import { Problem } from '@/lib/model/problem';
import { newId } from '@/lib/platform/ids';
import { deviceLock } from '@/lib/platform/lock';
import { definePreference } from '../storage/preferences';

export const PASSCODE_LENGTH = { min: 4, max: 64 };
const FREE_TRIES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export interface StoredPasscode {
  salt: string;
  hash: string;
}

export const usesOwnPasscode = deviceLock.hashPasscode !== null;

export const wrongTries = definePreference('lockWrongTries', 0);
/** On the steady clock, so neither setting the time nor reloading shortens a wait. */
let lastTry = performance.now();

const hashOf = (passcode: string, salt: string) => deviceLock.hashPasscode!(passcode.normalize('NFKC'), salt);

export function checkNewPasscode(passcode: string, repeated: string) {
  const { length } = [...passcode];
  if (length < PASSCODE_LENGTH.min || length > PASSCODE_LENGTH.max) throw new Problem('lock.length', PASSCODE_LENGTH);
  if (passcode !== repeated) throw new Problem('lock.mismatch');
}

export async function storedFormOf(passcode: string): Promise<StoredPasscode> {
  const salt = newId();
  return { salt, hash: await hashOf(passcode, salt) };
}

export async function requirePasscode(passcode: string, { salt, hash }: StoredPasscode) {
  const tries = wrongTries.get();
  const wait = tries < FREE_TRIES ? 0 : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (tries - FREE_TRIES));
  const remaining = lastTry + wait - performance.now();
  if (remaining > 0) throw new Problem('lock.wait', { count: Math.ceil(remaining / 1000) });
  // Counted before the check, so that closing the tab in between gains nothing.
  lastTry = performance.now();
  await wrongTries.set(tries + 1);
  if ((await hashOf(passcode, salt)) !== hash) throw new Problem('lock.wrong');
}
