import { Drawer } from 'expo-router/drawer';
import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { fixed } from '@/components/theme';
import { usePalette } from '@/components/usePalette';

export default function DrawerLayout() {
  const palette = usePalette();
  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: fixed.scrim,
        drawerStyle: { width: 300, backgroundColor: palette.card },
        sceneStyle: { backgroundColor: palette.page },
      }}
    />
  );
}
