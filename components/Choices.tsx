import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';
import { usePalette } from './usePalette';

export interface Choice<T> {
  value: T;
  label: string;
  badge?: ReactNode;
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | null;
  onChange(value: NoInfer<T>): unknown;
}

/** A few exclusive options, side by side. */
export function Choices<T extends string | number>({ label, choices, value, onChange }: Props<T>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const surface = chosen
          ? { backgroundColor: palette.selected, borderColor: palette.link }
          : { backgroundColor: palette.card, borderColor: palette.border };
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.choice, surface]}
          >
            <Text variant="label" tone={chosen ? 'link' : 'text'}>
              {choice.label}
            </Text>
            {choice.badge}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
