import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HIGHLIGHT_COLORS, INK_COLORS } from '@/lib/features/markup/drafts';
import { radius, tint, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';

type ColorName = keyof typeof INK_COLORS | keyof typeof HIGHLIGHT_COLORS;

interface Props {
  colors: Partial<Record<ColorName, string>>;
  value: string | null;
  onChange(color: string): unknown;
}

export function Swatches({ colors, value, onChange }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={t('editor.colour')} style={styles.group}>
      {Object.entries(colors).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={color === value}
          label={t(`editor.colours.${name as ColorName}`)}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && { borderColor: palette.link }]}>
            <View style={[styles.dot, { backgroundColor: color, borderColor: tint(palette.text, 0.5) }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.full },
  dot: { width: 26, height: 26, borderWidth: 1, borderRadius: radius.full },
});
