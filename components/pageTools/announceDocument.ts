import { router } from 'expo-router';
import { notify } from '@/lib/features/notices/notices';
import { i18n } from '@/lib/i18n';

export const announceDocument = (id: string) =>
  notify({
    kind: 'success',
    message: i18n.t('pageTools.created'),
    action: { label: i18n.t('pageTools.open'), run: () => router.push({ pathname: '/document/[id]', params: { id } }) },
  });
