import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function LibraryRoute() {
  const { t } = useTranslation();
  return (
    <Screen leading="menu" icon="file-document-multiple-outline" title={t('common.nav.library')}>
      {null}
    </Screen>
  );
}
