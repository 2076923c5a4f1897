import { clamp, type Point } from '@/lib/model/geometry';
import { fitted, isNote, type Note } from '@/lib/model/markup/kinds/note';
import { LINE_HEIGHT } from '@/lib/model/markup/text/metrics';
import { innerSize, pointIn } from '@/lib/model/markup/text/turnedBox';
import { paragraphsOf, wrap } from '@/lib/model/markup/text/wrap';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { sizeOf, type Page } from '@/lib/model/page';
import { newId } from '@/lib/platform/ids';
import { created } from '../markup/drafts';
import { AT_REST, rest, type Editor } from './editorState';
import { setFieldValue } from './fields/filling';
import { broughtOnto } from './handles';
import type { Style } from './styles';

const MARGIN = 8;
/** In ems: the least room that a new note gets before the page's edge. */
const LEAST_ROOM = 4;

/** How far the note's lines can run before they reach the page's margin. */
function roomFor(note: Note, page: Page) {
  const { x, y } = pointIn(note, 0, 0);
  const { width, height } = sizeOf(page);
  return Math.max(innerSize(note).width, [width - x, height - y, x, y][note.turn] - MARGIN);
}

/** A note whose first line starts at the point. */
export function noteAt({ state }: Editor, page: Page, point: Point<'page'>, kind: Note['kind'], content = ''): Note {
  const { color, size: fontSize } = state.getState().styles.text;
  const height = fontSize * LINE_HEIGHT;
  const x = clamp(point.x, 0, sizeOf(page).width - MARGIN - LEAST_ROOM * fontSize);
  const y = clamp(point.y - height / 2, 0, sizeOf(page).height - height);
  const lettering = { pageId: page.id, color, fontSize, content, turn: 0 as const, rect: { x, y, width: 0, height } };
  return fitted(created(kind === 'text' ? { ...lettering, kind } : { ...lettering, kind, look: 'text' }), Infinity);
}

export async function editNote(editor: Editor, note: Note) {
  if (note.kind === 'formFill') await editor.session.requireSigning();
  const { width } = innerSize(note);
  const isWrapped = wrap(note.content, note.fontSize, width).length > paragraphsOf(note.content).length;
  const wrapWidth = isWrapped ? width : roomFor(note, editor.session.page(note.pageId)!);
  editor.state.setState({ ...AT_REST, typing: { note, wrapWidth, caret: note.content.length, group: newId() } });
}

export const startNote = (editor: Editor, page: Page, point: Point<'page'>, kind: Note['kind']) =>
  editNote(editor, noteAt(editor, page, point, kind));

/** Every keystroke is stored, so there is nothing to lose when typing ends, however it ends. */
export function retype(editor: Editor, change: Partial<Pick<Note, 'content' | 'color' | 'fontSize'>>) {
  const { typing, focus } = editor.state.getState();
  if (!typing) return;
  const changed = { ...typing.note, ...change };
  const { group } = typing;
  // A note that would run off the foot of the page rises instead.
  const page = wholeOf(editor.session.page(changed.pageId)!);
  const note = focus ? changed : broughtOnto(fitted(changed, typing.wrapWidth), page);
  const caret = Math.max(0, typing.caret + note.content.length - typing.note.content.length);
  editor.state.setState({ typing: { ...typing, note, caret } });
  if (focus) return setFieldValue(editor, focus, note.content, group);
  return editor.session.edit(note.content.trim() ? { put: [note], group } : { remove: [note.id], group });
}

export function moveCaret({ state }: Editor, caret: number) {
  const { typing } = state.getState();
  if (typing && typing.caret !== caret) state.setState({ typing: { ...typing, caret } });
}

export const restyleTyping = (editor: Editor, { color, size }: Partial<Style>) =>
  retype(editor, { ...(color && { color }), ...(size && { fontSize: size }) });

/** Keeps the next keystroke from writing a stale copy over a note that was changed elsewhere. Returns how to stop. */
export const followChangesElsewhere = (editor: Editor) =>
  editor.session.onRefresh((changedIds) => {
    const { typing } = editor.state.getState();
    if (typing && !editor.session.page(typing.note.pageId)) return rest(editor);
    const note = typing && changedIds.has(typing.note.id) && editor.session.get(typing.note.id);
    if (note && isNote(note)) editor.state.setState({ typing: { ...typing, note } });
  });
