import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, Text, TextInput } from 'react-native';
import { isLocked, lockKeys, turnLockOff, turnLockOn, whenUnlocked } from '@/lib/features/lock/lock';
import { entitlementRecord } from '@/lib/features/pro/entitlement';
import { entitlements } from '@/lib/features/pro/localStore';
import { openLibrary } from '@/lib/features/storage/openLibrary';
import { Overlay } from '../Overlay';
import { LockGate } from './LockGate';

const { ExpoLocalAuthentication: system, ExpoScreenCapture: capture } = (globalThis as any).expo.modules;
const listen = jest.spyOn(AppState, 'addEventListener');
const answer = (success: boolean) => system.authenticateAsync.mockResolvedValue({ success });
const become = (state: string) => act(async () => (listen.mock.lastCall![1] as any)(state));
const expirePro = () => entitlementRecord.set({ ...entitlementRecord.get(), expiresAt: Date.now() - 1 });

async function showApp() {
  render(
    <LockGate>
      <TextInput aria-label="Note" />
      <Overlay label="Sheet" onDismiss={() => {}}>
        <Text>Bank letter</Text>
      </Overlay>
    </LockGate>,
  );
  await act(async () => {});
}

/** The phone sleeps, so only the wall clock moves. */
async function goAway(seconds: number) {
  await become('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await become('active');
}

beforeAll(openLibrary);
beforeEach(async () => {
  jest.useFakeTimers();
  listen.mockReturnValue({ remove() {} });
  system.getEnrolledLevelAsync.mockResolvedValue(3);
  answer(true);
  await lockKeys.set(null);
  await entitlements.purchase('lifetime');
});

test('the app is locked at launch, and a link waits', async () => {
  await lockKeys.set({ credential: 'device', passcode: null });
  answer(false);
  const opened = jest.fn();
  void whenUnlocked().then(opened);
  await showApp();
  expect([screen.queryByLabelText('Note'), opened.mock.calls]).toEqual([null, []]);
  answer(true);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  expect(opened).toHaveBeenCalled();
});

test('acceptance 10: after two minutes away nothing shows until authentication succeeds', async () => {
  await turnLockOn();
  await showApp();
  const note = screen.getByLabelText('Note');
  answer(false);
  await goAway(59);
  expect(screen.getByText('Bank letter')).toBeVisible();

  await goAway(120);
  expect(screen.getByText('Your documents are locked')).toBeVisible();
  expect(screen.queryByLabelText('Note')).toBeNull();
  expect(screen.queryByText('Bank letter', { includeHiddenElements: true })).toBeNull();
  expect(system.authenticateAsync.mock.lastCall[0]).toMatchObject({ disableDeviceFallback: false });

  answer(true);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  expect(screen.getByLabelText('Note') === note).toBe(true);
});

test('the app switcher gets no picture', async () => {
  await turnLockOn();
  await showApp();
  expect(capture.preventScreenCapture).toHaveBeenCalled();
  expect(capture.enableAppSwitcherProtection.mock.calls.length > 0).toBe(Platform.OS === 'ios');
  await become('inactive');
  expect(screen.queryByLabelText('Note')).toBeNull();
  await become('active');
});

test('an expired Pro leaves the lock on, and its owner can still turn it off', async () => {
  await turnLockOn();
  await expirePro();
  await showApp();
  answer(false);
  await goAway(60);
  expect([isLocked(), await turnLockOff()]).toEqual([true, false]);
  answer(true);
  await act(() => turnLockOff());
  expect(isLocked()).toBe(false);
  await expect(turnLockOn()).rejects.toThrow('pro.required');
});

test('the lock stays off if the prompt is refused or the phone has no passcode', async () => {
  answer(false);
  await expect(turnLockOn()).rejects.toThrow('common.cancelled');
  system.getEnrolledLevelAsync.mockResolvedValue(0);
  await expect(turnLockOn()).rejects.toThrow('lock.noDevicePasscode');
  expect(lockKeys.get()).toBeNull();
});
