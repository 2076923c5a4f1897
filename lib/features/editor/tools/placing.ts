import { contains } from '@/lib/model/geometry';
import { isNote } from '@/lib/model/markup/kinds/note';
import type { Markup } from '@/lib/model/markup/types';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { rest, select, selectionOf, type Editor } from '../editorState';
import { fieldAt, activateField } from '../fields/filling';
import { placeMark } from '../marks';
import { sign } from '../signing';
import { editNote, startNote } from '../typing';
import { grab, markupAt, moving } from './handling';
import { pointing, reachOf, type Contact, type Tool } from './tool';

interface Habits {
  /** The markup that this tool picks up. */
  handles(markup: Markup): boolean;
  /** One tap on a note opens it for typing. Otherwise that takes a second. */
  types?: boolean;
  /** What a tap on bare page does. */
  place?(editor: Editor, press: Contact): unknown;
}

/** The tools that work by tapping. All of them fill a form's fields, and leave a drag on bare page to move it. */
const tapping =
  ({ handles, types, place }: Habits): Tool =>
  (editor, press) => {
    const field = fieldAt(editor, press, 0);
    const markup = markupAt(editor, press, handles, field ? 0 : reachOf(press));

    function tapMarkup(tapped: Markup) {
      const opens = isNote(tapped) && (types || selectionOf(editor) === tapped);
      return opens ? editNote(editor, tapped) : select(editor, tapped.id);
    }

    function tapPage() {
      const { typing, focus } = editor.state.getState();
      const near = field ?? fieldAt(editor, press, reachOf(press) / 2);
      const wasBusy = typing || focus?.field.kind === 'text' || selectionOf(editor);
      if (near) return activateField(editor, { page: press.page, field: near });
      rest(editor);
      if (!wasBusy && contains(wholeOf(press.page), press.point)) return place?.(editor, press);
    }

    return (
      grab(editor, press, (selected) => tapMarkup(markup ?? selected)) ??
      (markup
        ? pointing(press, { tap: () => tapMarkup(markup), drag: () => moving(editor, press, markup) })
        : pointing(press, { tap: tapPage }))
    );
  };

export const selector = tapping({ handles: () => true });

export const text = tapping({
  handles: isNote,
  types: true,
  place: (editor, { page, point }) => startNote(editor, page, point, 'text'),
});

export const fill = tapping({ handles: ({ kind }) => kind === 'formFill', types: true, place: placeMark });

export const signer = tapping({
  handles: ({ kind }) => kind === 'signature',
  place: (editor, { page, point }) => sign(editor, { page, at: point }),
});
