import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space, TOUCH_TARGET } from '@/components/theme';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/components/usePalette';
import { chooseTool } from '@/lib/features/editor/commands';
import { TOOLS, type ToolName } from '@/lib/features/editor/editorState';
import { useEditor, useEditorState } from '../editorContext';

export const TOOL_ROW_HEIGHT = 60;
const OPTIONS_HEIGHT = 52;
/** The room that seven names need. With less, the hint names the tool. */
const NAMED_WIDTH = 356;

const ICONS: Record<ToolName, IconName> = {
  select: 'cursor-default-outline',
  pen: 'pen',
  highlighter: 'marker',
  text: 'format-text',
  fill: 'form-textbox',
  signature: 'signature-freehand',
  redact: 'eye-off-outline',
};

function Tools() {
  const { t } = useTranslation();
  const editor = useEditor();
  const palette = usePalette();
  const current = useEditorState((state) => state.tool);
  const { width, fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={t('editor.tools')} style={styles.tools}>
      {TOOLS.map((tool) => {
        const isChosen = tool === current;
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={isChosen}
            label={t(`editor.tool.${tool}`)}
            onPress={() => chooseTool(editor, tool)}
            style={styles.tool}
          >
            <View style={[styles.pill, isChosen && { backgroundColor: palette.primary }]}>
              <Icon name={ICONS[tool]} color={isChosen ? palette.onPrimary : palette.text} />
            </View>
            {width / fontScale >= NAMED_WIDTH && (
              <Text
                variant="caption"
                tone={isChosen ? 'link' : 'quiet'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
              >
                {t(`editor.tool.${tool}`)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** On a phone: the tools under the thumb, with their options above them. */
export function Dock({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: TOOL_ROW_HEIGHT + bottom }}
      style={{ backgroundColor: palette.page, paddingBottom: bottom }}
    >
      <View style={[styles.options, { backgroundColor: palette.card, borderColor: palette.border }]}>{children}</View>
      <View style={styles.narrow}>
        <Tools />
      </View>
    </KeyboardStickyView>
  );
}

export function TopBar({ children }: { children: ReactNode }) {
  const palette = usePalette();
  return (
    <View style={[styles.topBar, { backgroundColor: palette.card, borderColor: palette.border }]}>
      <View style={styles.half}>
        <Tools />
      </View>
      <View style={[styles.rule, { backgroundColor: palette.border }]} />
      <View style={styles.half}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', height: TOOL_ROW_HEIGHT, paddingHorizontal: space.xs },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sm,
  },
  pill: { width: 42, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  name: { fontSize: 11, letterSpacing: -0.2 },
  options: { height: OPTIONS_HEIGHT, justifyContent: 'center', borderTopWidth: 1, borderBottomWidth: 1 },
  narrow: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  topBar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, borderBottomWidth: 1 },
  half: { flexShrink: 1, width: 440 },
  rule: { width: 1, height: 32 },
});
