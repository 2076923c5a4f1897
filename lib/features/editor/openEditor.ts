import { createStore } from 'zustand';
import type { Page } from '@/lib/model/page';
import { selectPageContent } from '../library/pageContent';
import { reportFailure } from '../notices/notices';
import { onWrite, read } from '../storage/database';
import { AT_REST, NO_PREVIEW, type Editor, type EditorState, type ToolName } from './editorState';
import { fieldLoader } from './fields/loadFields';
import { createPointer } from './pointer';
import { openMarkupSession } from './session/markupSession';
import { rememberedStyles } from './styles';
import { followChangesElsewhere } from './typing';

/** Everything that Edit mode does, without its screen. */
export async function openEditor(documentId: string, tool?: ToolName) {
  const session = await openMarkupSession(documentId);
  const state = createStore<EditorState>(() => ({
    ...AT_REST,
    tool: tool ?? 'pen',
    styles: rememberedStyles.get(),
    isErasing: false,
    mark: 'text',
    signatureId: null,
    lastSelectedId: null,
    awaitingSignature: null,
    scribbled: null,
    hasStylus: false,
    fingerDraws: true,
    showsHint: true,
    words: {},
    fields: {},
  }));
  const editor: Editor = { documentId, session, state, preview: createStore(() => NO_PREVIEW) };
  const closing = new AbortController();
  const loadFields = fieldLoader(editor, closing.signal);
  const shown = new Set<string>();

  async function loadWords(pageId: string) {
    const page = session.page(pageId);
    if (!page) return;
    // Only their boxes are used, and a swipe should find a line whether or not part of it is redacted.
    const { words, hiddenWords } = await read((db) => selectPageContent(db, page));
    const all = [...words, ...hiddenWords].sort((a, b) => a.line - b.line);
    state.setState((now) => ({ words: { ...now.words, [pageId]: all } }));
  }

  const reloadWords = () => shown.forEach((pageId) => loadWords(pageId).catch(reportFailure));
  const stops = [
    session.close,
    () => closing.abort(),
    followChangesElsewhere(editor),
    onWrite((tables) => tables.has('page_texts') && reloadWords()),
    session.store.subscribe((now, before) => now.pages !== before.pages && reloadWords()),
    // A form opens ready to fill, unless the user has chosen a tool or begun to use one.
    state.subscribe((now, before) => {
      const isForm = (fields: EditorState['fields']) => Object.values(fields).some((list) => list.length > 0);
      if (tool || now.fields === before.fields || isForm(before.fields) || !isForm(now.fields)) return;
      if (now.tool === 'pen' && now.showsHint) state.setState({ tool: 'fill' });
    }),
  ];

  return {
    ...editor,
    pointer: createPointer(editor),
    /** Fetches what the tools need to know about a page, and keeps it fresh until `hidePage`. */
    async showPage(page: Page) {
      shown.add(page.id);
      await Promise.all([loadWords(page.id), loadFields(page)]);
    },
    hidePage: (page: Page) => void shown.delete(page.id),
    close: () => stops.forEach((stop) => stop()),
  };
}

export type OpenEditor = Awaited<ReturnType<typeof openEditor>>;
