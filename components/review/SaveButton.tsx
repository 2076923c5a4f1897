import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArrivals } from '@/lib/features/capture/arrivals';
import { SAVE_STEPS, saveScan } from '@/lib/features/capture/finishScan';
import { readPages } from '@/lib/features/library/pages';
import { isPhotoPage, type Page } from '@/lib/model/page';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Steps } from '../Steps';

const isCard = (page: Page) => isPhotoPage(page) && page.source.mode === 'card';

/** Saves the draft behind named steps, then puts the viewer in this screen's place, under a business card's fields. */
export function SaveButton({ documentId, pages }: { documentId: string; pages: Page[] }) {
  const { t } = useTranslation();
  const waiting = useArrivals((arrivals) => arrivals.waiting);
  const [saving, setSaving] = useState<{ step: number; stop(): void } | null>(null);

  async function save() {
    const cancel = new AbortController();
    function stop() {
      cancel.abort();
      setSaving(null);
    }
    try {
      await saveScan(documentId, {
        signal: cancel.signal,
        onStep: (step) => cancel.signal.aborted || setSaving({ step: SAVE_STEPS.indexOf(step), stop }),
      });
      const saved = await readPages(documentId);
      router.replace(`/document/${documentId}`);
      if (saved.every(isCard)) router.push(`/document/${documentId}/card`);
    } finally {
      setSaving(null);
    }
  }

  return (
    <>
      <Button icon="check" label={t('common.save')} onPress={save} style={{ flexGrow: 2 }} />
      {saving && (
        <Dialog title={t('capture.saving.title')} onDismiss={saving.stop}>
          <Steps
            steps={SAVE_STEPS.map((step) => t(`capture.saving.${step}`))}
            current={saving.step}
            fraction={saving.step === 0 ? pages.length / (pages.length + waiting) : 0}
          />
          <Button look="plain" label={t('common.cancel')} onPress={saving.stop} />
        </Dialog>
      )}
    </>
  );
}
