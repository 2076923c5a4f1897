import type { DrawerContentComponentProps } from 'expo-router/drawer';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { radius, space, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { usePalette } from '../usePalette';

const DESTINATIONS = [
  { route: 'index', name: 'library', icon: 'file-document-multiple-outline' },
  { route: 'smart-library', name: 'smartLibrary', icon: 'folder-star-outline' },
  { route: 'signatures', name: 'signatures', icon: 'draw' },
  { route: 'workflows', name: 'workflows', icon: 'lightning-bolt-outline' },
  { route: 'recently-deleted', name: 'recentlyDeleted', icon: 'trash-can-outline' },
  { route: 'settings', name: 'settings', icon: 'cog-outline' },
] as const;

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // A closed drawer is only moved aside, where the keyboard would still reach it.
  const open = state.history.some((entry) => entry.type === 'drawer');

  function go(route: string) {
    navigation.navigate(route);
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      aria-hidden={!open}
      contentContainerStyle={[styles.menu, { paddingTop: top + space.lg, paddingBottom: bottom }]}
    >
      <View style={[styles.brand, { borderColor: palette.border }]}>
        <Image source={logo} style={styles.logo} accessibilityLabel="" />
        <View style={{ flex: 1 }}>
          <Text variant="heading">{t('common.appName')}</Text>
          <Text variant="caption" tone="quiet">
            {t('common.tagline')}
          </Text>
        </View>
      </View>
      {DESTINATIONS.map(({ route, name, icon }) => {
        const current = state.routes[state.index].name === route;
        return (
          <Touchable
            key={route}
            label={t(`common.nav.${name}`)}
            tabIndex={open ? 0 : -1}
            onPress={() => go(route)}
            style={[styles.item, current && { backgroundColor: palette.selected, borderColor: palette.primary }]}
          >
            <Icon name={icon} color={current ? palette.link : palette.quiet} />
            <Text variant={current ? 'strong' : 'body'} tone={current ? 'link' : 'text'} style={{ flex: 1 }}>
              {t(`common.nav.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: space.lg, gap: 2 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingBottom: space.lg,
    marginBottom: space.md,
    borderBottomWidth: 1,
  },
  logo: { width: 42, height: 42 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
});
