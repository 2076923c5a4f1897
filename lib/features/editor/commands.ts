import type { Rect } from '@/lib/model/geometry';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { belongsToField } from '@/lib/model/markup/kinds/formFill';
import type { Page } from '@/lib/model/page';
import { boxesOver } from '@/lib/model/redaction/boxes';
import { created, redactionOf } from '../markup/drafts';
import { AT_REST, rest, select, selectionOf, wordsOn, type Editor, type ToolName } from './editorState';
import { movedWithin } from './handles';
import { rememberedStyles, type Style, type Styles } from './styles';
import { restyleTyping } from './typing';

const DUPLICATE_OFFSET = 14;

export const chooseTool = ({ state }: Editor, tool: ToolName) =>
  state.setState({ ...AT_REST, tool, isErasing: false, showsHint: true });

/** Sets a tool's colour or size, for now and for next time. A note that is being typed takes it on. */
export function setStyle(editor: Editor, tool: keyof Styles, change: Partial<Style>) {
  const before = editor.state.getState().styles;
  const styles = { ...before, [tool]: { ...before[tool], ...change } };
  editor.state.setState({ styles, isErasing: false });
  return Promise.all([restyleTyping(editor, change), rememberedStyles.set(styles)]);
}

export function recolour(editor: Editor, color: string) {
  const selected = selectionOf(editor);
  if (selected && selected.kind !== 'redaction' && selected.color !== color)
    return editor.session.edit({ put: [{ ...selected, color }] });
}

/** A run of nudges is one undo step. */
export function nudge(editor: Editor, x: number, y: number) {
  const selected = selectionOf(editor);
  if (!selected) return;
  const moved = movedWithin(selected, { x, y }, wholeOf(editor.session.page(selected.pageId)!));
  return editor.session.edit({ put: [moved], group: `nudge ${selected.id}` });
}

export async function duplicate(editor: Editor) {
  const selected = selectionOf(editor);
  if (!selected) return;
  const page = wholeOf(editor.session.page(selected.pageId)!);
  const beside = (offset: number) => movedWithin(selected, { x: offset, y: offset }, page);
  const below = beside(DUPLICATE_OFFSET);
  const copy = created(below === selected ? beside(-DUPLICATE_OFFSET) : below);
  await editor.session.edit({ put: [copy] });
  select(editor, copy.id);
}

/** Selects the markup after the one last selected, starting on the given page and going round the document. */
export function selectNext(editor: Editor, from: Page) {
  const { session, state } = editor;
  const { pages } = session.store.getState();
  const all = pages.flatMap(({ id }) => session.on(id)).filter((markup) => !belongsToField(markup));
  const index = all.findIndex(({ id }) => id === state.getState().lastSelectedId);
  const next = index < 0 ? (all.find(({ pageId }) => pageId === from.id) ?? all.at(0)) : all[(index + 1) % all.length];
  if (next) select(editor, next.id);
  return next;
}

export function removeSelected(editor: Editor) {
  const selected = selectionOf(editor);
  rest(editor);
  return selected && editor.session.edit({ remove: [selected.id] });
}

export const redactBoxes = ({ session }: Editor, boxes: { pageId: string; rect: Rect<'page'> }[]) =>
  session.edit({ put: boxes.map(({ pageId, rect }) => created(redactionOf(pageId, rect))) });

export function redactScribbled(editor: Editor) {
  const { scribbled } = editor.state.getState();
  if (!scribbled) return;
  editor.state.setState({ scribbled: null });
  return redactBoxes(
    editor,
    boxesOver(scribbled.words, wordsOn(editor, scribbled.page)).map((rect) => ({ pageId: scribbled.page.id, rect })),
  );
}

export function removeAllMarkup(editor: Editor) {
  editor.state.setState({ ...AT_REST, scribbled: null });
  return editor.session.removeAll();
}

/** Returns a markup that it changed, for the screen to bring into view. */
export function travel(editor: Editor, direction: 'undo' | 'redo') {
  const { selectedId } = editor.state.getState();
  const [change] = editor.session[direction]();
  editor.state.setState({ ...AT_REST, scribbled: null, selectedId: editor.session.get(selectedId)?.id ?? null });
  return change && (change.after ?? change.before);
}
