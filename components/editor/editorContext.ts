import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { EditorState } from '@/lib/features/editor/editorState';
import type { OpenEditor } from '@/lib/features/editor/openEditor';
import type { SessionState } from '@/lib/features/editor/session/markupSession';

export const EditorContext = createContext<OpenEditor | null>(null);

export const useEditor = () => useContext(EditorContext)!;
export const useEditorState = <T>(pick: (state: EditorState) => T) => useStore(useEditor().state, pick);
export const useSession = <T>(pick: (state: SessionState) => T) => useStore(useEditor().session.store, pick);

export function useSelection() {
  const { session } = useEditor();
  const selectedId = useEditorState((state) => state.selectedId);
  return useSession(() => session.get(selectedId));
}
