import { useKeys } from '@/hooks/useKeys';
import { chooseTool, duplicate, nudge, removeSelected } from '@/lib/features/editor/commands';
import { rest, selectionOf, TOOLS, type Editor } from '@/lib/features/editor/editorState';
import { activateField, stepField } from '@/lib/features/editor/fields/filling';
import { editNote } from '@/lib/features/editor/typing';
import { attempt } from '@/lib/features/notices/notices';
import { isNote } from '@/lib/model/markup/kinds/note';
import type { KeyPress } from '@/lib/platform/desktopInput/types';
import { navigate } from '../pages/navigate';
import type { Surface } from '../pages/surface';
import { useEditor } from './editorContext';

type Actions = Record<string, (() => unknown) | undefined>;

const LARGE_NUDGE = 10;

function selectionActions(editor: Editor, { command, shift }: KeyPress): Actions {
  const selected = selectionOf(editor);
  const step = shift ? LARGE_NUDGE : 1;
  if (!selected) return {};
  if (command) return { d: () => duplicate(editor) };
  return {
    Delete: () => removeSelected(editor),
    Backspace: () => removeSelected(editor),
    ArrowLeft: () => nudge(editor, -step, 0),
    ArrowRight: () => nudge(editor, step, 0),
    ArrowUp: () => nudge(editor, 0, -step),
    ArrowDown: () => nudge(editor, 0, step),
    Enter: isNote(selected) ? () => editNote(editor, selected) : undefined,
  };
}

function fieldActions(editor: Editor, { shift }: KeyPress): Actions {
  const { focus } = editor.state.getState();
  return focus ? { Tab: () => stepField(editor, shift ? -1 : 1), ' ': () => activateField(editor, focus) } : {};
}

export function useEditorKeys(surface: Surface | null, travel: (direction: 'undo' | 'redo') => void) {
  const editor = useEditor();
  useKeys((press) => {
    const escape = () => (editor.pointer.doing() === 'idle' ? rest(editor) : editor.pointer.cancel());
    const general: Actions = press.command
      ? { z: () => travel(press.shift ? 'redo' : 'undo'), y: () => travel('redo') }
      : { Escape: escape, ...Object.fromEntries(TOOLS.map((tool, i) => [i + 1, () => chooseTool(editor, tool)])) };
    const action =
      selectionActions(editor, press)[press.key] ?? fieldActions(editor, press)[press.key] ?? general[press.key];
    if (action) void attempt(action);
    return !!action || (!!surface && navigate(surface, press, editor.session.store.getState().pages));
  });
}
