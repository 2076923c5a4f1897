import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/lib/features/pro/limits';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';

/** What a free user sees in place of a Pro screen's content. */
export function ProPreview({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} accent="violet" title={title} detail={detail}>
      <Button icon="lock-open-outline" label={t('viewer.getPro')} onPress={() => openPaywall()} />
    </EmptyState>
  );
}
