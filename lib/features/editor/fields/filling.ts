import { created } from '@/lib/features/markup/drafts';
import type { FormField } from '@/lib/model/formField';
import { centreOf, contains, inflate } from '@/lib/model/geometry';
import { charactersOf } from '@/lib/model/markup/text/metrics';
import type { FormFill } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import { newId } from '@/lib/platform/ids';
import { AT_REST, rest, type Editor, type PlacedField } from '../editorState';
import { sign } from '../signing';
import type { Contact } from '../tools/tool';

const FIELD_INK = '#000000';
const USUAL_FONT_SIZE = 11;
const LOOKS = { text: 'text', choice: 'text', signature: 'text', checkbox: 'tick', radio: 'dot' } as const;

export const isToggle = ({ kind }: FormField) => kind === 'checkbox' || kind === 'radio';
const fileOf = ({ source }: Page) => source.file;

/** Every field that can be filled, in the order that Next takes them. */
export function allFields({ session, state }: Editor): PlacedField[] {
  const { fields } = state.getState();
  return session.store.getState().pages.flatMap((page) => (fields[page.id] ?? []).map((field) => ({ page, field })));
}

export const fieldAt = ({ state }: Editor, { page, point }: Contact, reach: number) =>
  state.getState().fields[page.id]?.find(({ rect }) => contains(inflate(rect, reach), point));

const fillOf = ({ session }: Editor, { page, field }: PlacedField) =>
  session
    .on(page.id)
    .find((markup): markup is FormFill => markup.kind === 'formFill' && markup.field?.widgetId === field.widgetId);

/** What a widget shows of its field's value: a box shows only the value that ticks it. */
const shownBy = (field: FormField, value: string) => (!isToggle(field) || value === field.onValue ? value : '');

export const valueOf = (editor: Editor, placed: PlacedField) =>
  fillOf(editor, placed)?.field?.value ?? shownBy(placed.field, placed.field.value);

function filled(editor: Editor, placed: PlacedField, value: string): FormFill {
  const { name, widgetId, kind, rect, turn, align, multiline, comb, maxLength, options, fontSize } = placed.field;
  const replaces = shownBy(placed.field, placed.field.value) !== '';
  const blank = { kind: 'formFill', pageId: placed.page.id, color: FIELD_INK, rect, turn, look: LOOKS[kind] } as const;
  return {
    ...(fillOf(editor, placed) ?? created({ ...blank, content: '', fontSize: fontSize || USUAL_FONT_SIZE })),
    content: isToggle(placed.field) ? '' : (options?.find((option) => option.value === value)?.label ?? value),
    field: { name, widgetId, value, align, multiline, cells: comb ? maxLength : undefined, replaces },
  };
}

/** Gives the value to every widget of the field. One that shows what the file came with needs no markup. */
export function setFieldValue(editor: Editor, { page, field }: PlacedField, value: string, group?: string) {
  const widgets = allFields(editor).filter(
    (other) => other.field.name === field.name && fileOf(other.page) === fileOf(page),
  );
  const isOriginal = (widget: PlacedField) =>
    shownBy(widget.field, value) === shownBy(widget.field, widget.field.value);
  return editor.session.edit({
    put: widgets
      .filter((widget) => !isOriginal(widget))
      .map((widget) => filled(editor, widget, shownBy(widget.field, value))),
    remove: widgets.filter(isOriginal).flatMap((widget) => fillOf(editor, widget)?.id ?? []),
    group,
  });
}

/** What a field takes of the text typed or pasted into it. */
export const acceptedBy = ({ maxLength }: FormField, text: string) =>
  maxLength ? charactersOf(text).slice(0, maxLength).join('') : text;

export async function focusField(editor: Editor, focus: PlacedField) {
  if (focus.field.kind !== 'text') return editor.state.setState({ ...AT_REST, focus });
  await editor.session.requireSigning();
  const note = filled(editor, focus, valueOf(editor, focus));
  editor.state.setState({
    ...AT_REST,
    focus,
    typing: { note, wrapWidth: note.rect.width, caret: note.content.length, group: newId() },
  });
}

/** What a tap on the field does. */
export async function activateField(editor: Editor, placed: PlacedField) {
  const { page, field } = placed;
  await editor.session.requireSigning();
  await focusField(editor, placed);
  if (field.kind === 'choice') editor.state.setState({ isChoosing: true });
  if (field.kind === 'signature') await sign(editor, { page, at: centreOf(field.rect), within: field.rect });
  if (isToggle(field)) await setFieldValue(editor, placed, valueOf(editor, placed) ? '' : (field.onValue ?? 'Yes'));
}

/** Goes to the next or previous field, or to the first one on or after `fromPage`. Past the last, filling ends. */
export function stepField(editor: Editor, direction: 1 | -1, fromPage?: Page) {
  const fields = allFields(editor);
  const { focus } = editor.state.getState();
  const index = fields.findIndex(({ field }) => field === focus?.field);
  const first = fields.find(({ page }) => page.position >= (fromPage?.position ?? 0)) ?? fields.at(0);
  const next = index < 0 ? first : fields[index + direction];
  return next ? focusField(editor, next) : rest(editor);
}
