import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../Icon';
import { Text } from '../Text';
import { space } from '../theme';

const BENEFITS = [
  { name: 'search', icon: 'text-search', accent: 'blue' },
  { name: 'signing', icon: 'draw', accent: 'pink' },
  { name: 'filing', icon: 'folder-star-outline', accent: 'amber' },
  { name: 'pages', icon: 'file-multiple-outline', accent: 'violet' },
  { name: 'privacy', icon: 'shield-lock-outline', accent: 'green' },
] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <View style={{ gap: space.sm }}>
      {BENEFITS.map(({ name, icon, accent }) => (
        <View key={name} style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
          <IconTile name={icon} accent={accent} size={32} />
          <Text variant="detail" style={{ flex: 1 }}>
            {t(`pro.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
