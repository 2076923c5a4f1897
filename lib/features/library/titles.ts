import { format } from 'date-fns';
import { i18n } from '@/lib/i18n';

export const fallbackTitle = (time: number) => i18n.t('library.scanTitle', { when: format(time, 'yyyy-MM-dd HH.mm') });
