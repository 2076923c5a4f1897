import { useEffect, useReducer, useRef, useState } from 'react';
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

/** A drag must have its file from the first instant, so the PDF is made as the pointer arrives, and anew after any change. */
export function DragOutHandle({ document: { id, passwordProtected } }: { document: Document }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const handle = useRef<View>(null);
  const [isWanted, setWanted] = useState(false);
  const [changes, countChange] = useReducer((count) => count + 1, 0);
  const [file, setFile] = useState<ExportedFile | null>(null);

  useEffect(() => (file ? dragOut?.(handle.current!, file) : undefined), [file]);
  useEffect(
    () =>
      onDocumentChange(() => {
        setFile(null);
        countChange();
        // A change must not bring the password prompt back by itself.
        if (passwordProtected) setWanted(false);
      }),
    [passwordProtected],
  );
  useEffect(() => {
    if (!isWanted || file) return;
    const making = new AbortController();
    void attempt(() => exportPdfAsking(id, { signal: making.signal })).then((made) => {
      if (making.signal.aborted) return;
      if (made) setFile(made);
      else setWanted(false);
    });
    return () => making.abort();
  }, [id, isWanted, file, changes]);

  if (!dragOut) return null;
  return (
    <View ref={handle} testID="drag-out">
      <IconButton
        icon="file-move-outline"
        color={file ? palette.link : undefined}
        label={t('desktop.dragOut')}
        onHoverIn={() => passwordProtected || setWanted(true)}
        onHoverOut={() => passwordProtected || setWanted(false)}
        onPress={() => {
          notify({ kind: 'info', message: t('desktop.dragHint') });
          setWanted(true);
        }}
      />
    </View>
  );
}
