import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { libraryQuery, sortedByTitle, sortSetting } from '@/lib/features/library/libraryList';
import { useIsPro } from '@/lib/features/pro/limits';
import { searchQuery } from '@/lib/features/search/searchQuery';

/** The library's rows, in the chosen order and narrowed by the search. */
export function useShownDocuments(searched: string) {
  const sort = sortSetting.useValue();
  const { data: all, error } = useLiveQuery(libraryQuery);
  const searching = searched.trim() !== '';
  const { data: results } = useLiveQuery({
    ...searchQuery(searched, useIsPro()),
    enabled: searching,
    placeholderData: keepPreviousData,
  });
  const sorted = useMemo(() => (all && sort === 'title' ? sortedByTitle(all) : all), [all, sort]);

  const rows = useMemo(() => {
    const matches = searching && results ? new Map(results.map(({ documentId, match }) => [documentId, match])) : null;
    return sorted
      ?.filter(({ id }) => !matches || matches.has(id))
      .map((summary) => ({ summary, match: matches?.get(summary.id) }));
  }, [sorted, searching, results]);

  return { rows, total: all?.length ?? 0, searching, error };
}
