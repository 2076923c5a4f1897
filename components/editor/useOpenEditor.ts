import { useEffect, useState } from 'react';
import type { ToolName } from '@/lib/features/editor/editorState';
import { openEditor, type OpenEditor } from '@/lib/features/editor/openEditor';
import { mayEdit } from '@/lib/features/markup/signedPdf';
import { goBack } from '../Header';

export function useOpenEditor(documentId: string, tool?: ToolName) {
  const [opened, setOpened] = useState<{ editor?: OpenEditor; failure?: unknown }>({});
  useEffect(() => {
    let isWanted = true;
    const opening = openEditor(documentId, tool);
    opening
      .then(async (editor) => {
        if (!isWanted) return;
        setOpened({ editor });
        if (!(await mayEdit(documentId)) && isWanted) goBack();
      })
      .catch((failure) => setOpened({ failure }));
    return () => {
      isWanted = false;
      opening.then(
        (editor) => editor.close(),
        () => {},
      );
    };
  }, [documentId, tool]);
  return opened;
}
