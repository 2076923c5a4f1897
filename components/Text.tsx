import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, type Palette } from './theme';
import { usePalette } from './usePalette';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: keyof Palette;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props) {
  const color = usePalette()[tone];
  return <NativeText {...rest} style={[typeScale[variant], { color }, centred && { textAlign: 'center' }, style]} />;
}
