import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { INK_COLORS } from '@/lib/features/markup/drafts';
import { confirm } from '@/lib/features/notices/questions';
import {
  saveSignature,
  SIGNATURE_KINDS,
  requireRoomFor,
  type Drawing,
  type Signature,
  type SignatureKind,
} from '@/lib/features/signatures/signatures';
import type { InkPoint } from '@/lib/model/markup/types';
import { Button } from '../Button';
import { Choices } from '../Choices';

import { IconButton } from '../IconButton';
import { Swatches } from '../markup/Swatches';
import { Overlay } from '../Overlay';
import { ProBadge } from '../pro/ProBadge';
import { Text } from '../Text';
import { fixed, radius, space } from '../theme';
import { usePalette } from '../usePalette';
import { DrawPad } from './DrawPad';

const { black, blue } = INK_COLORS;
const BLANK: Drawing = { strokes: [], width: 3.5, color: blue };

/** The draw pad. It is wider than other dialogs, as a signature needs all the room there is. */
export function SignatureDialog({ onSaved, onClose }: { onSaved?(signature: Signature): unknown; onClose(): void }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<SignatureKind>('signature');
  const [drawing, setDrawing] = useState(BLANK);
  const addStroke = useCallback(
    (stroke: InkPoint[]) => setDrawing((now) => ({ ...now, strokes: [...now.strokes, stroke] })),
    [],
  );
  const keepStrokes = (count: number) => setDrawing({ ...drawing, strokes: drawing.strokes.slice(0, count) });
  const palette = usePalette();
  const title = t(`signatures.padTitle.${kind}`);
  const isBlank = drawing.strokes.length === 0;

  async function leave() {
    const question = { title: t('signatures.discardTitle'), confirmLabel: t('signatures.discard'), destructive: true };
    if (isBlank || (await confirm(question))) onClose();
  }

  async function save() {
    const signature = await saveSignature(kind, drawing);
    onClose();
    await onSaved?.(signature);
  }

  return (
    <Overlay label={title} onDismiss={leave}>
      <ScrollView
        style={{ backgroundColor: fixed.scrim }}
        contentContainerStyle={styles.centre}
        alwaysBounceVertical={false}
      >
        <View style={[styles.card, { backgroundColor: palette.page, borderColor: palette.border }]}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Choices
            label={t('common.nav.signatures')}
            choices={SIGNATURE_KINDS.map((value) => ({
              value,
              label: t(`signatures.kind.${value}`),
              badge: value === 'initials' && <ProBadge compact />,
            }))}
            value={kind}
            onChange={(next) => requireRoomFor(next).then(() => setKind(next))}
          />
          <View style={{ gap: space.xs }}>
            <DrawPad drawing={drawing} onStroke={addStroke} />
            <View style={styles.row}>
              <Swatches
                colors={{ blue, black }}
                value={drawing.color}
                onChange={(color) => setDrawing({ ...drawing, color })}
              />
              <View style={{ flex: 1 }} />
              <IconButton icon="undo" label={t('common.undo')} disabled={isBlank} onPress={() => keepStrokes(-1)} />
              <Button look="plain" label={t('signatures.clear')} disabled={isBlank} onPress={() => keepStrokes(0)} />
            </View>
          </View>
          <View style={[styles.row, { gap: space.md }]}>
            <Button look="outlined" label={t('common.cancel')} onPress={leave} style={{ flex: 1 }} />
            <Button label={t('common.save')} disabled={isBlank} onPress={save} style={{ flex: 1 }} />
          </View>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.sm },
  card: { width: '100%', maxWidth: 600, gap: space.md, padding: space.lg, borderRadius: radius.md, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
