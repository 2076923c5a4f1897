import type { StoreApi } from 'zustand';
import type { FormField } from '@/lib/model/formField';
import type { Point, Rect } from '@/lib/model/geometry';
import type { Note } from '@/lib/model/markup/kinds/note';
import type { Markup } from '@/lib/model/markup/types';
import type { Page } from '@/lib/model/page';
import type { Word } from '@/lib/model/word';
import type { MarkupSession } from './session/markupSession';
import type { Styles } from './styles';

export const TOOLS = ['select', 'pen', 'highlighter', 'text', 'fill', 'signature', 'redact'] as const;
export type ToolName = (typeof TOOLS)[number];

/** These take every single pointer, so it takes two fingers to move the page. */
export const isDrawingTool = (tool: ToolName) => tool === 'pen' || tool === 'highlighter' || tool === 'redact';

export const MARKS = ['text', 'tick', 'cross', 'date'] as const;

export interface PlacedField {
  page: Page;
  field: FormField;
}

export interface Typing {
  /** As typed so far. It is stored only while it says something. */
  note: Note;
  wrapWidth: number;
  /** An index into its content. */
  caret: number;
  /** Its undo step. */
  group: string;
}

/** Where a signature goes: around a point, or into a form's signature field. */
export interface SigningPlace {
  page: Page;
  at: Point<'page'>;
  within?: Rect<'page'>;
}

export interface EditorState {
  tool: ToolName;
  styles: Styles;
  isErasing: boolean;
  /** What a tap puts on a page that has no field there. */
  mark: (typeof MARKS)[number];
  /** Null for the default one. */
  signatureId: string | null;
  selectedId: string | null;
  lastSelectedId: string | null;
  isPeeking: boolean;
  typing: Typing | null;
  focus: PlacedField | null;
  isChoosing: boolean;
  /** The draw pad is open, for a signature that then goes here. */
  awaitingSignature: SigningPlace | null;
  /** Words that were scribbled over, to offer Redact for. */
  scribbled: { page: Page; words: Word[] } | null;
  hasStylus: boolean;
  fingerDraws: boolean;
  showsHint: boolean;
  /** By page, for those that have been on screen. */
  words: Record<string, Word[]>;
  fields: Record<string, FormField[]>;
}

/** What the gesture under way would do. It changes with every move, so it has a store of its own. */
export interface Preview {
  drafts: readonly Markup[];
  hiddenIds: readonly string[];
}

export const NO_PREVIEW: Preview = { drafts: [], hiddenIds: [] };

export interface Editor {
  documentId: string;
  session: MarkupSession;
  state: StoreApi<EditorState>;
  preview: StoreApi<Preview>;
}

/** Nothing selected, typed or asked. */
export const AT_REST = {
  selectedId: null,
  isPeeking: false,
  typing: null,
  focus: null,
  isChoosing: false,
} satisfies Partial<EditorState>;

export const rest = ({ state }: Editor) => state.setState(AT_REST);
export const select = ({ state }: Editor, selectedId: string) =>
  state.setState({ ...AT_REST, selectedId, lastSelectedId: selectedId, showsHint: false });
export const selectionOf = ({ session, state }: Editor) => session.get(state.getState().selectedId);
export const wordsOn = ({ state }: Editor, page: Page) => state.getState().words[page.id] ?? [];
