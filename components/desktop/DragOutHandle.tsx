import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { exportPdfAsking } from '@/lib/features/export/exportPdf';
import { onDocumentChange } from '@/lib/features/library/documentChanges';
import { attempt, notify } from '@/lib/features/notices/notices';
import type { Document } from '@/lib/model/document';
import { dragOut } from '@/lib/platform/dragOut';
import type { ExportedFile } from '@/lib/platform/share/types';
import { IconButton } from '../IconButton';
import { usePalette } from '../usePalette';

/** A drag must have its file from the first instant, so the PDF is made as the pointer arrives. */
export function DragOutHandle({ document: { id, passwordProtected } }: { document: Document }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const handle = useRef<View>(null);
  const making = useRef<AbortController | null>(null);
  const [file, setFile] = useState<ExportedFile | null>(null);

  useEffect(() => (file ? dragOut?.(handle.current!, file) : undefined), [file]);
  useEffect(() => {
    function discard() {
      making.current?.abort();
      making.current = null;
      setFile(null);
    }
    const stop = onDocumentChange(discard);
    return () => {
      stop();
      discard();
    };
  }, []);

  async function make() {
    if (making.current) return;
    const { signal } = (making.current = new AbortController());
    const made = await attempt(() => exportPdfAsking(id, { signal }));
    if (signal.aborted) return;
    if (made) setFile(made);
    else making.current = null;
  }

  if (!dragOut) return null;
  return (
    <View ref={handle} testID="drag-out">
      <IconButton
        icon="file-move-outline"
        color={file ? palette.link : undefined}
        label={t('desktop.dragOut')}
        onHoverIn={() => passwordProtected || make()}
        onPress={() => {
          notify({ kind: 'info', message: t('desktop.dragHint') });
          return make();
        }}
      />
    </View>
  );
}
