import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useKeys } from '@/hooks/useKeys';
import { pageContentQuery } from '@/lib/features/library/pageContent';
import { attempt } from '@/lib/features/notices/notices';
import { copySelection, type SelectionStore } from '@/lib/features/viewer/selection';
import type { Page } from '@/lib/model/page';
import { navigate } from '../pages/navigate';
import { PageScroller } from '../pages/PageScroller';
import type { Surface } from '../pages/surface';
import { PageStrip } from './PageStrip';
import { textSelector } from './textSelector';
import { ViewerPage } from './ViewerPage';

interface Props {
  pages: Page[];
  selectionStore: SelectionStore;
  current: Page;
  onPageChange(page: Page): void;
  /** A word to select and show on opening, as a search result asks. */
  found?: { pageId: string; word: string };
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
