import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { isLocked } from '@/lib/features/lock/lock';
import { desktopInput } from '@/lib/platform/desktopInput';
import type { KeyPress } from '@/lib/platform/desktopInput/types';

/** Hears keys while this screen is in front. The listener returns true for a key that it took. */
export function useKeys(listener: (press: KeyPress) => boolean) {
  const latest = useRef(listener);
  useEffect(() => void (latest.current = listener));
  useFocusEffect(useCallback(() => desktopInput.onKey((press) => !isLocked() && latest.current(press)), []));
}
