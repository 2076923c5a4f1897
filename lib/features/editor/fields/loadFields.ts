import { callEngine } from '@/lib/features/engine/callEngine';
import type { Page } from '@/lib/model/page';
import type { Editor } from '../editorState';

/** Reads the form fields of pages as they are shown. The first field found has all pages read, for Next to go through. */
export function fieldLoader({ session, state }: Editor, signal: AbortSignal) {
  const asked = new Set<string>();

  async function load({ id, source }: Page, background: boolean) {
    if (source.kind !== 'pdf' || asked.has(id)) return [];
    asked.add(id);
    const all = await callEngine(
      'readPdfFields',
      { source },
      { affinity: source.file, pinned: true, background, signal },
    );
    const open = all.filter(({ readOnly }) => !readOnly);
    if (open.length > 0) state.setState(({ fields }) => ({ fields: { ...fields, [id]: open } }));
    return open;
  }

  return async (page: Page) => {
    if ((await load(page, false)).length === 0) return;
    for (const other of session.store.getState().pages) await load(other, true);
  };
}
