import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Finding } from '@/lib/model/redaction/passages';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { accents, space, tint, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';

export function FindingRow({ finding, ticked, onToggle }: { finding: Finding; ticked: boolean; onToggle(): void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { before, text, after, kind, pageNumber } = finding;
  const place = [t('redaction.page', { page: pageNumber }), kind && t(`redaction.kinds.${kind}`)].filter(Boolean);
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      label={[...place, `${before} ${text} ${after}`.trim()].join(', ')}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={ticked ? palette.link : palette.quiet}
      />
      <View style={styles.labels}>
        <Text variant="caption" tone="quiet">
          {place.join(' · ')}
        </Text>
        <Text tone="quiet">
          {!!before && `${before} `}
          <Text variant="strong" style={ticked && { backgroundColor: tint(accents.red, 0.18) }}>
            {text}
          </Text>
          {!!after && ` ${after}`}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  labels: { flex: 1, gap: 2 },
});
