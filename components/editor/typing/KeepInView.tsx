import { useEffect } from 'react';
import type { Surface } from '@/components/pages/surface';
import { space } from '@/components/theme';
import { aroundCaret, typingBox } from '@/lib/features/editor/typingBox';
import { inflate } from '@/lib/model/geometry';
import { useEditorState } from '../editorContext';

/** In screen points: smaller text is zoomed in on for typing. */
const LEGIBLE = 13;
/** A field's text shrinks as it fills up, and the zoom should not chase it. */
const SMALLEST_ZOOMED_FOR = 8;

/** Keeps the caret, or the focused field, clear of the keyboard and of the viewport's edges. */
export function KeepInView({ surface, covered }: { surface: Surface; covered: number }) {
  const typing = useEditorState((state) => state.typing);
  const focus = useEditorState((state) => state.focus);

  useEffect(() => {
    const { width, height } = surface.viewport;
    const clear = inflate<'screen'>({ x: 0, y: 0, width, height: height - covered }, -space.md, -space.xl);
    if (typing) {
      const scale = LEGIBLE / Math.max(SMALLEST_ZOOMED_FOR, typingBox(typing).fontSize);
      surface.keepInView({ id: typing.note.pageId }, aroundCaret(typing), clear, scale);
    } else if (focus) surface.keepInView(focus.page, focus.field.rect, clear);
  }, [surface, covered, typing, focus]);

  return null;
}
