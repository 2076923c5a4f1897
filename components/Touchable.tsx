import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { attempt } from '@/lib/features/notices/notices';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** If it throws or rejects, the user is told why. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, and visibly pressed or disabled. */
export function Touchable({ label, onPress, role = 'button', disabled, style, ...rest }: TouchableProps) {
  const press = () => void attempt(onPress);
  // react-native-web gives the space bar to buttons only.
  const takesSpace = role === 'switch' || role === 'checkbox' || (role === 'radio' && !rest['aria-checked']);
  const keys = {
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'repeat' | 'preventDefault'>) {
      if (event.key !== ' ' || event.repeat || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      {...rest}
      {...(takesSpace && keys)}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
