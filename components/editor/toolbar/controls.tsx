import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space, TOUCH_TARGET } from '@/components/theme';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { usePalette } from '@/components/usePalette';

export function OptionRow({ label, children }: { label?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View role="toolbar" aria-label={label ?? t('editor.options')} style={styles.row}>
      {children}
    </View>
  );
}

export const Rule = () => <View style={[styles.rule, { backgroundColor: usePalette().border }]} />;

interface OptionProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  /** Shows the label too. */
  named?: boolean;
  chosen?: boolean;
  danger?: boolean;
  children?: ReactNode;
}

/** A button in the row of options. With `chosen` it is a switch, unless it is given another role. */
export function Option({ icon, named, chosen, danger, children, style, ...touchable }: OptionProps) {
  const palette = usePalette();
  const tone = danger ? 'danger' : chosen ? 'link' : 'text';
  const outlined = chosen && { backgroundColor: palette.selected, borderColor: palette.link };
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'switch'}
      aria-checked={chosen}
      {...touchable}
      style={[styles.target, style]}
    >
      <View style={[styles.face, named && { paddingHorizontal: space.sm }, outlined]}>
        {icon && <Icon name={icon} color={palette[tone]} />}
        {children}
        {named && (
          <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4} style={{ flexShrink: 1 }}>
            {touchable.label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: space.xs,
  },
  rule: { width: 1, height: 24 },
  target: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.md,
  },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.sm + 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
