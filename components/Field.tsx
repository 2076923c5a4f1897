import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { fonts, radius, space, TOUCH_TARGET } from './theme';
import { usePalette } from './usePalette';

export function Field({ label, error, style, ...input }: TextInputProps & { label: string; error?: string }) {
  const palette = usePalette();
  // A sheet rises above the keyboard only for its own kind of input, which does not run in a browser.
  const Input = useBottomSheetInternal(true) && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
  const colors = {
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: error ? palette.danger : palette.border,
  };
  return (
    <View style={{ gap: space.xs }}>
      <Text variant="label" tone="quiet" aria-hidden>
        {label}
      </Text>
      <Input aria-label={label} placeholderTextColor={palette.quiet} {...input} style={[styles.input, colors, style]} />
      {!!error && (
        <Text variant="detail" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
