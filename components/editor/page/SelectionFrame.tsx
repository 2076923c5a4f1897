import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PageView } from '@/components/pages/columnLayout';
import { placeOnPage } from '@/components/pages/placeOnPage';
import { fixed, palettes, radius, tint } from '@/components/theme';
import { frameAround, handlesOf } from '@/lib/features/editor/handles';
import { boxOf } from '@/lib/model/markup';
import { useEditor, useEditorState, useSelection } from '../editorContext';

/** Pages are white in both themes. */
export const ON_PAPER = palettes.light.primary;
const HANDLE = 12;

export function SelectionFrame({ view: { page, scale } }: { view: PageView }) {
  const selected = useSelection();
  const dragged = useStore(useEditor().preview, ({ drafts }) => drafts.find(({ id }) => id === selected?.id));
  const isPeeking = useEditorState((state) => state.isPeeking);
  const markup = dragged ?? selected;
  if (markup?.pageId !== page.id) return null;
  return (
    <>
      {isPeeking && <View style={[styles.peek, placeOnPage(boxOf(markup), scale)]} />}
      <View testID="selection" style={[styles.frame, placeOnPage(frameAround(markup, scale), scale)]} />
      {handlesOf(markup, scale).map(({ role, point }, i) => (
        <View
          key={i}
          testID={`handle-${role}`}
          style={[
            styles.handle,
            role === 'wrap' && styles.wrap,
            { transform: [{ translateX: point.x * scale }, { translateY: point.y * scale }] },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1.5, borderColor: ON_PAPER, pointerEvents: 'none' },
  peek: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: fixed.black,
    backgroundColor: tint(fixed.black),
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    left: -HANDLE / 2,
    top: -HANDLE / 2,
    width: HANDLE,
    height: HANDLE,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: ON_PAPER,
    backgroundColor: fixed.paper,
    pointerEvents: 'none',
  },
  wrap: { borderRadius: 3, backgroundColor: ON_PAPER },
});
