import { created } from '@/lib/features/markup/drafts';
import { intersectionOf } from '@/lib/model/geometry';
import { boxOf } from '@/lib/model/markup';
import { createNib } from '@/lib/model/markup/nib';
import { scribbledWords } from '@/lib/model/markup/scribble';
import type { Ink } from '@/lib/model/markup/types';
import { wholeOf } from '@/lib/model/markup/pageBounds';
import { type Page } from '@/lib/model/page';
import { wordsOn, type Editor } from '../editorState';
import type { Contact, Tool } from './tool';

/** A stroke under way is shown in pieces and only the last is redrawn, so a long one follows as closely as a short one. */
const PIECE = 60;
const OVERLAP = 8;
/** How many of the latest markups can add up to a scribble. */
const SCRIBBLE_STROKES = 12;

function offerRedaction(editor: Editor, page: Page) {
  const strokes = editor.session
    .on(page.id)
    .slice(-SCRIBBLE_STROKES)
    .filter((markup) => markup.kind === 'ink');
  const all = wordsOn(editor, page);
  const found = scribbledWords(all, strokes);
  if (found.length === 0) return;
  const { scribbled } = editor.state.getState();
  const hidden = new Set([...found, ...(scribbled?.words ?? [])]);
  editor.state.setState({ scribbled: { page, words: all.filter((word) => hidden.has(word)) } });
}

export const pen: Tool = (editor, press) => {
  const { page } = press;
  const { color, size } = editor.state.getState().styles.pen;
  const nib = createNib(press.scale);
  const ink: Ink = created({ kind: 'ink', pageId: page.id, color, width: size, points: [] });
  const pieces: Ink[] = [];

  function move({ point, pressure }: Contact) {
    nib.add(point, pressure);
    const points = nib.points.slice(pieces.length * PIECE);
    const tip = { ...ink, id: `${ink.id} ${pieces.length}`, points };
    editor.preview.setState({ drafts: [...pieces, tip] });
    if (points.length >= PIECE + OVERLAP) pieces.push(tip);
  }

  move(press);
  return {
    name: 'drawing',
    holdsPage: true,
    move,
    async release() {
      const stroke = { ...ink, points: nib.points };
      if (!intersectionOf(boxOf(stroke), wholeOf(page))) return;
      await editor.session.edit({ put: [stroke] });
      offerRedaction(editor, page);
    },
  };
};
