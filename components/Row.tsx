import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { radius, space, type Accent } from './theme';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

interface Props {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  accent?: Accent;
  /** Shown in place of the icon, such as a thumbnail. */
  leading?: ReactNode;
  /** A badge, or buttons on a row that cannot itself be pressed. */
  trailing?: ReactNode;
  onPress?(): unknown;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  disabled?: boolean;
}

function Toggle({ on }: { on: boolean }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: on ? palette.primary : palette.quiet },
        on && { alignItems: 'flex-end' },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: palette.page }]} />
    </View>
  );
}

function Mark({ role, checked = false }: Pick<Props, 'role' | 'checked'>) {
  const palette = usePalette();
  const color = checked ? palette.link : palette.quiet;
  if (role === 'switch') return <Toggle on={checked} />;
  if (role === 'radio') return <Icon name={checked ? 'radiobox-marked' : 'radiobox-blank'} color={color} />;
  if (role === 'checkbox') return <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={color} />;
  return <Icon name="chevron-right" size={18} color={color} />;
}

export function Row({
  label,
  detail,
  value,
  icon,
  accent,
  leading,
  trailing,
  onPress,
  role,
  checked,
  disabled,
}: Props) {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} accent={accent} />)}
      <View style={styles.labels}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="detail" tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const spoken = [label, value, detail].filter(Boolean).join(', ');
  return (
    <Touchable
      label={spoken}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Mark role={role} checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  track: { width: 44, padding: 3, borderRadius: radius.full },
  thumb: { width: 20, height: 20, borderRadius: radius.full },
});
