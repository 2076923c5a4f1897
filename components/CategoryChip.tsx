import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category } from '@/lib/model/document';
import type { IconName } from './Icon';
import { Text } from './Text';
import { accents, radius, space, tint, type Accent } from './theme';

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; accent: Accent }> = {
  receipt: { icon: 'receipt-text-outline', accent: 'green' },
  invoice: { icon: 'file-table-outline', accent: 'amber' },
  contract: { icon: 'file-sign', accent: 'violet' },
  id: { icon: 'card-account-details-outline', accent: 'red' },
  businessCard: { icon: 'card-account-phone-outline', accent: 'pink' },
  other: { icon: 'file-document-outline', accent: 'blue' },
};

export function CategoryChip({ category }: { category: Category }) {
  const { t } = useTranslation();
  const backgroundColor = tint(accents[CATEGORY_LOOKS[category].accent], 0.16);
  return (
    <View style={{ backgroundColor, borderRadius: radius.full, paddingHorizontal: space.sm, paddingVertical: 2 }}>
      <Text variant="caption">{t(`common.category.${category}`)}</Text>
    </View>
  );
}
