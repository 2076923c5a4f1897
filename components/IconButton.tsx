import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { radius, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export function IconButton({ icon, color, style, ...rest }: TouchableProps & { icon: IconName; color?: string }) {
  return (
    <Touchable {...rest} style={[styles.button, style]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
