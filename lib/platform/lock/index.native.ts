import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import { Problem } from '@/lib/model/problem';
import type { DeviceLock } from './types';

const hasNoPasscode = async () => (await getEnrolledLevelAsync()) === SecurityLevel.NONE;

async function authenticate(promptMessage: string) {
  const cancelLabel = i18n.t('common.cancel');
  return (await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: false })).success;
}

export const deviceLock: DeviceLock = {
  hashPasscode: null,
  async enrol(reason) {
    if (await hasNoPasscode()) throw new Problem('lock.noDevicePasscode');
    return (await authenticate(reason)) ? 'device' : null;
  },
  // Removing the device's passcode takes that passcode, and the owner must not be shut out for good.
  verify: async (_, reason) => (await hasNoPasscode()) || authenticate(reason),
  async hideFromSwitcher(hidden) {
    await (hidden ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync());
    if (Platform.OS !== 'ios') return;
    await (hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
  },
  concealed: { opacity: 0, pointerEvents: 'none' },
};
