import { callEngine } from '@/lib/features/engine/callEngine';
import type { Page } from '@/lib/model/page';
import type { Editor } from '../editorState';

/**
 * Looks for form fields on pages as they are shown. The first one found has all pages read before any can be filled:
 * a field may show on several pages, and each must get its new value.
 */
export function fieldLoader({ session, state }: Editor, signal: AbortSignal) {
  const asked = new Set<string>();
  let hasForm = false;

  async function fieldsOf({ source }: Page) {
    if (source.kind !== 'pdf') return [];
    const all = await callEngine('readPdfFields', { source }, { affinity: source.file, pinned: true, signal });
    return all.filter(({ readOnly }) => !readOnly);
  }

  return async (page: Page) => {
    if (hasForm || asked.has(page.id)) return;
    asked.add(page.id);
    if ((await fieldsOf(page)).length === 0 || hasForm) return;
    hasForm = true;
    const found = [];
    for (const other of session.store.getState().pages) found.push([other.id, await fieldsOf(other)] as const);
    state.setState({ fields: Object.fromEntries(found.filter(([, fields]) => fields.length > 0)) });
  };
}
