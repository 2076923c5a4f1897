import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hasRedactionsQuery } from '@/lib/features/export/prepareExport';
import { documentQuery } from '@/lib/features/library/documents';
import { redactEverywhere } from '@/lib/features/redaction/redactEverywhere';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Steps } from '../Steps';
import { ExportChoices } from './ExportChoices';
import { ExportOutcome } from './ExportOutcome';
import { useExportRun } from './useExportRun';

export function ExportSheet({ documentId, onClose }: { documentId: string; onClose(): void }) {
  const { t } = useTranslation();
  const { data: document } = useQuery(documentQuery(documentId));
  const { data: hasRedactions } = useQuery(hasRedactionsQuery(documentId));
  const { run, start, cancel } = useExportRun(documentId);
  function previewCsv() {
    onClose();
    router.push(`/receipts?document=${documentId}`);
  }
  if (!document) return null;
  const steps = run?.format.steps.filter((step) => step !== 'checking' || hasRedactions) ?? [];
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      {!run && <ExportChoices document={document} onExport={start} onCsv={previewCsv} />}
      {run && !run.result && (
        <>
          <Steps
            steps={steps.map((step) => t(`export.steps.${step}`))}
            current={Math.max(0, steps.indexOf(run.step))}
            fraction={run.fraction}
          />
          <Button look="outlined" label={t('common.cancel')} onPress={cancel} />
        </>
      )}
      {run?.result && (
        <ExportOutcome
          {...run.result}
          format={run.format}
          isProtected={!!run.password}
          onRedactEverywhere={async (texts) => {
            for (const text of texts) await redactEverywhere(documentId, text);
            await start(run.format, run.password);
          }}
          onDone={onClose}
        />
      )}
    </Sheet>
  );
}
