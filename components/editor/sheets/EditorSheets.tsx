import { FindAndRedactSheet } from '@/components/redaction/FindAndRedactSheet';
import { SignatureDialog } from '@/components/signatures/SignatureDialog';
import { redactBoxes } from '@/lib/features/editor/commands';
import { placeSignature } from '@/lib/features/editor/signing';
import { useEditor, useEditorState } from '../editorContext';
import { ChoiceSheet } from './ChoiceSheet';
import { MoreSheet } from './MoreSheet';
import { WidthSheet } from './WidthSheet';

export type SheetName = 'more' | 'width' | 'find';

export function EditorSheets({ open, onClose }: { open: SheetName | null; onClose(): void }) {
  const editor = useEditor();
  const place = useEditorState((state) => state.awaitingSignature);
  const choice = useEditorState((state) => (state.isChoosing ? state.focus : null));

  if (choice) return <ChoiceSheet focus={choice} />;
  if (place) {
    return (
      <SignatureDialog
        onSaved={(signature) => placeSignature(editor, signature, place)}
        onClose={() => editor.state.setState({ awaitingSignature: null })}
      />
    );
  }
  if (open === 'more') return <MoreSheet onClose={onClose} />;
  if (open === 'width') return <WidthSheet onClose={onClose} />;
  if (open === 'find')
    return (
      <FindAndRedactSheet
        documentId={editor.documentId}
        onRedact={(boxes) => redactBoxes(editor, boxes)}
        onClose={onClose}
      />
    );
  return null;
}
