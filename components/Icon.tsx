import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { accents, tint, type Accent } from './theme';
import { usePalette } from './usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons are decoration: the control around one carries the label. */
export function Icon({ name, size = 22, color }: { name: IconName; size?: number; color?: string }) {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? palette.text} aria-hidden />;
}

export function IconTile({ name, accent = 'blue', size = 36 }: { name: IconName; accent?: Accent; size?: number }) {
  const color = accents[accent];
  const tile = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint(color) };
  return (
    <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}
