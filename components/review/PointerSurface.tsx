import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { pointerGesture, type PointerListener } from '../pages/pointerGesture';

function relay(first: PointerListener) {
  let listener = first;
  return {
    listen: (next: PointerListener) => void (listener = next),
    gesture: pointerGesture({
      press: (pointer) => listener.press(pointer),
      move: (pointer) => listener.move(pointer),
      release: (pointer) => listener.release(pointer),
      cancel: () => listener.cancel(),
    }),
  };
}

/** Fills its parent and reports a finger, stylus or mouse. The gesture outlives the renders that it causes. */
export function PointerSurface({ listener, children }: { listener: PointerListener; children: ReactNode }) {
  const [{ gesture, listen }] = useState(() => relay(listener));
  useEffect(() => listen(listener));
  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
