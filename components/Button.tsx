import { useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

interface Props {
  label: string;
  /** The button is disabled until a returned promise settles, so a double tap does nothing twice. */
  onPress(): unknown;
  look?: 'filled' | 'outlined' | 'plain' | 'danger';
  icon?: IconName;
  /** What a screen reader adds to the label. */
  hint?: string;
  /** Shown after the label, such as a lock badge. */
  badge?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'filled', icon, hint, badge, disabled, style }: Props) {
  const palette = usePalette();
  const [busy, setBusy] = useState(false);
  const tone = ({ filled: 'onPrimary', outlined: 'link', plain: 'link', danger: 'danger' } as const)[look];
  const surface = {
    filled: { backgroundColor: palette.primary, borderColor: palette.primary },
    outlined: { borderColor: palette.link },
    plain: { borderColor: 'transparent', paddingHorizontal: space.md },
    danger: { borderColor: palette.danger },
  }[look];

  function press() {
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy(true);
    return result.finally(() => setBusy(false));
  }

  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={press}
      disabled={disabled || busy}
      style={[styles.button, surface, style]}
    >
      {icon && <Icon name={icon} size={20} color={palette[tone]} />}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </Text>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
