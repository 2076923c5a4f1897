import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { importIncoming } from '@/lib/features/incoming/importIncoming';
import { attempt, notify } from '@/lib/features/notices/notices';
import { i18n } from '@/lib/i18n';
import { incoming } from '@/lib/platform/incoming';
import type { IncomingFile } from '@/lib/platform/incoming/types';
import { EmptyState } from '../EmptyState';
import { radius, space, tint } from '../theme';
import { usePalette } from '../usePalette';

async function importAndShow(arriving: Promise<IncomingFile[]>) {
  const files = await arriving;
  const { documentIds, draftId } = await importIncoming(files);
  if (draftId) router.navigate(`/review?document=${draftId}`);
  else if (documentIds.length === 1) router.push(`/document/${documentIds[0]}`);
  else if (documentIds.length === files.length)
    notify({ kind: 'success', message: i18n.t('desktop.imported', { count: files.length }) });
}

/** Imports what is dropped on the window or sent by another app, and shows that a drop is welcome. */
export function IncomingFiles() {
  const { t } = useTranslation();
  const palette = usePalette();
  const [hovering, setHovering] = useState(false);
  useEffect(
    () => incoming.listen({ onHover: setHovering, onFiles: (files) => void attempt(() => importAndShow(files)) }),
    [],
  );
  return (
    hovering && (
      <View style={[styles.target, { backgroundColor: tint(palette.page, 0.94), borderColor: palette.link }]}>
        <EmptyState icon="tray-arrow-down" title={t('desktop.drop')} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    inset: space.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
