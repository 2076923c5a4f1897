import { useTranslation } from 'react-i18next';
import { setCategory } from '@/lib/features/library/documents';
import { CATEGORIES, type Document } from '@/lib/model/document';
import { CATEGORY_LOOKS } from '../CategoryChip';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

export function CategorySheet({ document, onClose }: { document: Document; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('viewer.category')} onClose={onClose}>
      <Section>
        {CATEGORIES.map((category) => (
          <Row
            key={category}
            role="radio"
            checked={category === document.category}
            label={t(`common.category.${category}`)}
            {...CATEGORY_LOOKS[category]}
            onPress={() => setCategory(document.id, category).then(onClose)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
