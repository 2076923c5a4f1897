import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { lettering, SMALLEST_SET_SIZE } from '@/components/markup/lettering';
import type { Surface } from '@/components/pages/surface';
import { fixed } from '@/components/theme';
import { rest, type Typing } from '@/lib/features/editor/editorState';
import { acceptedBy, stepField } from '@/lib/features/editor/fields/filling';
import { moveCaret, retype } from '@/lib/features/editor/typing';
import { typingBox } from '@/lib/features/editor/typingBox';
import { attempt } from '@/lib/features/notices/notices';
import { useEditor, useEditorState } from '../editorContext';
import { ON_PAPER } from '../page/SelectionFrame';

const ALIGN = { left: 'left', centre: 'center', right: 'right' } as const;
/** In the input's own points. Text engines round, and the caret needs room at the end of a full line. */
const SLACK = 3;
const OUTLINE_GAP = 8;

function Input({ surface, typing }: { surface: Surface; typing: Typing }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const field = useEditorState((state) => state.focus?.field);
  const input = useRef<TextInput>(null);
  const { note } = typing;
  const box = typingBox(typing);
  const unit = SMALLEST_SET_SIZE / box.fontSize;
  const isOneLine = !!field && !field.multiline;

  const { x: cameraX, y: cameraY, zoom } = surface.live;
  const slot = surface.slotOf({ id: note.pageId });
  const [left, top] = [slot.x + box.origin.x * slot.scale, slot.y + box.origin.y * slot.scale];
  const [shrink, rotate] = [slot.scale / unit, `${note.turn * 90}deg`];
  const pinned = useAnimatedStyle(() => ({
    transform: [
      { translateX: left * zoom.get() + cameraX.get() },
      { translateY: top * zoom.get() + cameraY.get() },
      { rotate },
      { scale: shrink * zoom.get() },
    ],
  }));

  // In a browser, choosing a colour or size takes the focus away.
  useEffect(() => input.current?.focus(), [note.color, note.fontSize]);

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (key === 'Escape') rest(editor);
    if (key !== 'Tab' || !field) return;
    event.preventDefault();
    void attempt(() => stepField(editor, shiftKey ? -1 : 1));
  }

  const size = { width: box.width * unit + SLACK, height: box.height * unit + (isOneLine ? 0 : SLACK) };
  // A comb's letters are drawn in their boxes by the page, so its input only listens.
  const isUnseen = !!box.field?.cells;
  return (
    <Animated.View style={[styles.pinned, size, pinned]}>
      {!field && <View style={styles.outline} />}
      <TextInput
        ref={input}
        aria-label={field?.label ?? t('editor.note')}
        autoFocus
        multiline={!isOneLine}
        scrollEnabled={false}
        allowFontScaling={false}
        autoCorrect={!field}
        autoComplete="off"
        caretHidden={isUnseen}
        disableFullscreenUI
        enterKeyHint={isOneLine ? 'next' : undefined}
        submitBehavior={isOneLine ? 'submit' : 'newline'}
        value={note.content}
        onChangeText={(text) => attempt(() => retype(editor, { content: field ? acceptedBy(field, text) : text }))}
        onSelectionChange={({ nativeEvent }) => moveCaret(editor, nativeEvent.selection.end)}
        onSubmitEditing={isOneLine ? () => attempt(() => stepField(editor, 1)) : undefined}
        onKeyPress={onKeyPress}
        style={[
          styles.input,
          size,
          lettering(SMALLEST_SET_SIZE, isUnseen ? 'transparent' : note.color),
          { textAlign: ALIGN[field?.align ?? 'left'] },
          box.field?.replaces && !isUnseen && { backgroundColor: fixed.paper },
        ]}
      />
    </Animated.View>
  );
}

/** The text being typed, in its place on the page. It lies above the pages so that its own touches are left to it. */
export function NoteInput({ surface }: { surface: Surface }) {
  const typing = useEditorState((state) => state.typing);
  return (
    typing && (
      <View style={styles.clip}>
        <Input key={typing.group} surface={surface} typing={typing} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  pinned: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  outline: {
    position: 'absolute',
    inset: -OUTLINE_GAP,
    borderWidth: 2,
    borderRadius: OUTLINE_GAP,
    borderColor: ON_PAPER,
  },
  input: { padding: 0, overflow: 'hidden', textAlignVertical: 'top', outlineWidth: 0 },
});
