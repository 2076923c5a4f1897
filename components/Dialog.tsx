import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { fixed, radius, space } from './theme';
import { usePalette } from './usePalette';

/** A card in the middle of the screen, above the keyboard. It is open while it is mounted. */
export function Dialog({ title, onDismiss, children }: { title: string; onDismiss(): void; children: ReactNode }) {
  const palette = usePalette();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={[styles.card, { backgroundColor: palette.page, borderColor: palette.border }]}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: fixed.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: { width: '100%', maxWidth: 420, gap: space.lg, padding: space.xl, borderRadius: radius.md, borderWidth: 1 },
});
