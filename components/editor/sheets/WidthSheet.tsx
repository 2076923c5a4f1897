import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Choices } from '@/components/Choices';
import { MarkupLayer } from '@/components/markup/MarkupLayer';
import { Sheet } from '@/components/Sheet';
import { fixed, radius, TOUCH_TARGET } from '@/components/theme';
import { usePalette } from '@/components/usePalette';
import { setStyle } from '@/lib/features/editor/commands';
import { WIDTHS } from '@/lib/features/editor/styles';
import { attempt } from '@/lib/features/notices/notices';
import type { Markup } from '@/lib/model/markup/types';
import { useEditor, useEditorState } from '../editorContext';

const SAMPLE = { x: 0, y: 0, width: 260, height: 80 };
const WAVE = Array.from({ length: 56 }, (_, i) => ({ x: 20 + i * 4, y: 40 - 16 * Math.sin(i / 5.8), pressure: 0.5 }));

export function WidthSheet({ onClose }: { onClose(): void }) {
  const { t, i18n } = useTranslation();
  const editor = useEditor();
  const palette = usePalette();
  const tool = useEditorState((state) => (state.tool === 'highlighter' ? 'highlighter' : 'pen'));
  const { color, size } = useEditorState((state) => state.styles[tool]);
  const { least, most, step, usual } = WIDTHS[tool];
  const stroke = { id: 'sample', pageId: '', createdAt: 0, color, width: size, points: WAVE };
  const sample: Markup = tool === 'pen' ? { ...stroke, kind: 'ink' } : { ...stroke, kind: 'highlight', rects: [] };
  const inPoints = (width: number) => t('editor.points', { size: width.toLocaleString(i18n.language) });
  const setWidth = (width: number) => setStyle(editor, tool, { size: width });

  return (
    <Sheet title={`${t('editor.width')} · ${inPoints(size)}`} onClose={onClose}>
      <View style={[styles.paper, { borderColor: palette.border }]}>
        <View style={{ width: SAMPLE.width, height: SAMPLE.height }}>
          <MarkupLayer markups={[sample]} window={SAMPLE} scale={1} />
        </View>
      </View>
      <Slider
        aria-label={t('editor.width')}
        aria-valuenow={size}
        minimumValue={least}
        maximumValue={most}
        step={step}
        value={size}
        onValueChange={(width) => attempt(() => setWidth(width))}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.quiet}
        thumbTintColor={palette.primary}
        style={{ height: TOUCH_TARGET }}
      />
      <Choices
        label={t('editor.width')}
        choices={usual.map((value) => ({ value, label: inPoints(value) }))}
        value={size}
        onChange={(width) => setWidth(width).then(onClose)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: { alignItems: 'center', backgroundColor: fixed.paper, borderWidth: 1, borderRadius: radius.md },
});
