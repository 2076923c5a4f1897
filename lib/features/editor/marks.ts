import { i18n } from '@/lib/i18n';
import { inflate } from '@/lib/model/geometry';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { created } from '../markup/drafts';
import { select, type Editor } from './editorState';
import { broughtOnto } from './handles';
import type { Contact } from './tools/tool';
import { noteAt, startNote } from './typing';

/** In ems: a tick is a little larger than the text beside it. */
const MARK_SIZE = 1.3;

const today = () =>
  new Intl.DateTimeFormat(i18n.language, { day: '2-digit', month: '2-digit', year: 'numeric' }).format(Date.now());

/** Fills in a page that has no fields of its own. */
export async function placeMark(editor: Editor, { page, point }: Contact) {
  const { mark, styles } = editor.state.getState();
  if (mark === 'text') return startNote(editor, page, point, 'formFill');
  if (mark === 'date') {
    const date = broughtOnto(noteAt(editor, page, point, 'formFill', today()), wholeOf(page));
    await editor.session.edit({ put: [date] });
    return select(editor, date.id);
  }
  const { color, size: fontSize } = styles.text;
  const rect = inflate({ ...point, width: 0, height: 0 }, (fontSize * MARK_SIZE) / 2);
  return editor.session.edit({
    put: [created({ kind: 'formFill', pageId: page.id, look: mark, content: '', turn: 0, color, fontSize, rect })],
  });
}
