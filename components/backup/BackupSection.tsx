import { useTranslation } from 'react-i18next';
import { lastBackup } from '@/lib/features/backup/reminder';
import { formatDay } from '@/lib/i18n/dates';
import { Row } from '../Row';
import { Section } from '../Section';
import { useBackup } from './useBackup';

export function BackupSection() {
  const { t } = useTranslation();
  const { backUp, restore, progress } = useBackup();
  const last = lastBackup.useValue();
  return (
    <>
      <Section title={t('backup.title')}>
        <Row
          icon="archive-arrow-down-outline"
          accent="violet"
          label={t('backup.backUp')}
          detail={last ? t('backup.last', { day: formatDay(last) }) : t('backup.never')}
          onPress={backUp}
        />
        <Row
          icon="backup-restore"
          accent="violet"
          label={t('backup.restore')}
          detail={t('backup.restoreDetail')}
          onPress={restore}
        />
      </Section>
      {progress}
    </>
  );
}
