import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useKeys } from '@/hooks/useKeys';
import { pageContentQuery } from '@/lib/features/library/pageContent';
import { attempt } from '@/lib/features/notices/notices';
import { copySelection, type SelectionStore } from '@/lib/features/viewer/selection';
import type { Page } from '@/lib/model/page';
import type { KeyPress } from '@/lib/platform/desktopInput/types';
import { PageScroller } from '../pages/PageScroller';
import type { Surface } from '../pages/surface';
import { PageStrip } from './PageStrip';
import { textSelector } from './textSelector';
import { ViewerPage } from './ViewerPage';

const ARROW_STEP = 60;
const ZOOM_STEP = 1.25;

interface Props {
  pages: Page[];
  selectionStore: SelectionStore;
  current: Page;
  onPageChange(page: Page): void;
  /** A word to select and show on opening, as a search result asks. */
  found?: { pageId: string; word: string };
}

function navigate(surface: Surface, { key, command }: KeyPress, pages: Page[]) {
  const screenful = surface.viewport.height * 0.9;
  const moves: Record<string, () => void> = command
    ? {
        '+': () => surface.zoomBy(ZOOM_STEP),
        '=': () => surface.zoomBy(ZOOM_STEP),
        '-': () => surface.zoomBy(1 / ZOOM_STEP),
        0: () => surface.zoomBy(1 / surface.zoom()),
      }
    : {
        ArrowUp: () => surface.panBy(0, ARROW_STEP),
        ArrowDown: () => surface.panBy(0, -ARROW_STEP),
        ArrowLeft: () => surface.panBy(ARROW_STEP, 0),
        ArrowRight: () => surface.panBy(-ARROW_STEP, 0),
        PageUp: () => surface.panBy(0, screenful),
        PageDown: () => surface.panBy(0, -screenful),
        Home: () => surface.showPage(pages[0]),
        End: () => surface.showPage(pages[pages.length - 1]),
      };
  moves[key]?.();
  return key in moves;
}

/** The pages to read, with their strip and text selection. */
export function DocumentPages({ pages, selectionStore, current, onPageChange, found }: Props) {
  const client = useQueryClient();
  const selection = useStore(selectionStore);
  const [surface, setSurface] = useState<Surface | null>(null);
  const select = useCallback((next: typeof selection) => selectionStore.setState(next, true), [selectionStore]);
  const wordsOf = useCallback(
    (page: Page) => client.getQueryData(pageContentQuery(page).queryKey)?.words ?? [],
    [client],
  );
  const listener = useMemo(
    () => surface && textSelector({ surface, wordsOf, select, selection: selectionStore.getState }),
    [surface, wordsOf, select, selectionStore],
  );

  const shown = useRef('');
  useEffect(() => {
    const page = pages.find(({ id }) => id === found?.pageId);
    if (!surface || !page || !found || shown.current === found.pageId + found.word) return;
    shown.current = found.pageId + found.word;
    surface.showPage(page);
    void client.fetchQuery(pageContentQuery(page)).then(({ words }) => {
      const index = words.findIndex(({ text }) => text.includes(found.word));
      if (index < 0) return;
      select({ page, words, anchor: index, focus: index, hasHandles: false });
      surface.reveal(page, words[index].box);
    });
  }, [surface, pages, found, client, select]);

  useKeys((press) => {
    const words = wordsOf(current);
    if (press.command && press.key === 'c' && selection) void attempt(() => copySelection(selection));
    else if (press.key === 'Escape' && selection) select(null);
    else if (press.command && press.key === 'a' && words.length > 0) {
      select({ page: current, words, anchor: 0, focus: words.length - 1, hasHandles: false });
    } else return !!surface && navigate(surface, press, pages);
    return true;
  });

  return (
    <>
      <PageScroller
        pages={pages}
        listener={listener ?? undefined}
        initialPageId={current.id}
        surfaceRef={setSurface}
        onPageChange={onPageChange}
        renderPage={(view) => <ViewerPage view={view} number={pages.indexOf(view.page) + 1} selection={selection} />}
      />
      {pages.length > 1 && (
        <PageStrip pages={pages} current={pages.indexOf(current)} onChoose={(page) => surface?.showPage(page)} />
      )}
    </>
  );
}
