import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { fixed, radius, space, tint } from '../theme';

/** A few words over the camera's picture or the page, readable on any ground. */
export function StageNote({ text }: { text: string }) {
  return (
    <View style={styles.row}>
      <Text variant="label" role="status" aria-live="polite" centred style={styles.note}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  note: {
    color: fixed.paper,
    backgroundColor: tint(fixed.black, 0.72),
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
