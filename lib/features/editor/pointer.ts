import { attempt } from '../notices/notices';
import { isDrawingTool, NO_PREVIEW, type Editor, type ToolName } from './editorState';
import { eraser } from './tools/eraser';
import { highlighter } from './tools/highlighter';
import { pen } from './tools/pen';
import { fill, selector, signer, text } from './tools/placing';
import { redactor } from './tools/redactor';
import type { Contact, Doing, Tool } from './tools/tool';

const TOOL_BY_NAME: Record<ToolName, Tool> = {
  select: selector,
  pen,
  highlighter,
  text,
  fill,
  signature: signer,
  redact: redactor,
};

/** Hands one pointer to the current tool. */
export function createPointer(editor: Editor) {
  let doing: Doing | null = null;

  function cancel() {
    doing = null;
    editor.preview.setState(NO_PREVIEW);
  }

  return {
    /** True if the tool wants the page to stay still. */
    press(contact: Contact) {
      cancel();
      if (contact.device === 'stylus' && !editor.state.getState().hasStylus)
        editor.state.setState({ hasStylus: true, fingerDraws: false });
      const { tool, isErasing, fingerDraws, showsHint } = editor.state.getState();
      if (contact.device === 'finger' && !fingerDraws && isDrawingTool(tool)) return false;
      if (showsHint) editor.state.setState({ showsHint: false });
      doing = (isErasing ? eraser : TOOL_BY_NAME[tool])(editor, contact);
      return doing?.holdsPage ?? false;
    },
    move(contact: Contact) {
      const next = doing?.move(contact);
      if (next !== undefined) doing = next;
    },
    release(contact: Contact) {
      const last = doing;
      const finished = attempt(() => last?.release(contact));
      cancel();
      return finished;
    },
    cancel,
    doing: () => doing?.name ?? 'idle',
  };
}
