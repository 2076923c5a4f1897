import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { accents, radius, space } from './theme';
import { usePalette } from './usePalette';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.primary }]} />
    </View>
  );
}

/** Long work, as named steps that tick off. `fraction` is how far the current one has come. */
export function Steps({ steps, current, fraction = 0 }: { steps: string[]; current: number; fraction?: number }) {
  const palette = usePalette();
  return (
    <View style={{ gap: space.md }}>
      <ProgressBar label={steps[Math.min(current, steps.length - 1)]} fraction={(current + fraction) / steps.length} />
      {steps.map((step, i) => (
        <View key={i} style={styles.step}>
          {i < current && <Icon name="check-circle" size={18} color={accents.green} />}
          {i === current && <Icon name="circle-slice-3" size={18} color={palette.link} />}
          {i > current && <Icon name="circle-outline" size={18} color={palette.quiet} />}
          <Text variant="label" tone={i > current ? 'quiet' : 'text'} style={{ flex: 1 }}>
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.full },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
