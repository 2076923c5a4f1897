import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '@/lib/model/geometry';
import { column } from '../Screen';
import { space } from '../theme';
import { usePalette } from '../usePalette';
import { useLayoutSize } from './useLayoutSize';

const PANEL_WIDTH = 344;

interface Props {
  /** Draws the camera's picture or the page, in the room that the controls leave. */
  stage(size: Size): ReactNode;
  stageColor?: string;
  belowStage?: ReactNode;
  children: ReactNode;
}

/** A picture with its controls: below it on an upright screen, beside it on a wide one. */
export function StageLayout({ stage, stageColor, belowStage, children }: Props) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [size, onLayout] = useLayoutSize();
  const wide = width > height;
  return (
    <View style={[styles.fill, wide && { flexDirection: 'row' }]}>
      <View style={styles.fill}>
        <View
          testID="stage"
          onLayout={onLayout}
          style={[styles.stage, { backgroundColor: stageColor ?? palette.desk }]}
        >
          {size && stage(size)}
        </View>
        {belowStage && <View style={wide && { paddingBottom: bottom }}>{belowStage}</View>}
      </View>
      <ScrollView
        style={[styles.panel, wide ? styles.beside : styles.below, { borderColor: palette.border }]}
        contentContainerStyle={[column, styles.controls, { paddingBottom: bottom + space.md }]}
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  panel: { flexGrow: 0, flexShrink: 0 },
  beside: { width: PANEL_WIDTH, maxWidth: '50%', borderLeftWidth: 1 },
  below: { maxHeight: '55%', borderTopWidth: 1 },
  controls: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingTop: space.md, paddingHorizontal: space.lg },
});
