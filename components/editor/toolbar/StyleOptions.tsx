import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Swatches } from '@/components/markup/Swatches';
import { Text } from '@/components/Text';
import { radius } from '@/components/theme';
import { usePalette } from '@/components/usePalette';
import { setStyle } from '@/lib/features/editor/commands';
import { steppedFontSize, WIDTHS } from '@/lib/features/editor/styles';
import { HIGHLIGHT_COLORS, INK_COLORS } from '@/lib/features/markup/drafts';
import { useEditor, useEditorState } from '../editorContext';
import { Option, OptionRow, Rule } from './controls';

export function StrokeOptions({ tool, onWidth }: { tool: keyof typeof WIDTHS; onWidth(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const palette = usePalette();
  const { color, size } = useEditorState((state) => state.styles[tool]);
  const isErasing = useEditorState((state) => state.isErasing);
  const height = 1.5 + (12 * size) / WIDTHS[tool].most;
  return (
    <OptionRow>
      <Swatches
        colors={tool === 'pen' ? INK_COLORS : HIGHLIGHT_COLORS}
        value={isErasing ? null : color}
        onChange={(next) => setStyle(editor, tool, { color: next })}
      />
      <Rule />
      <Option label={t('editor.width')} onPress={onWidth}>
        <View
          style={{
            width: 24,
            height,
            borderRadius: radius.full,
            backgroundColor: palette.text,
            transform: [{ rotate: '-45deg' }],
          }}
        />
      </Option>
      <Option
        icon="eraser"
        label={t('editor.eraser')}
        chosen={isErasing}
        onPress={() => editor.state.setState({ isErasing: !isErasing })}
      />
    </OptionRow>
  );
}

export function TextOptions() {
  const { t } = useTranslation();
  const editor = useEditor();
  const color = useEditorState(({ typing, styles }) => typing?.note.color ?? styles.text.color);
  const size = useEditorState(({ typing, styles }) => typing?.note.fontSize ?? styles.text.size);
  const sizing = (direction: 1 | -1) => ({
    disabled: steppedFontSize(size, direction) === size,
    onPress: () => setStyle(editor, 'text', { size: steppedFontSize(size, direction) }),
  });
  return (
    <OptionRow>
      <Swatches colors={INK_COLORS} value={color} onChange={(next) => setStyle(editor, 'text', { color: next })} />
      <Rule />
      <Option icon="format-font-size-decrease" label={t('editor.smaller')} {...sizing(-1)} />
      <Size points={size} />
      <Option icon="format-font-size-increase" label={t('editor.larger')} {...sizing(1)} />
    </OptionRow>
  );
}

/** The narrowest phones have no room for the number. */
function Size({ points }: { points: number }) {
  return (
    useWindowDimensions().width >= 350 && (
      <Text variant="label" centred maxFontSizeMultiplier={1.2} aria-live="polite" style={{ minWidth: 20 }}>
        {Math.round(points)}
      </Text>
    )
  );
}
