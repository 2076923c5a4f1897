import { useTranslation } from 'react-i18next';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { putOffBackup, useBackupIsDue } from '@/lib/features/backup/reminder';
import { libraryQuery } from '@/lib/features/library/libraryList';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { useBackup } from './useBackup';

export function BackupBanner() {
  const { t } = useTranslation();
  const { backUp, progress } = useBackup();
  const { data: newestFirst } = useLiveQuery(libraryQuery);
  if (!useBackupIsDue(newestFirst?.[0]?.createdAt ?? 0)) return null;
  return (
    <>
      <Banner kind="warning" icon="archive-alert-outline" message={t('backup.reminder')}>
        <Button look="plain" label={t('backup.later')} onPress={putOffBackup} />
        <Button look="plain" label={t('backup.backUp')} onPress={backUp} />
      </Banner>
      {progress}
    </>
  );
}
