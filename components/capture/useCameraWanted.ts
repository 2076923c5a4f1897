import { useIsFocused } from 'expo-router';
import { useContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { OverlaysShown } from '../Overlay';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The camera is off behind another screen, behind the lock or the Paywall, and while the app is in the background. */
export function useCameraWanted() {
  const focused = useIsFocused();
  const uncovered = useContext(OverlaysShown);
  const inFront = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return focused && uncovered && inFront;
}
