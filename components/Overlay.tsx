import { createContext, useContext, type ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** False while the app is locked: a system modal would otherwise show above the lock screen. */
export const OverlaysShown = createContext(true);

/** Notices and questions. Each overlay mounts them, since nothing outside an overlay can draw above it. */
export const AboveOverlays = createContext<ReactNode>(null);

/** A layer above the screen that holds the focus, and that Escape and Android's back button dismiss. */
export function Overlay({ label, onDismiss, children }: { label: string; onDismiss(): void; children: ReactNode }) {
  const shown = useContext(OverlaysShown);
  const above = useContext(AboveOverlays);
  return (
    <Modal
      visible={shown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        {children}
        {above}
      </GestureHandlerRootView>
    </Modal>
  );
}
