import { Fragment, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { Stratum } from '@/components/markup/MarkupLayer';
import type { PageView } from '@/components/pages/columnLayout';
import { intersectionOf, unionOf, type Rect } from '@/lib/model/geometry';
import { boxOf, kindOf } from '@/lib/model/markup';
import { LAYERS, type Layer } from '@/lib/model/markup/kinds/kind';
import type { Markup } from '@/lib/model/markup/types';
import { useEditor, useEditorState, useSession } from '../editorContext';

const MOST_RECENT = 48;
/** In screen points. */
const TILE = 128;

/**
 * Android redraws all of an SVG for any change to it. So new markup gathers in a small layer of its own, and the bulk
 * is redrawn only now and then, or when some of it changes.
 */
function useBulkAndRecent(markups: readonly Markup[]) {
  const [kept, setKept] = useState(markups);
  const holds = markups.length - kept.length <= MOST_RECENT && kept.every((markup, i) => markup === markups[i]);
  if (!holds) setKept(markups);
  const bulk = holds ? kept : markups;
  return { bulk, recent: useMemo(() => markups.slice(bulk.length), [markups, bulk]) };
}

/** Whole tiles around a rectangle, so that a growing stroke seldom resizes its layer. */
function tilesAround({ x, y, width, height }: Rect<'page'>, tile: number): Rect<'page'> {
  const [left, top] = [Math.floor(x / tile - 0.25) * tile, Math.floor(y / tile - 0.25) * tile];
  const [right, bottom] = [Math.ceil((x + width) / tile + 0.25) * tile, Math.ceil((y + height) / tile + 0.25) * tile];
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** All that is drawn anew as the pointer moves. */
function Drafts({ layer, view: { page, scale, window } }: { layer: Layer; view: PageView }) {
  const drafts = useStore(useEditor().preview, (preview) => {
    const first = preview.drafts.at(0);
    return first?.pageId === page.id && kindOf(first).layer === layer ? preview.drafts : null;
  });
  const part = drafts && intersectionOf(window, tilesAround(unionOf(drafts.map(boxOf)), TILE / scale));
  return part && <Stratum layer={layer} markups={drafts} window={part} scale={scale} changesOften />;
}

export function LiveMarkup({ view }: { view: PageView }) {
  const { session, preview } = useEditor();
  const { page, scale, window } = view;
  const all = useSession(() => session.on(page.id));
  const hiddenIds = useStore(preview, (state) => state.hiddenIds);
  const peekedId = useEditorState((state) => state.isPeeking && state.selectedId);
  const typedId = useEditorState(({ typing, focus }) => !focus?.field.comb && typing?.note.id);
  const shown = useMemo(() => {
    const hidden = new Set([...hiddenIds, peekedId, typedId]);
    return all.filter(({ id }) => !hidden.has(id));
  }, [all, hiddenIds, peekedId, typedId]);
  const { bulk, recent } = useBulkAndRecent(shown);

  return LAYERS.map((layer) => (
    <Fragment key={layer}>
      <Stratum layer={layer} markups={bulk} window={window} scale={scale} />
      <Stratum layer={layer} markups={recent} window={window} scale={scale} changesOften />
      <Drafts layer={layer} view={view} />
    </Fragment>
  ));
}
