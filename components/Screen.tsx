import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './Header';
import { COLUMN_WIDTH, space } from './theme';
import { usePalette } from './usePalette';

interface Props extends HeaderProps {
  children: ReactNode;
  /** The content fills the screen and scrolls by itself, as a list or a page does. */
  fill?: boolean;
  /** Buttons in a bar along the bottom. */
  footer?: ReactNode;
}

export function Screen({ children, fill, footer, ...header }: Props) {
  const palette = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page, paddingLeft: left, paddingRight: right }]}>
      <Header {...header} />
      {fill ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <KeyboardAwareScrollView style={styles.fill} bottomOffset={space.xxl} keyboardShouldPersistTaps="handled">
          <View style={[column, styles.content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
      {!!footer && (
        <View style={{ borderTopWidth: 1, borderColor: palette.border, paddingBottom: bottom }}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

/** Keeps rows and text readable on wide screens. */
export const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.lg, gap: space.lg },
  footer: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
