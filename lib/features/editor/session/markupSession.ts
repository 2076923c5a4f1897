import { createStore } from 'zustand';
import { selectPages } from '@/lib/features/library/pages';
import { fromRow, selectDocumentRows, toRow, type MarkupRow } from '@/lib/features/markup/storage';
import { reportFailure } from '@/lib/features/notices/notices';
import { claimSigning, requireSigning } from '@/lib/features/pro/limits';
import { onWrite, read, write } from '@/lib/features/storage/database';
import type { Markup } from '@/lib/model/markup/types';
import { frameOf, type Page } from '@/lib/model/page';
import { record, reversed, type Change, type Step } from './history';
import { createSaver } from './saver';

export interface SessionState {
  pages: Page[];
  /** By page, oldest first. */
  markups: Record<string, readonly Markup[]>;
  canUndo: boolean;
  canRedo: boolean;
  /** Why the latest changes are not stored, or null. */
  saveFailure: unknown;
}

const NONE: readonly Markup[] = [];
const byAge = (a: Markup, b: Markup) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
const isAlike = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const areSamePages = (a: Page[], b: Page[]) =>
  a.length === b.length && a.every(({ id, revision }, i) => id === b[i].id && revision === b[i].revision);
const rowKey = ({ pageId, color, geometry }: MarkupRow) => [pageId, color, geometry];

/** Moving, restyling and removing are not signing, so old work stays editable past the free limit. */
function isSigning({ before, after }: Change) {
  if (after?.kind === 'signature') return !before;
  if (after?.kind !== 'formFill') return false;
  return before?.kind !== 'formFill' || before.content !== after.content || before.field?.value !== after.field?.value;
}

const differsOnlyInColor = (a: Markup, b: Markup) =>
  Object.entries(b).every(([key, value]) => key === 'color' || value === a[key as keyof Markup]);

