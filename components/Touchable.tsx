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
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void attempt(onPress)}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
    />
  );
}
