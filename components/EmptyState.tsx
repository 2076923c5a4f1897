import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { space, type Accent } from './theme';

interface Props {
  icon: IconName;
  accent?: Accent;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, accent, title, detail, children }: Props) {
  return (
    <View style={styles.centre}>
      <IconTile name={icon} accent={accent} size={72} />
      <Text variant="title" role="heading" centred>
        {title}
      </Text>
      {!!detail && (
        <Text tone="quiet" centred style={{ maxWidth: 360 }}>
          {detail}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  actions: { width: '100%', maxWidth: 320, gap: space.sm, marginTop: space.sm },
});
