import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { accents, radius, space, tint, TOUCH_TARGET } from './theme';

const LOOKS = {
  info: { icon: 'information-outline', color: accents.blue },
  success: { icon: 'check-circle-outline', color: accents.green },
  warning: { icon: 'alert-outline', color: accents.amber },
  error: { icon: 'alert-circle-outline', color: accents.red },
} as const;

interface Props {
  kind?: keyof typeof LOOKS;
  icon?: IconName;
  message: string;
  /** Plain buttons. They drop below the message where the line is too short. */
  children?: ReactNode;
}

export function Banner({ kind = 'info', icon, message, children }: Props) {
  const look = LOOKS[kind];
  return (
    <View style={[styles.banner, { backgroundColor: tint(look.color), borderColor: tint(look.color, 0.3) }]}>
      <View style={styles.message}>
        <Icon name={icon ?? look.icon} size={20} color={look.color} />
        <Text variant="detail" role={kind === 'error' ? 'alert' : 'status'} aria-live="polite" style={{ flex: 1 }}>
          {message}
        </Text>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
