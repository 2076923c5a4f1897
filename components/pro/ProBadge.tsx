import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsPro } from '@/lib/features/pro/limits';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, space } from '../theme';
import { usePalette } from '../usePalette';

/** Marks a Pro action for a free user. `compact` leaves out the word, for a toolbar. */
export function ProBadge({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsPro()) return null;
  return (
    <View
      role="img"
      aria-label={t('pro.needsPro')}
      style={[styles.badge, { backgroundColor: palette.selected }, !compact && { paddingHorizontal: space.sm }]}
    >
      <Icon name="lock" size={12} color={palette.link} />
      {!compact && (
        <Text variant="caption" tone="link">
          {t('pro.name')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 2, padding: 3, borderRadius: radius.full },
});
