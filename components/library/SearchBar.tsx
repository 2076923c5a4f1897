import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { attempt } from '@/lib/features/notices/notices';
import { search } from '@/lib/features/search/searchQuery';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { fonts, radius, space, TOUCH_TARGET } from '../theme';
import { usePalette } from '../usePalette';

export function SearchBar({ text, onChange }: { text: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.border }]}>
      <View style={styles.lens}>
        <Icon name="magnify" size={20} color={palette.quiet} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={palette.quiet}
        value={text}
        onChangeText={onChange}
        // An empty search loads the titles, so the first letter does not wait for them.
        onFocus={() => void attempt(() => search(''))}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color={palette.quiet}
          label={t('library.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, borderWidth: 1 },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingLeft: 40,
    borderRadius: radius.md,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
