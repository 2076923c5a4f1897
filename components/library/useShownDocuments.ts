import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { libraryQuery, sortedByTitle, sortSetting } from '@/lib/features/library/libraryList';
import { useIsPro } from '@/lib/features/pro/limits';

/** The library's rows, in the chosen order and narrowed by the search. */
export function useShownDocuments(searched: string) {
  const sort = sortSetting.useValue();
  const { data: all, error } = useLiveQuery(libraryQuery);
  const searching = searched.trim() !== '';
  const results = undefined as
    { documentId: string; hit?: { pageId: string; word: string; snippet: undefined } }[] | undefined;
  const sorted = useMemo(() => (all && sort === 'title' ? sortedByTitle(all) : all), [all, sort]);

  const rows = useMemo(() => {
    const hits = searching && results ? new Map(results.map(({ documentId, hit }) => [documentId, hit])) : null;
    return sorted
      ?.filter(({ id }) => !hits || hits.has(id))
      .map((summary) => ({ summary, hit: hits?.get(summary.id) }));
  }, [sorted, searching, results]);

  return { rows, total: all?.length ?? 0, searching, error };
}
