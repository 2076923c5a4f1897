import { useTranslation } from 'react-i18next';
import { sortSetting } from '@/lib/features/library/libraryList';
import { Button } from '../Button';

export function SortButton() {
  const { t } = useTranslation();
  const sort = sortSetting.useValue();
  return (
    <Button
      look="plain"
      icon="sort"
      label={t(`library.sort.${sort}`)}
      hint={t('library.sortHint')}
      onPress={() => sortSetting.set(sort === 'date' ? 'title' : 'date')}
    />
  );
}
