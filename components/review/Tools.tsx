import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { ProBadge } from '../pro/ProBadge';
import { Text } from '../Text';
import { radius, space, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';

export interface Tool {
  icon: IconName;
  label: string;
  /** Without it the tool is disabled. */
  onPress?(): unknown;
  pro?: boolean;
}

/** A row of icons, each over its name. */
export function Tools({ tools }: { tools: Tool[] }) {
  return (
    <View style={styles.row}>
      {tools.map(({ icon, label, onPress, pro }) => (
        <Touchable key={icon} label={label} disabled={!onPress} onPress={() => onPress?.()} style={styles.tool}>
          <View>
            <Icon name={icon} />
            {pro && (
              <View style={styles.badge}>
                <ProBadge compact />
              </View>
            )}
          </View>
          <Text variant="caption" centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.sm,
  },
  badge: { position: 'absolute', top: -space.xs, right: -space.lg },
});
