import { useMemo } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isDrawingTool } from '@/lib/features/editor/editorState';
import type { OpenEditor } from '@/lib/features/editor/openEditor';
import type { Page } from '@/lib/model/page';
import type { PageView } from '../pages/columnLayout';
import { PageScroller } from '../pages/PageScroller';
import type { Pointer, PointerListener } from '../pages/pointerGesture';
import type { Surface } from '../pages/surface';
import { useEditor, useEditorState, useSession } from './editorContext';
import { Messages } from './Messages';
import { EditedPage } from './page/EditedPage';
import { TOOL_ROW_HEIGHT } from './toolbar/Toolbar';
import { KeepInView } from './typing/KeepInView';
import { NoteInput } from './typing/NoteInput';

function listenerFor({ pointer }: OpenEditor, surface: Surface): PointerListener {
  let page: Page;
  const contactOf = (each: Pointer) => ({
    ...each,
    page,
    point: surface.toPage(page, each.at),
    scale: surface.scaleOf(page),
  });
  return {
    press(first) {
      page = surface.pageAt(first.at)!;
      if (pointer.press(contactOf(first))) surface.holdStill();
    },
    move: (next) => pointer.doing() !== 'idle' && pointer.move(contactOf(next)),
    release: (last) => pointer.doing() !== 'idle' && pointer.release(contactOf(last)),
    cancel: pointer.cancel,
  };
}

const renderPage = (view: PageView) => <EditedPage view={view} />;

interface Props {
  surface: Surface | null;
  onSurface(surface: Surface | null): void;
  initialPageId?: string;
  onPageChange(page: Page): void;
  hasDock: boolean;
}

/** The pages, and everything that lies on them or floats above them. */
export function Canvas({ surface, onSurface, initialPageId, onPageChange, hasDock }: Props) {
  const editor = useEditor();
  const pages = useSession((state) => state.pages);
  const draws = useEditorState((state) => isDrawingTool(state.tool));
  const listener = useMemo(() => (surface ? listenerFor(editor, surface) : undefined), [editor, surface]);
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the row of tools, and the options rise above it.
  const covered = Math.max(0, keyboard - (hasDock ? TOOL_ROW_HEIGHT + bottom : 0));
  return (
    <>
      {/* After a tap a browser sends mouse events too, which would take the focus from the note that it opened. */}
      <View style={{ flex: 1 }} onTouchEnd={(event) => editor.state.getState().typing && event.preventDefault()}>
        <PageScroller
          pages={pages}
          renderPage={renderPage}
          listener={listener}
          fingersToPan={draws ? 2 : 1}
          initialPageId={initialPageId}
          bottomRoom={Math.max(covered, hasDock ? 0 : bottom)}
          onPageChange={onPageChange}
          surfaceRef={onSurface}
        />
      </View>
      {surface && <NoteInput surface={surface} />}
      {surface && <KeepInView surface={surface} covered={covered} />}
      <Messages />
    </>
  );
}
