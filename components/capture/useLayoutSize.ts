import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/lib/model/geometry';

/** A view's size, once it has one, and the `onLayout` to give that view. A hidden view keeps its last size. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height });
  return [size, onLayout] as const;
}
