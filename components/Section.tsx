import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { radius, space } from './theme';
import { usePalette } from './usePalette';

/** A bordered group of rows, with a rule between each two. */
export function Section({ title, note, children }: { title?: string; note?: string; children: ReactNode }) {
  const { border: borderColor, card } = usePalette();
  return (
    <View style={{ gap: space.sm }}>
      {!!title && (
        <Text variant="section" tone="quiet" role="heading" style={{ paddingHorizontal: space.xs }}>
          {title}
        </Text>
      )}
      <View style={{ borderWidth: 1, borderColor, borderRadius: radius.md, backgroundColor: card, overflow: 'hidden' }}>
        {Children.toArray(children).map((row, i) => (
          <View key={(row as { key?: string }).key ?? i} style={i > 0 && { borderTopWidth: 1, borderColor }}>
            {row}
          </View>
        ))}
      </View>
      {!!note && (
        <Text variant="detail" tone="quiet" style={{ paddingHorizontal: space.xs }}>
          {note}
        </Text>
      )}
    </View>
  );
}