/** A document's markup while it is edited: changes show at once, are saved behind, and can be undone. */
export async function openMarkupSession(documentId: string) {
  const store = createStore<SessionState>(() => ({
    pages: [],
    markups: {},
    canUndo: false,
    canRedo: false,
    saveFailure: null,
  }));
  const saver = createSaver(documentId, (saveFailure) => store.setState({ saveFailure }));
  /** Undoing a change puts back the very row that was there, in the frame that it was made in. */
  const rows = new WeakMap<Markup, MarkupRow>();
  const done: Step[] = [];
  const undone: Step[] = [];
  const refreshListeners = new Set<(changedIds: Set<string>) => void>();
  let current = new Map<string, Markup>();
  let pagesById = new Map<string, Page>();
  let isClaimed = false;

  const on = (pageId: string) => store.getState().markups[pageId] ?? NONE;
  const publish = (state: Partial<SessionState>) =>
    store.setState({ ...state, canUndo: done.length > 0, canRedo: undone.length > 0 });

  function adopt(pages: Page[], stored: MarkupRow[]) {
    const [known, knownPages] = [current, pagesById];
    pagesById = new Map(pages.map((page) => [page.id, page]));
    const reframed = pages.filter((page) => !isAlike(frameOf(page), frameOf(knownPages.get(page.id) ?? page)));
    if (reframed.length > 0) done.length = undone.length = 0;
    const markups: Record<string, Markup[]> = {};
    current = new Map();
    for (const row of saver.laidOver(stored, (id) => pagesById.has(id))) {
      const [page, old] = [pagesById.get(row.pageId)!, known.get(row.id)];
      const isSame = old && !reframed.includes(page) && isAlike(rowKey(rows.get(old)!), rowKey(row));
      const markup = isSame ? old : fromRow(row, page);
      if (!isSame) rows.set(markup, row);
      current.set(row.id, markup);
      (markups[row.pageId] ??= []).push(markup);
    }
    Object.values(markups).forEach((list) => list.sort(byAge));
    const isUnchanged = areSamePages(pages, store.getState().pages);
    publish({ markups, ...(!isUnchanged && { pages }) });
    const changedIds = new Set([...current.keys()].filter((id) => current.get(id) !== known.get(id)));
    refreshListeners.forEach((listener) => listener(changedIds));
  }

  /** Recognition writes to pages all the time, and that alone changes nothing here. */
  const refresh = (markupChanged: boolean) =>
    read(async (db) => {
      const pages = await selectPages(db, documentId);
      if (markupChanged || !areSamePages(pages, store.getState().pages))
        adopt(pages, await selectDocumentRows(db, documentId));
    });

  function rowFor({ before, after }: Change) {
    if (!after) return null;
    const recoloured = before && differsOnlyInColor(before, after) && { ...rows.get(before)!, color: after.color };
    if (!rows.has(after)) rows.set(after, recoloured || toRow(after, pagesById.get(after.pageId)!));
    return rows.get(after)!;
  }

  /** Leaves out whatever has changed elsewhere since, and returns the rest. */
  function apply(wanted: Change[]) {
    const changes = wanted.filter(
      ({ id, before, after }) =>
        before !== after && (current.get(id) ?? null) === before && pagesById.has((after ?? before)!.pageId),
    );
    const markups = { ...store.getState().markups };
    for (const change of changes) {
      saver.note(change.id, change.before && rows.get(change.before)!, rowFor(change));
      if (change.after) current.set(change.id, change.after);
      else current.delete(change.id);
    }
    for (const pageId of new Set(changes.map(({ before, after }) => (after ?? before)!.pageId))) {
      const gone = new Set(changes.flatMap(({ before }) => before ?? []));
      const come = changes.flatMap(({ after }) => (after?.pageId === pageId ? [after] : []));
      const kept = gone.size > 0 ? on(pageId).filter((markup) => !gone.has(markup)) : on(pageId);
      const isInOrder = come.length <= 1 && (!come[0] || !kept.length || byAge(kept[kept.length - 1], come[0]) < 0);
      markups[pageId] = isInOrder ? kept.concat(come) : kept.concat(come).sort(byAge);
    }
    void saver.save();
    return { changes, markups };
  }

  async function claim() {
    await write((db) => claimSigning(db, documentId));
    isClaimed = true;
  }

  /** One undo step. It shows at once, unless the signing limit has to be asked first. */
  async function edit({ put = [], remove = [], group }: { put?: Markup[]; remove?: string[]; group?: string }) {
    const plan = (): Change[] => [
      ...put.map((after) => ({ id: after.id, before: current.get(after.id) ?? null, after })),
      ...remove.map((id) => ({ id, before: current.get(id) ?? null, after: null })),
    ];
    if (!isClaimed && plan().some(isSigning)) await claim();
    const { changes, markups } = apply(plan());
    if (changes.length === 0) return;
    record(done, { changes, group });
    undone.length = 0;
    publish({ markups });
  }

  /** Returns what it changed. A step that changes from elsewhere have overtaken is passed over. */
  function travel(from: Step[], to: Step[]): Change[] {
    const step = from.pop();
    const { changes, markups } = apply(reversed(step?.changes ?? []));
    if (step && changes.length === 0) return travel(from, to);
    record(to, { changes });
    publish({ markups });
    return changes;
  }

  await refresh(true);
  const stopListening = onWrite((tables) => {
    if (saver.madeThisWrite() || !['markups', 'pages', 'documents'].some((table) => tables.has(table))) return;
    refresh(tables.has('markups')).catch(reportFailure);
  });

  return {
    store,
    on,
    get: (id: string | null) => (id === null ? undefined : current.get(id)),
    page: (id: string) => pagesById.get(id),
    edit,
    undo: () => travel(done, undone),
    /** Only steps that the signing limit has let through are ever here to redo. */
    redo: () => travel(undone, done),
    removeAll: () => edit({ remove: [...current.keys()] }),
    /** Opens the Paywall and throws if this document may not be signed or filled. */
    requireSigning: async () => void (isClaimed || (await read((db) => requireSigning(db, documentId)))),
    /** Hears which markups were changed elsewhere. */
    onRefresh(listener: (changedIds: Set<string>) => void) {
      refreshListeners.add(listener);
      return () => void refreshListeners.delete(listener);
    },
    save: saver.save,
    close: stopListening,
  };
}

export type MarkupSession = Awaited<ReturnType<typeof openMarkupSession>>;
