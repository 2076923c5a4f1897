import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { noteAppState, useLock } from '@/lib/features/lock/lock';
import { attempt } from '@/lib/features/notices/notices';
import { deviceLock } from '@/lib/platform/lock';
import { OverlaysShown } from '../Overlay';
import { LockScreen } from './LockScreen';

/** Hides the app while it is locked or out of sight. The screens stay mounted, so work in progress survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const { on, locked, covered } = useLock();
  const hidden = locked || covered;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', noteAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!on) return;
    void attempt(() => deviceLock.hideFromSwitcher(true));
    return () => void attempt(() => deviceLock.hideFromSwitcher(false));
  }, [on]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && deviceLock.concealed]}>
        <OverlaysShown value={!locked}>{children}</OverlaysShown>
      </View>
      {locked && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
