import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { backUp } from '@/lib/features/backup/backUp';
import { restorePicked } from '@/lib/features/backup/restore';
import { notify } from '@/lib/features/notices/notices';
import { confirm } from '@/lib/features/notices/questions';
import { Dialog } from '../Dialog';
import { Steps } from '../Steps';

type Job = 'backUp' | 'restore';

/** Backing up and restoring, with the dialog that shows their progress. */
export function useBackup() {
  const { t } = useTranslation();
  const [running, setRunning] = useState<{ job: Job; fraction: number } | null>(null);

  const run = <T,>(job: Job, work: (onProgress: (fraction: number) => void) => Promise<T>) =>
    work((fraction) => setRunning({ job, fraction })).finally(() => setRunning(null));

  return {
    async backUp() {
      if (
        !(await confirm({ title: t('backup.backUp'), message: t('backup.unredacted'), confirmLabel: t('backup.save') }))
      )
        return;
      if (await run('backUp', backUp)) notify({ kind: 'success', message: t('backup.saved') });
    },
    async restore() {
      const count = await run('restore', restorePicked);
      if (count !== null)
        notify({ kind: 'success', message: count > 0 ? t('backup.restored', { count }) : t('backup.nothingMissing') });
    },
    progress: running && (
      <Dialog title={t(`backup.${running.job}`)} onDismiss={() => {}}>
        <Steps steps={[t('backup.choosing'), t('backup.copying')]} current={1} fraction={running.fraction} />
      </Dialog>
    ),
  };
}
