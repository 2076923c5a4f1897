import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space, type Accent } from './theme';
import { usePalette } from './usePalette';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** `menu` on the drawer's own screens. */
  leading?: 'back' | 'menu' | 'none';
  onBack?(): unknown;
  actions?: ReactNode;
}

/** A screen that was opened by its address has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="menu" label={t('common.menu')} onPress={() => navigation.dispatch({ type: 'OPEN_DRAWER' })} />
  );
}

export function Header({ title, subtitle, icon, accent, leading = 'back', onBack = goBack, actions }: HeaderProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top + space.sm, borderColor: palette.border, backgroundColor: palette.page },
      ]}
    >
      {leading === 'menu' && <MenuButton />}
      {leading === 'back' && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      {icon && <IconTile name={icon} accent={accent} size={32} />}
      <View style={[styles.titles, (icon || leading === 'none') && { paddingLeft: space.sm }]}>
        <Text variant="heading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs, padding: space.sm, borderBottomWidth: 1 },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
});
