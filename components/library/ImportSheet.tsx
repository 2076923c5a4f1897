import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanPickedPhotos } from '@/lib/features/capture/scanPhotos';
import { importPdfs } from '@/lib/features/pdf/importPdfs';
import { documentPicker } from '@/lib/platform/documentPicker';
import { Row } from '../Row';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { Steps } from '../Steps';

export const reviewScan = (draftId: string | null) => draftId && router.push(`/review?document=${draftId}`);

/** It stays open under the system's picker: iOS cannot present one while a sheet is being dismissed. */
export function ImportSheet({ onOpen, onClose }: { onOpen(documentId: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const [importing, setImporting] = useState(false);

  async function fromPhotos() {
    const draftId = await scanPickedPhotos();
    onClose();
    reviewScan(draftId);
  }

  async function fromPdfs() {
    const picked = await documentPicker.pickPdfs();
    setImporting(true);
    const ids = await importPdfs(picked);
    onClose();
    if (picked.length === 1 && ids.length === 1) onOpen(ids[0]);
  }

  return (
    <Sheet title={t('library.import')} onClose={onClose}>
      {importing ? (
        <Steps steps={[t('library.steps.choose'), t('library.steps.open')]} current={1} />
      ) : (
        <Section>
          <Row icon="image-multiple-outline" accent="green" label={t('library.importPhotos')} onPress={fromPhotos} />
          <Row icon="file-pdf-box" accent="red" label={t('library.importPdf')} onPress={fromPdfs} />
        </Section>
      )}
    </Sheet>
  );
}
